import { compareVisionBoards } from "@/domain/boards/visionBoard";
import { parseSourceKey } from "@/domain/collection/sourceFilter";
import { compareJournalEntries } from "@/domain/journal/journalEntry";
import { comparePresets } from "@/domain/widgets/savedPreset";

import type { Backup } from "./backupFormat";
import { matchCategories } from "./collectionMerge";
import { reserveCopyId } from "./copyIds";
import { createIdentityMap, remapCategories, remapSettings } from "./references";

/** Larger sequence numbers could spread the affirmations over more chunks than an index holds. */
const MAX_ORDER_VALUE = 1_000_000;

/** Sorts by `field`, and renumbers it from 0 if its values repeat or are out of range. */
function normalizeOrder<Field extends string, Item extends Record<Field, number>>(
  items: readonly Item[],
  field: Field,
): Item[] {
  const sortedItems = [...items].sort((first, second) => first[field] - second[field]);
  const values = sortedItems.map((item) => item[field]);
  const isUsable = values.every(
    (value, index) => Math.abs(value) <= MAX_ORDER_VALUE && value !== values[index - 1],
  );
  return isUsable ? sortedItems : sortedItems.map((item, index) => ({ ...item, [field]: index }));
}

/** Unites categories of the same name, and replaces an id that a source key reserves. */
function normalizeCategories(backup: Backup): ReturnType<typeof matchCategories> {
  const { additions, categoryIds } = matchCategories(
    [],
    normalizeOrder(backup.categories, "order"),
  );
  const usedIds = new Set(additions.map(({ id }) => id));
  const usableIds = new Map(
    additions.map(({ id }) => {
      const isReserved = parseSourceKey(id).type !== "category";
      return [id, isReserved ? reserveCopyId(id, usedIds) : id];
    }),
  );
  const getUsableId = (id: string): string => usableIds.get(id) ?? id;
  return {
    additions: additions.map((category) => ({ ...category, id: getUsableId(category.id) })),
    categoryIds: new Map([...categoryIds].map(([fileId, id]) => [fileId, getUsableId(id)])),
  };
}

/** Gives validated sections the order and the references that loaded data has. */
export function normalizeBackup(backup: Backup): Backup {
  const { journalEntries, visionBoards, widgetPresets } = backup;
  const { additions: categories, categoryIds } = normalizeCategories(backup);
  const affirmations = normalizeOrder(backup.affirmations, "sequenceNumber");
  return {
    ...remapSettings(backup, categoryIds, createIdentityMap(affirmations)),
    categories,
    affirmations: remapCategories(affirmations, categoryIds),
    ...(journalEntries && { journalEntries: [...journalEntries].sort(compareJournalEntries) }),
    ...(visionBoards && { visionBoards: [...visionBoards].sort(compareVisionBoards) }),
    ...(widgetPresets && { widgetPresets: [...widgetPresets].sort(comparePresets) }),
  };
}
