import fc from "fast-check";

import { DEFAULT_APP_DATA } from "@/domain/appData";
import { compareVisionBoards } from "@/domain/boards/visionBoard";
import { compareJournalEntries } from "@/domain/journal/journalEntry";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";

import { createBoard, createDraft, createEntry, createTile, createUserData } from "./backups";
import { createAffirmations } from "./records";

/** Values come from small pools, so that two generated devices have many records in common. */
const PHOTO_NAMES = ["a.jpg", "b.jpg", "c.jpg"];
const id = fc.constantFrom("a", "b", "c", "d", "e");
const updatedAt = fc.constantFrom(
  "2027-01-01T08:00:00.000Z",
  "2027-01-01T09:00:00+01:00",
  "2027-01-02T08:00:00.000Z",
  "2027-01-03T08:00:00.000Z",
);
const anyText = fc
  .string({ unit: "binary", minLength: 1, maxLength: 40 })
  .map((text) => text.trim() || "text");
const text = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom("calm", "calm now", "café", "cafe\u0301", "rest") },
  anyText,
);

function uniqueRecords(fields) {
  return fc.uniqueArray(fc.record({ id, ...fields }), { selector: (record) => record.id });
}

function pickId(records, index) {
  return records[index]?.id ?? null;
}

const categories = fc
  .uniqueArray(fc.record({ id, name: fc.constantFrom("Work", "WORK", "Home", "Sleep") }), {
    comparator: (first, second) =>
      first.id === second.id || first.name.toLowerCase() === second.name.toLowerCase(),
  })
  .map((records) => records.map((record, order) => ({ ...record, order })));

/** The stored data of one device, with the bytes of its photos by name. */
export const deviceArbitrary = fc
  .record({
    categories,
    affirmations: uniqueRecords({ text, updatedAt, isFavorite: fc.boolean(), index: fc.nat(4) }),
    entries: uniqueRecords({ body: text, title: fc.option(text), updatedAt }),
    drafts: uniqueRecords({ body: text, entryId: id, updatedAt }),
    boards: uniqueRecords({
      updatedAt,
      tiles: uniqueRecords({ imagePath: fc.option(fc.constantFrom(...PHOTO_NAMES)) }),
    }),
    background: fc.constantFrom("dawn", "night", ...PHOTO_NAMES),
    completedStepIds: fc.subarray(["step-1", "step-2", "step-3"]),
    widgetIndex: fc.nat(4),
    photos: fc.dictionary(fc.constantFrom(...PHOTO_NAMES), fc.uint8Array({ maxLength: 64 })),
  })
  .map(({ categories, affirmations, entries, drafts, boards, widgetIndex, photos, ...rest }) => {
    const { cloudSettings, programProgress, widgetPresets } = createUserData();
    const categoryId = pickId(categories, widgetIndex);
    const data = {
      categories,
      affirmations: createAffirmations(
        affirmations.map(({ index, ...fields }) => ({
          ...fields,
          categoryId: pickId(categories, index),
        })),
      ),
      cardStyle: { ...DEFAULT_APP_DATA.cardStyle, background: rest.background },
      cloudSettings: categoryId
        ? { ...cloudSettings, sourceFilter: { type: "category", categoryId } }
        : DEFAULT_APP_DATA.cloudSettings,
      widgetConfigs: [
        createWidgetConfig("home-small", {
          affirmationId: pickId(affirmations, widgetIndex),
          rotateFrom: categoryId ?? "all",
        }),
      ],
      widgetPresets: widgetPresets.slice(widgetIndex % 2),
      journalEntries: entries.map(createEntry).sort(compareJournalEntries),
      journalDrafts: drafts.map(createDraft),
      programProgress: [{ ...programProgress[0], completedStepIds: rest.completedStepIds }],
      visionBoards: boards
        .map((board) => createBoard({ ...board, tiles: board.tiles.map(createTile) }))
        .sort(compareVisionBoards),
    };
    return { data, photos };
  });
