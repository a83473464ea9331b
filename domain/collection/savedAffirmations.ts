import type { Affirmation } from "./affirmation";

/** The whole collection, and the part of it that the search and the chip let through. */
export interface CollectionView {
  affirmations: readonly Affirmation[];
  visibleAffirmations: readonly Affirmation[];
}

export interface SavedAffirmations {
  /** The first added affirmation that is visible. */
  firstAddedId: string | null;
  /** The affirmations that the filter hides since they were added or edited. */
  hiddenIds: string[];
}

export function findSavedAffirmations(
  previous: CollectionView,
  current: CollectionView,
): SavedAffirmations {
  const previousIds = new Set(previous.affirmations.map(({ id }) => id));
  const previousRows = new Map(previous.visibleAffirmations.map((row) => [row.id, row]));
  const visibleIds = new Set(current.visibleAffirmations.map(({ id }) => id));

  function isSaved({ id, text, categoryId }: Affirmation): boolean {
    const previousRow = previousRows.get(id);
    if (!previousRow) return !previousIds.has(id);
    return previousRow.text !== text || previousRow.categoryId !== categoryId;
  }

  return {
    firstAddedId: current.visibleAffirmations.find(({ id }) => !previousIds.has(id))?.id ?? null,
    hiddenIds: current.affirmations
      .filter((affirmation) => !visibleIds.has(affirmation.id) && isSaved(affirmation))
      .map(({ id }) => id),
  };
}
