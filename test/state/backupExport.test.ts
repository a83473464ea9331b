import { MAX_BACKUP_PHOTO_BYTES } from "@/constants/backup";
import { TEST_NOW } from "@/test/fakes/fakeServices";
import {
  createTask,
  createUserData,
  encodePhotos,
  exportBytes,
  launchDevice,
  PHOTOS,
  restartDevice,
} from "@/test/helpers/backups";

const FILE_NAME = "mornleaf-backup-2027-01-11-094100.json";

let device;

beforeEach(async () => {
  device = await launchDevice(createUserData(), PHOTOS);
});

async function getExportStatus(destination = "shareSheet", task = createTask()) {
  return (await device.store.getState().exportBackup(destination, task)).status;
}

async function exportJson() {
  return JSON.parse(new TextDecoder().decode(await exportBytes(device)));
}

function listTemporaryFiles() {
  return device.services.fileStorage.listFileNames("temporary");
}

it("writes every section and photo, and nothing else", async () => {
  expect(await exportJson()).toEqual({
    schemaVersion: 1,
    createdAt: TEST_NOW.toISOString(),
    ...createUserData(),
    photos: encodePhotos(PHOTOS),
  });
});

it("leaves out a photo whose file is missing", async () => {
  device.services.fileStorage.deleteFile("photos", "lake.jpg");
  expect((await exportJson()).photos.map(({ name }) => name)).toEqual(["sky.jpg"]);
});

it("hands a dated JSON file to the share sheet", async () => {
  await getExportStatus();
  expect(device.services.shareSheet.shareFile).toHaveBeenCalledWith(
    `file:///container/temporary/${FILE_NAME}`,
    "application/json",
  );
});

it("copies the file to a picked directory", async () => {
  expect(await getExportStatus("directory")).toBe("saved");
  expect(device.services.fileStorage.exportFile).toHaveBeenCalledWith(
    FILE_NAME,
    await exportBytes(device),
  );
});

it("reports progress that rises to 1", async () => {
  const values = [];
  await getExportStatus(
    "shareSheet",
    createTask((progress) => values.push(progress)),
  );
  expect(values).toEqual(values.toSorted((first, second) => first - second));
  expect([values[0] < 0.1, values.at(-1)]).toEqual([true, 1]);
});

it("stores lastBackupAt", async () => {
  await getExportStatus();
  const { store } = await restartDevice(device);
  expect(store.getState().preferences.lastBackupAt).toBe(TEST_NOW.toISOString());
});

it("removes the temporary file at the next launch", async () => {
  await getExportStatus();
  await restartDevice(device);
  expect(listTemporaryFiles()).toEqual([]);
});

it("keeps only the latest temporary file", async () => {
  await getExportStatus();
  device.services.clock.setNow(new Date(2027, 0, 12));
  await getExportStatus();
  expect(listTemporaryFiles()).toEqual(["mornleaf-backup-2027-01-12-000000.json"]);
});

it("leaves lastBackupAt unset when the directory picker is cancelled", async () => {
  device.services.fileStorage.exportFile.mockResolvedValue(false);
  expect(await getExportStatus("directory")).toBe("cancelled");
  expect(device.store.getState().preferences.lastBackupAt).toBeNull();
});

it("leaves lastBackupAt unset when the share sheet fails", async () => {
  device.services.shareSheet.shareFile.mockRejectedValue(new Error("No activity"));
  expect(await getExportStatus()).toBe("deliveryFailed");
  expect(device.store.getState().preferences.lastBackupAt).toBeNull();
});

it("leaves no file when it is cancelled", async () => {
  const task = createTask((_progress, controller) => controller.abort());
  expect(await getExportStatus("shareSheet", task)).toBe("cancelled");
  expect(listTemporaryFiles()).toEqual([]);
});

it("leaves no file when the disk is full", async () => {
  device.services.fileStorage.remainingWriteCount = 1;
  expect(await getExportStatus()).toBe("writeFailed");
  expect(listTemporaryFiles()).toEqual([]);
});

it("leaves no file when restoring would refuse its size", async () => {
  const base64 = Buffer.alloc(MAX_BACKUP_PHOTO_BYTES + 3).toString("base64");
  device.services.fileStorage.readBase64 = async () => base64;
  expect(await getExportStatus()).toBe("tooLarge");
  expect(listTemporaryFiles()).toEqual([]);
});

it("fails instead of leaving out a section that cannot be loaded", async () => {
  device.services.keyValueStorage.failingReadPattern = "journalEntries";
  device = await restartDevice(device);
  expect(await getExportStatus()).toBe("writeFailed");
});
