import type { AppData } from "@/domain/appData";
import { clearCardSelection } from "@/domain/card/cardSelection";

import { type Affirmation, changeAffirmations } from "./affirmation";
import { findCategoryName } from "./category";
import { ALL_SOURCE, getSourceKey } from "./sourceFilter";

/** The sections that deleting an affirmation changes. */
export type AffirmationSections = Pick<AppData, "affirmations" | "cardStyle" | "widgetConfigs">;

/** Like `map`, but returns `items` itself when no item changes. */
function updateItems<Item>(items: readonly Item[], update: (item: Item) => Item): readonly Item[] {
  const updatedItems = items.map(update);
  return updatedItems.some((item, index) => item !== items[index]) ? updatedItems : items;
}

/** Deletes the affirmations in `ids`, with the card selection and widget pins that name them. */
export function removeAffirmations(
  { affirmations, cardStyle, widgetConfigs }: AffirmationSections,
  ids: readonly string[],
): AffirmationSections {
  const deletedIds = new Set<string | null>(ids);
  const remaining = affirmations.filter(({ id }) => !deletedIds.has(id));
  return {
    affirmations: remaining.length === affirmations.length ? affirmations : remaining,
    cardStyle: deletedIds.has(cardStyle.selectedAffirmationId)
      ? clearCardSelection(cardStyle)
      : cardStyle,
    widgetConfigs: updateItems(widgetConfigs, (config) =>
      deletedIds.has(config.affirmationId) ? { ...config, affirmationId: null } : config,
    ),
  };
}

/** An affirmation added after a deletion can have reused a deleted `sequenceNumber`. */
function resolveSequenceConflicts(affirmations: readonly Affirmation[]): Affirmation[] {
  let previousNumber = -1;
  return affirmations.map((affirmation) => {
    const sequenceNumber = Math.max(affirmation.sequenceNumber, previousNumber + 1);
    previousNumber = sequenceNumber;
    return sequenceNumber === affirmation.sequenceNumber
      ? affirmation
      : { ...affirmation, sequenceNumber };
  });
}

function reinsertAffirmations(
  { affirmations, categories }: AppData,
  previousAffirmations: readonly Affirmation[],
  deletedIds: ReadonlySet<string | null>,
): Affirmation[] {
  const currentById = new Map(affirmations.map((affirmation) => [affirmation.id, affirmation]));
  const previousIds = new Set(previousAffirmations.map(({ id }) => id));
  const earlier = previousAffirmations.flatMap((previous) => {
    const current = currentById.get(previous.id);
    if (current || !deletedIds.has(previous.id)) return current ?? [];
    const hasCategory = findCategoryName(categories, previous.categoryId) !== null;
    return hasCategory ? previous : { ...previous, categoryId: null };
  });
  const addedSince = affirmations.filter(({ id }) => !previousIds.has(id));
  return resolveSequenceConflicts([...earlier, ...addedSince]);
}

/**
 * Reverses `removeAffirmations(previous, ids)` on `data`. Changes made since then stay: edits, new
 * affirmations, and a card or widget that was given another affirmation.
 */
export function restoreAffirmations(
  data: AppData,
  previous: AffirmationSections,
  ids: readonly string[],
): AffirmationSections {
  const deletedIds = new Set<string | null>(ids);
  const { currentIndex, selectedAffirmationId, selectedDate } = previous.cardStyle;
  const restoresCard =
    deletedIds.has(selectedAffirmationId) && data.cardStyle.selectedAffirmationId === null;
  return {
    affirmations: reinsertAffirmations(data, previous.affirmations, deletedIds),
    cardStyle: restoresCard
      ? { ...data.cardStyle, currentIndex, selectedAffirmationId, selectedDate }
      : data.cardStyle,
    widgetConfigs: updateItems(data.widgetConfigs, (config) => {
      const pinnedId = previous.widgetConfigs.find(({ id }) => id === config.id)?.affirmationId;
      const restoresPin = pinnedId && deletedIds.has(pinnedId) && config.affirmationId === null;
      return restoresPin ? { ...config, affirmationId: pinnedId } : config;
    }),
  };
}

/** Deletes a category, keeps its affirmations as uncategorized, and resets sources that used it. */
export function removeCategory(
  { affirmations, categories, cloudSettings, widgetConfigs }: AppData,
  categoryId: string,
  now: Date,
): Pick<AppData, "affirmations" | "categories" | "cloudSettings" | "widgetConfigs"> {
  const memberIds = affirmations
    .filter((affirmation) => affirmation.categoryId === categoryId)
    .map(({ id }) => id);
  return {
    categories: categories.filter(({ id }) => id !== categoryId),
    affirmations:
      memberIds.length === 0
        ? affirmations
        : changeAffirmations(affirmations, memberIds, { categoryId: null }, now),
    cloudSettings:
      getSourceKey(cloudSettings.sourceFilter) === categoryId
        ? { ...cloudSettings, sourceFilter: ALL_SOURCE }
        : cloudSettings,
    widgetConfigs: updateItems(widgetConfigs, (config) =>
      config.rotateFrom === categoryId
        ? { ...config, rotateFrom: getSourceKey(ALL_SOURCE) }
        : config,
    ),
  };
}
