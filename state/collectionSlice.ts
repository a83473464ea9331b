import {
  type Affirmation,
  type AffirmationChanges,
  appendAffirmations,
  changeAffirmations,
} from "@/domain/collection/affirmation";
import {
  type AffirmationSections,
  removeAffirmations,
  restoreAffirmations,
} from "@/domain/collection/deletion";

import type { SliceContext } from "./appState";

/** Each action resolves to whether its change is stored. */
export interface CollectionSlice {
  addAffirmation(input: Pick<Affirmation, "text" | "categoryId">): Promise<boolean>;
  updateAffirmations(ids: readonly string[], changes: AffirmationChanges): Promise<boolean>;
  deleteAffirmations(ids: readonly string[]): Promise<boolean>;
  /** Reverses the latest `deleteAffirmations`, once. */
  undoAffirmationDeletion(): Promise<boolean>;
}

export function createCollectionSlice({ services, getState }: SliceContext): CollectionSlice {
  const { clock, idGenerator } = services;
  let lastDeletion: { previous: AffirmationSections; ids: readonly string[] } | null = null;

  return {
    addAffirmation(input) {
      const { affirmations, commitData } = getState();
      const addition = { ...input, id: idGenerator.createId(), source: "user" as const };
      return commitData({
        affirmations: appendAffirmations(affirmations, [addition], clock.getNow()),
      });
    },

    updateAffirmations(ids, changes) {
      const { affirmations, commitData } = getState();
      return commitData({
        affirmations: changeAffirmations(affirmations, ids, changes, clock.getNow()),
      });
    },

    deleteAffirmations(ids) {
      const { affirmations, cardStyle, widgetConfigs, commitData } = getState();
      const previous = { affirmations, cardStyle, widgetConfigs };
      lastDeletion = { previous, ids };
      return commitData(removeAffirmations(previous, ids));
    },

    async undoAffirmationDeletion() {
      if (!lastDeletion) return false;
      const { previous, ids } = lastDeletion;
      lastDeletion = null;
      return getState().commitData(restoreAffirmations(getState(), previous, ids));
    },
  };
}
