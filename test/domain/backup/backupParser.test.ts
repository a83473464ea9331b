import fc from "fast-check";

import { MAX_BACKUP_CATEGORY_COUNT, MAX_BACKUP_PHOTO_BYTES } from "@/constants/backup";
import { parseBackup } from "@/domain/backup/backupParser";
import {
  createBoard,
  createTile,
  createUserData,
  EARLIER,
  encodeBackup,
  encodePhotos,
  parseContent,
  PHOTOS,
} from "@/test/helpers/backups";
import { createAffirmations, createCategories } from "@/test/helpers/records";

const DATA = createUserData();
const FILE = { schemaVersion: 1, ...DATA, photos: encodePhotos(PHOTOS) };
const JSON_TEXT = JSON.stringify(FILE, null, 2);
const EXPECTED_RESULT = {
  success: true,
  backup: { ...DATA, createdAt: null, photoNames: Object.keys(PHOTOS) },
};

function reverseKeys(_key, value) {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function addExtraField(_key, value) {
  const isRecord = value?.id !== undefined || value?.schemaVersion !== undefined;
  return isRecord ? { extra: [{ nested: [1] }], ...value } : value;
}

function escapeNonAscii(text) {
  return text.replace(
    /[^\0-~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

async function parseFields(fields) {
  return (await parseContent(encodeBackup(fields))).backup;
}

describe("accepted files", () => {
  it.each([
    ["as written", JSON_TEXT],
    ["with a BOM", `\uFEFF${JSON_TEXT}`],
    ["with CRLF line ends", `${JSON_TEXT.replaceAll("\n", "\r\n")}\r\n`],
    ["with CR line ends", JSON_TEXT.replaceAll("\n", "\r")],
    ["with reordered keys", JSON.stringify(FILE, reverseKeys)],
    ["with unknown fields", JSON.stringify(FILE, addExtraField)],
    ["with escaped characters", escapeNonAscii(JSON_TEXT).replaceAll("/", "\\/")],
  ])("returns the same backup %s", async (_description, text) => {
    expect(await parseContent(text)).toEqual(EXPECTED_RESULT);
  });

  it.each([1, 2, 3, 7])("returns the same backup from chunks of %i bytes", async (chunkBytes) => {
    expect(await parseContent(`\uFEFF${JSON_TEXT}`, chunkBytes)).toEqual(EXPECTED_RESULT);
  });

  it("passes each photo to onPhoto", async () => {
    const onPhoto = jest.fn();
    await parseContent(JSON_TEXT, 16, onPhoto);
    expect(onPhoto.mock.calls.flat()).toEqual(encodePhotos(PHOTOS));
  });

  it("leaves out the sections that the file does not have", async () => {
    expect(await parseFields({})).toEqual({
      affirmations: [],
      categories: [],
      createdAt: null,
      photoNames: [],
    });
  });

  it("keeps U+FEFF inside a text", async () => {
    const affirmations = createAffirmations(["I am\uFEFFcalm"]);
    expect((await parseFields({ affirmations })).affirmations).toEqual(affirmations);
  });

  it("accepts a cloud theme and motion in any letter case", async () => {
    const cloudSettings = { ...DATA.cloudSettings, theme: "Mist", motion: "Swirl" };
    const backup = await parseFields({ cloudSettings });
    expect(backup.cloudSettings).toMatchObject({ theme: "mist", motion: "swirl" });
  });

  it("ignores an entitlement and preferences", async () => {
    const fields = { entitlement: { status: "lifetime" }, preferences: { lastBackupAt: EARLIER } };
    expect(await parseFields(fields)).toEqual(await parseFields({}));
  });
});

describe("normalization", () => {
  async function getOrder(sequenceNumbers) {
    const affirmations = createAffirmations(
      sequenceNumbers.map((sequenceNumber, index) => ({ id: `${index}`, sequenceNumber })),
    );
    const backup = await parseFields({ affirmations });
    return backup.affirmations.map(({ id, sequenceNumber }) => `${id}:${sequenceNumber}`);
  }

  it.each([
    ["uses file order without sequenceNumber", [undefined, undefined], ["0:0", "1:1"]],
    ["sorts by sequenceNumber and keeps gaps", [9, 4], ["1:4", "0:9"]],
    ["renumbers repeated sequence numbers", [5, 5, 1], ["2:0", "0:1", "1:2"]],
    ["puts an affirmation without sequenceNumber last", [undefined, 3], ["1:0", "0:1"]],
    ["renumbers a sequenceNumber above 1,000,000", [2 ** 40, 0], ["1:0", "0:1"]],
  ])("%s", async (_description, sequenceNumbers, expectedOrder) => {
    expect(await getOrder(sequenceNumbers)).toEqual(expectedOrder);
  });

  it("resets every reference to a missing category", async () => {
    const backup = await parseFields({ ...DATA, categories: [] });
    expect(backup.affirmations.map(({ categoryId }) => categoryId)).toEqual([null, null, null]);
    expect(backup.cloudSettings.sourceFilter).toEqual({ type: "all" });
    expect(backup.widgetConfigs[1].rotateFrom).toBe("all");
  });

  it("clears a widget pin that names a missing affirmation", async () => {
    const backup = await parseFields({ ...DATA, affirmations: [] });
    expect(backup.widgetConfigs[0].affirmationId).toBeNull();
  });

  it("unites categories whose names differ only in case", async () => {
    const backup = await parseFields({
      categories: [...createCategories(["Work"]), { id: "other", name: "WORK", order: 1 }],
      affirmations: createAffirmations([{ categoryId: "other" }]),
    });
    expect(backup.categories).toEqual(createCategories(["Work"]));
    expect(backup.affirmations[0].categoryId).toBe("work");
  });

  it.each(["all", "favorites"])("replaces the reserved category id %s", async (id) => {
    const backup = await parseFields({
      categories: [{ id, name: "Mine", order: 0 }],
      affirmations: createAffirmations([{ categoryId: id }]),
    });
    expect(backup.categories[0].id).toBe(`${id}-copy-1`);
    expect(backup.affirmations[0].categoryId).toBe(`${id}-copy-1`);
  });

  it("identifies a widget config by its kind and slot", async () => {
    const widgetConfigs = [
      { ...DATA.widgetConfigs[0], id: "first", slot: 0 },
      { ...DATA.widgetConfigs[1], id: "second" },
    ];
    expect((await parseFields({ ...DATA, widgetConfigs })).widgetConfigs).toEqual(
      DATA.widgetConfigs,
    );
  });

  it("gives a photo that is named by a path one plain name in the tile and the list", async () => {
    const name = "../../Library/photo.jpg";
    const backup = await parseFields({
      visionBoards: [{ ...createBoard(), tiles: [createTile({ imagePath: name })] }],
      photos: [{ name, base64: "AAAA" }],
    });
    expect(backup.photoNames).toEqual([expect.stringMatching(/^photo-[0-9a-f]+$/)]);
    expect(backup.visionBoards[0].tiles[0].imagePath).toBe(backup.photoNames[0]);
  });
});

describe("refused files", () => {
  const [affirmation] = createAffirmations(["I am calm"]);

  it.each([
    ["an empty file", ""],
    ["plain text", "I am calm"],
    ["a truncated file", JSON_TEXT.slice(0, -1)],
    ["text after the root value", `${JSON_TEXT}{}`],
    ["UTF-16", Buffer.from(`\uFEFF${JSON_TEXT}`, "utf16le")],
    ["invalid UTF-8", Buffer.from(JSON_TEXT.replace("calm", "café"), "latin1")],
    ["unbounded nesting", `{"extra":${"[".repeat(100_000)}`],
  ])("reports notJson for %s", async (_description, content) => {
    expect(await parseContent(content)).toEqual({ success: false, reason: "notJson" });
  });

  it.each([
    "[]",
    "[{}]",
    "null",
    "{}",
    '{"schemaVersion":1}',
    '{"affirmations":["I am calm"],"categories":[]}',
  ])("reports notBackup for %s", async (text) => {
    expect(await parseContent(text)).toEqual({ success: false, reason: "notBackup" });
  });

  it("reports newerVersion even when invalid fields precede schemaVersion", async () => {
    expect(await parseContent('{"affirmations":[7],"schemaVersion":2}', 4)).toEqual({
      success: false,
      reason: "newerVersion",
    });
  });

  it.each([
    ["schemaVersion", { schemaVersion: "1" }],
    ["schemaVersion", { schemaVersion: 0 }],
    ["categories", { categories: undefined }],
    ["affirmations", { affirmations: { 0: affirmation } }],
    ["journalEntries", { journalEntries: null }],
    ["affirmations[1].text", { affirmations: createAffirmations(["a", "b".repeat(281)]) }],
    [
      "affirmations[0].createdAt",
      { affirmations: [{ ...affirmation, createdAt: "2027-01-01 08:00:00Z" }] },
    ],
    ["affirmations[0]", { affirmations: [null] }],
    ["cardStyle.textSize", { cardStyle: { ...DATA.cardStyle, textSize: 52 } }],
    ["cardStyle", { cardStyle: [DATA.cardStyle] }],
    ["photos[0].base64", { photos: [{ name: "a.jpg", base64: "AA=A" }] }],
    [
      "visionBoards[0].tiles[0].x",
      { visionBoards: [{ ...createBoard(), tiles: [createTile({ x: "1" })] }] },
    ],
  ])("reports invalidField at %s", async (fieldPath, fields) => {
    expect(await parseContent(encodeBackup(fields))).toEqual({
      success: false,
      reason: "invalidField",
      fieldPath,
    });
  });

  it("reports duplicateId at the second record with an id", async () => {
    expect(await parseContent(encodeBackup({ affirmations: [affirmation, affirmation] }))).toEqual({
      success: false,
      reason: "duplicateId",
      fieldPath: "affirmations[1].id",
    });
  });

  it("stops reading at the first invalid field", async () => {
    const onProgress = jest.fn();
    const bytes = encodeBackup({ affirmations: [7] });
    await parseBackup([bytes.subarray(0, 40), bytes.subarray(40)], () => {}, onProgress);
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe("limits", () => {
  const TOO_LARGE = { success: false, reason: "tooLarge" };

  function parsePhotoOfSize(byteCount) {
    return parseContent(encodeBackup({ photos: encodePhotos({ a: new Uint8Array(byteCount) }) }));
  }

  function* repeatAfter(start, repeatedText) {
    yield Buffer.from(start);
    const chunk = Buffer.from(repeatedText);
    while (true) yield chunk;
  }

  it("accepts a photo of 20 MB", async () => {
    expect((await parsePhotoOfSize(MAX_BACKUP_PHOTO_BYTES)).success).toBe(true);
  });

  it("refuses a photo over 20 MB", async () => {
    expect(await parsePhotoOfSize(MAX_BACKUP_PHOTO_BYTES + 3)).toEqual(TOO_LARGE);
  });

  it("refuses a string that never ends", async () => {
    const chunks = repeatAfter('{"extra":"', "a".repeat(2 ** 20));
    expect(await parseBackup(chunks, () => {})).toEqual(TOO_LARGE);
  });

  it("refuses records that never end", async () => {
    const chunks = repeatAfter('{"extra":[', `"${"a".repeat(2 ** 20)}",`);
    expect(await parseBackup(chunks, () => {})).toEqual(TOO_LARGE);
  });

  it("refuses more than 5,000 categories", async () => {
    const names = Array.from({ length: MAX_BACKUP_CATEGORY_COUNT + 1 }, (_, index) => `${index}`);
    expect(await parseContent(encodeBackup({ categories: createCategories(names) }))).toEqual(
      TOO_LARGE,
    );
  });
});

describe("mutated input", () => {
  const RESULT_SHAPE = { success: expect.any(Boolean) };

  it("resolves for any replacement of bytes", async () => {
    const edit = fc.tuple(fc.nat(JSON_TEXT.length), fc.nat(20), fc.uint8Array({ maxLength: 4 }));
    const property = fc.asyncProperty(
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const bytes = [...Buffer.from(JSON_TEXT)];
        for (const [offset, length, insertion] of edits) bytes.splice(offset, length, ...insertion);
        expect(await parseContent(Uint8Array.from(bytes), 500)).toMatchObject(RESULT_SHAPE);
      },
    );
    await fc.assert(property, { numRuns: 500 });
  });

  it("resolves for any replacement of a value", async () => {
    const property = fc.asyncProperty(fc.nat(220), fc.jsonValue(), async (position, mutation) => {
      let valueCount = 0;
      const text = JSON.stringify(FILE, (_key, value) =>
        valueCount++ === position ? mutation : value,
      );
      expect(await parseContent(text)).toMatchObject(RESULT_SHAPE);
    });
    await fc.assert(property, { numRuns: 1000 });
  });
});
