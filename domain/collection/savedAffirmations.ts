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
  const previouslyVisibleIds = new Set(previous.visibleAffirmations.map(({ id }) => id));
  const visibleIds = new Set(current.visibleAffirmations.map(({ id }) => id));
  return {
    firstAddedId: current.visibleAffirmations.find(({ id }) => !previousIds.has(id))?.id ?? null,
    hiddenIds: current.affirmations
      .map(({ id }) => id)
      .filter(
        (id) => !visibleIds.has(id) && (!previousIds.has(id) || previouslyVisibleIds.has(id)),
      ),
  };
}
