import { createMemoryDocument, splitIntoChunks } from "@/dev/fakes/memoryDocument";
import { DEFAULT_APP_DATA } from "@/domain/appData";
import { BACKUP_SECTION_NAMES } from "@/domain/backup/backupFormat";
import { parseBackup } from "@/domain/backup/backupParser";
import { visionBoardSchema } from "@/domain/boards/visionBoard";
import { journalDraftSchema } from "@/domain/journal/journalDraft";
import { journalEntrySchema } from "@/domain/journal/journalEntry";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { DEFAULT_WIDGET_DESIGN } from "@/domain/widgets/widgetDesign";

import { createAffirmations, createCategories } from "./records";
import { createServicesWithData, launchStore } from "./stores";

export const EARLIER = "2027-01-01T08:00:00.000Z";
export const LATER = "2027-01-05T08:00:00.000Z";

const WRITING_FIELDS = {
  date: "2027-01-01",
  title: null,
  body: "A quiet morning.",
  programId: null,
  stepId: null,
  createdAt: EARLIER,
  updatedAt: EARLIER,
};

export function createEntry(fields = {}) {
  return journalEntrySchema.parse({ id: "entry", ...WRITING_FIELDS, ...fields });
}

export function createDraft(fields = {}) {
  return journalDraftSchema.parse({ id: "draft", entryId: "entry", ...WRITING_FIELDS, ...fields });
}

/** A tile with an `imagePath` is an image tile. */
export function createTile(fields = {}) {
  const content = fields.imagePath
    ? { kind: "image", text: null }
    : { kind: "text", text: "Steady", imagePath: null };
  return { id: "tile", x: 10, y: 20, w: 300, h: 200, rotation: 0, z: 0, ...content, ...fields };
}

export function createBoard(fields = {}) {
  const board = { id: "board", name: "This year", tiles: [], updatedAt: EARLIER };
  return visionBoardSchema.parse({ ...board, ...fields });
}

export const PHOTOS = {
  "lake.jpg": Uint8Array.of(255, 216, 255, 0, 1),
  "sky.jpg": Uint8Array.of(255, 216, 255, 2, 3, 4),
};

/** Returns data in which no section has its default, and which refers to both `PHOTOS`. */
export function createUserData() {
  return {
    categories: createCategories(["Health", "Work"]),
    affirmations: createAffirmations([
      { text: "I am calm", categoryId: "health", isFavorite: true },
      { text: "أنا بخير 🌿", categoryId: "work", source: "import" },
      'I say "yes"\nto rest',
    ]),
    cardStyle: { ...DEFAULT_APP_DATA.cardStyle, background: "sky.jpg", textSize: 24 },
    cloudSettings: {
      ...DEFAULT_APP_DATA.cloudSettings,
      theme: "night",
      sourceFilter: { type: "category", categoryId: "work" },
    },
    widgetConfigs: [
      createWidgetConfig("home-small", { affirmationId: "affirmation-0" }),
      createWidgetConfig("lock-small-2", { rotateFrom: "health", lockStyle: "frosted" }),
    ],
    widgetPresets: [
      { id: "preset", name: "Evening", design: DEFAULT_WIDGET_DESIGN, createdAt: EARLIER },
    ],
    journalEntries: [createEntry({ title: "Before breakfast" })],
    journalDrafts: [createDraft({ entryId: "next-entry", body: "Not finished" })],
    programProgress: [
      {
        programId: "program",
        completedStepIds: ["step-1"],
        runNumber: 1,
        startedAt: EARLIER,
        lastSessionAt: EARLIER,
      },
    ],
    visionBoards: [
      createBoard({ tiles: [createTile(), createTile({ id: "photo", imagePath: "lake.jpg" })] }),
    ],
  };
}

/** Returns the bytes of a backup that has `fields` besides the required ones. */
export function encodeBackup(fields = {}) {
  const file = { schemaVersion: 1, affirmations: [], categories: [], ...fields };
  return new TextEncoder().encode(JSON.stringify(file));
}

export function encodePhotos(photos) {
  return Object.entries(photos).map(([name, bytes]) => ({
    name,
    base64: Buffer.from(bytes).toString("base64"),
  }));
}

/** `content` is text or bytes. */
export function parseContent(content, chunkBytes = undefined, onPhoto = () => {}) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return parseBackup(splitIntoChunks(bytes, chunkBytes), onPhoto);
}

export function createTask(onProgress = () => {}) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (value) => onProgress(value, controller) };
}

function addPhotos(services, photos) {
  for (const [name, bytes] of Object.entries(photos)) {
    services.fileStorage.files.set(`photos/${name}`, bytes);
  }
}

/** Launches a store over new fake services that hold `data` and `photos`. */
export async function launchDevice(data = {}, photos = {}) {
  const services = await createServicesWithData(data);
  addPhotos(services, photos);
  return { services, store: await launchStore(services) };
}

export async function exportBytes({ services, store }) {
  const { file } = await store.getState().exportBackup("shareSheet", createTask());
  return services.fileStorage.files.get(`temporary/${file.fileName}`);
}

export function readBytes({ store }, bytes, task = createTask()) {
  return store.getState().readBackup(createMemoryDocument("backup.json", bytes), task);
}

/** Resolves to the summary, or to null if the file was not read or not stored. */
export async function restoreBytes(device, bytes, mode) {
  const { stagedBackup } = await readBytes(device, bytes);
  return stagedBackup ? device.store.getState().restoreBackup(stagedBackup, mode) : null;
}

/** Returns the user's data with each photo's bytes in place of its file name. */
export function getContent({ services, store }) {
  const sections = BACKUP_SECTION_NAMES.map((name) => [name, store.getState()[name]]);
  const json = JSON.stringify(Object.fromEntries(sections), (key, value) => {
    const isPhotoName = key === "imagePath" || key === "background";
    const bytes = isPhotoName && services.fileStorage.files.get(`photos/${value}`);
    return bytes ? [...bytes] : value;
  });
  return JSON.parse(json);
}

export async function restartDevice({ services }) {
  return { services, store: await launchStore(services) };
}
