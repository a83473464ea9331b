import { applyImport } from "@/domain/import/importPlan";
import type { ImportRow } from "@/domain/import/importRows";
import { formatCount } from "@/utils/text";

import type { SliceContext } from "./appState";

export interface ImportSlice {
  /** Adds the new texts of `rows`, and shows their count once they are stored. */
  importRows(rows: readonly ImportRow[], defaultCategoryId: string | null): Promise<void>;
}

export function createImportSlice({ services, getState }: SliceContext): ImportSlice {
  return {
    async importRows(rows, defaultCategoryId) {
      const { affirmations, categories, commitData, showToast } = getState();
      const collection = applyImport({ affirmations, categories }, rows, {
        defaultCategoryId,
        createId: () => services.idGenerator.createId(),
        now: services.clock.getNow(),
      });
      const addedCount = collection.affirmations.length - affirmations.length;
      if (addedCount > 0 && (await commitData(collection))) {
        showToast({ message: `Added ${formatCount(addedCount, "affirmation")}` });
      }
    },
  };
}
