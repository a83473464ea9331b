import {
  appendCategories,
  changeCategoryName,
  changeCategoryOrder,
  getCategoryNameError,
} from "@/domain/collection/category";
import { removeCategory } from "@/domain/collection/deletion";

import type { SliceContext } from "./appState";

/** `createCategory` and `renameCategory` throw for a name that `getCategoryNameError` rejects. */
export interface CategorySlice {
  /** Returns the id of the new category. */
  createCategory(name: string): string;
  renameCategory(id: string, name: string): void;
  moveCategory(id: string, toIndex: number): void;
  /** Resolves to whether the deletion is stored. */
  deleteCategory(id: string): Promise<boolean>;
}

export function createCategorySlice({ services, getState }: SliceContext): CategorySlice {
  function assertValidName(name: string, renamedId?: string): void {
    const nameError = getCategoryNameError(getState().categories, name, renamedId);
    if (nameError) throw new Error(`Invalid category name "${name}": ${nameError}`);
  }

  return {
    createCategory(name) {
      assertValidName(name);
      const { categories, commitData } = getState();
      const id = services.idGenerator.createId();
      void commitData({ categories: appendCategories(categories, [{ id, name }]) });
      return id;
    },

    renameCategory(id, name) {
      assertValidName(name, id);
      const { categories, commitData } = getState();
      void commitData({ categories: changeCategoryName(categories, id, name) });
    },

    moveCategory(id, toIndex) {
      const { categories, commitData } = getState();
      void commitData({ categories: changeCategoryOrder(categories, id, toIndex) });
    },

    deleteCategory(id) {
      return getState().commitData(removeCategory(getState(), id, services.clock.getNow()));
    },
  };
}
