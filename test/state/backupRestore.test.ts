import fc from "fast-check";

import { MAX_BACKUP_BYTES } from "@/constants/backup";
import { TEST_NOW } from "@/test/fakes/fakeServices";
import { deviceArbitrary } from "@/test/helpers/backupArbitraries";
import {
  createBoard,
  createEntry,
  createTask,
  createTile,
  createUserData,
  encodeBackup,
  encodePhotos,
  exportBytes,
  getContent,
  launchDevice,
  PHOTOS,
  readBytes,
  restartDevice,
  restoreBytes,
} from "@/test/helpers/backups";
import { createAffirmations } from "@/test/helpers/records";

const BACKUP_BYTES = encodeBackup({ ...createUserData(), photos: encodePhotos(PHOTOS) });
const MODES = ["merge", "replace"];

function listPhotos({ services }) {
  return services.fileStorage.listFileNames("photos");
}

function launchOldDevice() {
  const data = {
    affirmations: createAffirmations([{ id: "old", text: "Old text" }]),
    journalEntries: [createEntry({ id: "old" })],
    visionBoards: [createBoard({ id: "old", tiles: [createTile({ imagePath: "old.jpg" })] })],
  };
  return launchDevice(data, { "old.jpg": Uint8Array.of(9) });
}

describe("properties", () => {
  it("returns equal data and photo bytes after export, wipe and Replace", async () => {
    await fc.assert(
      fc.asyncProperty(deviceArbitrary, async ({ data, photos }) => {
        const source = await launchDevice(data, photos);
        const wiped = await launchDevice();
        await restoreBytes(wiped, await exportBytes(source), "replace");
        expect(getContent(await restartDevice(wiped))).toEqual(getContent(source));
      }),
    );
  });

  it("stores the same data and files after merging twice as after merging once", async () => {
    const property = fc.asyncProperty(deviceArbitrary, deviceArbitrary, async (local, other) => {
      const bytes = await exportBytes(await launchDevice(other.data, other.photos));
      const device = await launchDevice(local.data, local.photos);
      expect(await restoreBytes(device, bytes, "merge")).not.toBeNull();
      const expected = [getContent(device), listPhotos(device)];
      await restoreBytes(device, bytes, "merge");
      expect([getContent(device), listPhotos(device)]).toEqual(expected);
    });
    await fc.assert(property, { numRuns: 300 });
  });

  it("loses no journal text in a merge", async () => {
    const property = fc.asyncProperty(deviceArbitrary, deviceArbitrary, async (local, other) => {
      const device = await launchDevice(local.data);
      await restoreBytes(device, encodeBackup(other.data), "merge");
      const bodies = getContent(device).journalEntries.map(({ body }) => body.normalize());
      for (const { body } of [...local.data.journalEntries, ...other.data.journalEntries]) {
        expect(bodies).toContainEqual(expect.stringContaining(body.normalize()));
      }
    });
    await fc.assert(property);
  });

  it("keeps the text of every draft in a draft or an entry after a merge", async () => {
    const property = fc.asyncProperty(deviceArbitrary, deviceArbitrary, async (local, other) => {
      const device = await launchDevice(local.data);
      await restoreBytes(device, encodeBackup(other.data), "merge");
      const { journalEntries, journalDrafts } = getContent(device);
      const bodies = [...journalEntries, ...journalDrafts].map(({ body }) => body.normalize());
      for (const { body } of [...local.data.journalDrafts, ...other.data.journalDrafts]) {
        expect(bodies).toContainEqual(expect.stringContaining(body.normalize()));
      }
    });
    await fc.assert(property);
  });
});

describe.each(MODES)("an interrupted %s", (mode) => {
  /** Restores once for each `limit`, and returns the distinct states that the next launch has. */
  async function collectOutcomes(applyLimit) {
    const completed = await launchOldDevice();
    const oldJson = JSON.stringify(getContent(completed));
    await restoreBytes(completed, BACKUP_BYTES, mode);
    const newJson = JSON.stringify(getContent(await restartDevice(completed)));
    const writeCount = completed.services.keyValueStorage.writtenKeys.length;

    const outcomes = new Set();
    for (let limit = 0; limit <= writeCount; limit += 1) {
      const device = await launchOldDevice();
      const { keyValueStorage, fileStorage } = device.services;
      applyLimit(device.services, limit);
      const summary = await restoreBytes(device, BACKUP_BYTES, mode);
      Object.assign(keyValueStorage, { remainingWriteCount: Infinity, maxDatabaseBytes: Infinity });
      fileStorage.remainingWriteCount = Infinity;
      const json = JSON.stringify(getContent(await restartDevice(device)));
      const dataName = { [oldJson]: "old", [newJson]: "new" }[json] ?? "mixed";
      const photoCount = listPhotos(device).length;
      outcomes.add(`${summary ? "succeeded" : "failed"}: ${dataName} data, ${photoCount} photos`);
    }
    return [...outcomes];
  }

  const EXPECTED_OUTCOMES = [
    "failed: old data, 1 photos",
    `succeeded: new data, ${mode === "merge" ? 3 : 2} photos`,
  ];

  it("leaves all of the old data or all of the new when it stops at any key write", async () => {
    const outcomes = await collectOutcomes(({ keyValueStorage }, limit) => {
      keyValueStorage.remainingWriteCount = limit;
    });
    expect(outcomes).toEqual(EXPECTED_OUTCOMES);
  });

  it("leaves all of the old data or all of the new when it stops at any photo write", async () => {
    const outcomes = await collectOutcomes(({ fileStorage }, limit) => {
      fileStorage.remainingWriteCount = limit;
    });
    expect(outcomes).toEqual(EXPECTED_OUTCOMES);
  });

  it("leaves all of the old data or all of the new when the database is full", async () => {
    const outcomes = await collectOutcomes(({ keyValueStorage }, limit) => {
      keyValueStorage.maxDatabaseBytes = limit * 400;
    });
    expect(outcomes).toEqual(EXPECTED_OUTCOMES);
  });

  it("succeeds when it is tried again", async () => {
    const device = await launchOldDevice();
    const { stagedBackup } = await readBytes(device, BACKUP_BYTES);
    device.services.keyValueStorage.remainingWriteCount = 3;
    await device.store.getState().restoreBackup(stagedBackup, mode);
    device.services.keyValueStorage.remainingWriteCount = Infinity;
    expect(await device.store.getState().restoreBackup(stagedBackup, mode)).toMatchObject({
      addedPhotoCount: 2,
      missingPhotoCount: 0,
    });
  });
});

describe("reading", () => {
  it("refuses a file over 2 GB without opening it", async () => {
    const { store } = await launchDevice();
    const document = { name: "film.mp4", byteCount: MAX_BACKUP_BYTES + 1 };
    expect(await store.getState().readBackup(document, createTask())).toEqual({
      status: "refused",
      fault: { reason: "tooLarge" },
    });
  });

  it("removes the photos that preceded a fault", async () => {
    const device = await launchDevice();
    const bytes = encodeBackup({ photos: encodePhotos(PHOTOS), journalEntries: [7] });
    expect((await readBytes(device, bytes)).status).toBe("refused");
    expect(listPhotos(device)).toEqual([]);
  });

  it("stops at the next chunk and removes the photos when it is cancelled", async () => {
    const device = await launchDevice();
    const bytes = encodeBackup({ photos: encodePhotos(PHOTOS), extra: "a".repeat(500_000) });
    const onProgress = jest.fn((_progress, controller) => setTimeout(() => controller.abort(), 0));
    expect((await readBytes(device, bytes, createTask(onProgress))).status).toBe("cancelled");
    expect([onProgress.mock.calls.length, listPhotos(device)]).toEqual([1, []]);
  });

  it("removes the photos when the disk is full", async () => {
    const device = await launchDevice();
    device.services.fileStorage.remainingWriteCount = 1;
    expect((await readBytes(device, BACKUP_BYTES)).status).toBe("failed");
    expect(listPhotos(device)).toEqual([]);
  });
});

describe("photos", () => {
  const boardsOnly = encodeBackup({ visionBoards: createUserData().visionBoards });

  function getTilePhoto(device) {
    return getContent(device).visionBoards[0].tiles[1].imagePath;
  }

  it("stores a photo under a generated name", async () => {
    const device = await launchDevice();
    await restoreBytes(device, BACKUP_BYTES, "replace");
    expect(listPhotos(device)).toEqual(Array(2).fill(expect.stringMatching(/^id-\d+\.jpg$/)));
  });

  it("does not copy a photo that the phone already has", async () => {
    const device = await launchDevice(createUserData(), PHOTOS);
    await restoreBytes(device, BACKUP_BYTES, "replace");
    expect(listPhotos(device)).toEqual(Object.keys(PHOTOS));
  });

  it("does not overwrite a different local photo of the same name", async () => {
    const device = await launchDevice(createUserData(), { "lake.jpg": Uint8Array.of(7) });
    await restoreBytes(device, BACKUP_BYTES, "merge");
    expect(getTilePhoto(device)).toEqual([7]);
  });

  it("does not keep a photo that nothing refers to", async () => {
    const device = await launchDevice();
    await restoreBytes(device, encodeBackup({ photos: encodePhotos(PHOTOS) }), "replace");
    expect(listPhotos(device)).toEqual([]);
  });

  it.each(MODES)("keeps the tile of a missing photo and counts it in a %s", async (mode) => {
    const device = await launchDevice();
    expect((await restoreBytes(device, boardsOnly, mode)).missingPhotoCount).toBe(1);
    expect(getTilePhoto(device)).toBe("lake.jpg");
  });

  it("keeps a local photo that a restored tile names", async () => {
    const device = await launchDevice(createUserData(), PHOTOS);
    await restoreBytes(device, boardsOnly, "replace");
    expect(getTilePhoto(await restartDevice(device))).toEqual([...PHOTOS["lake.jpg"]]);
  });

  it("gives a local placeholder its photo back in a merge", async () => {
    const device = await launchDevice(createUserData());
    await restoreBytes(device, BACKUP_BYTES, "merge");
    expect(getTilePhoto(device)).toEqual([...PHOTOS["lake.jpg"]]);
  });

  it("changes nothing when the staged photos were discarded", async () => {
    const device = await launchOldDevice();
    const expectedContent = getContent(device);
    const { stagedBackup } = await readBytes(device, BACKUP_BYTES);
    device.store.getState().discardBackup(stagedBackup);
    await device.store.getState().restoreBackup(stagedBackup, "replace");
    expect(getContent(device)).toEqual(expectedContent);
  });

  it("keeps the photos when the backup is discarded while it is being stored", async () => {
    const device = await launchDevice();
    const { stagedBackup } = await readBytes(device, BACKUP_BYTES);
    const restore = device.store.getState().restoreBackup(stagedBackup, "replace");
    device.store.getState().discardBackup(stagedBackup);
    await restore;
    expect(listPhotos(device)).toHaveLength(2);
  });
});

describe("backedUpUntil", () => {
  it.each([
    ["advances when Replace removes the local writing", "replace", TEST_NOW.toISOString()],
    ["stays when Merge keeps writing that is in no backup", "merge", null],
  ])("%s", async (_description, mode, expectedTimestamp) => {
    const device = await launchOldDevice();
    await restoreBytes(device, BACKUP_BYTES, mode);
    expect(device.store.getState().preferences.backedUpUntil).toBe(expectedTimestamp);
  });
});
