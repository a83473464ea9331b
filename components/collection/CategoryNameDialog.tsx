import type { ReactElement } from "react";

import NameDialog from "@/components/ui/NameDialog";
import { MAX_CATEGORY_NAME_LENGTH } from "@/constants/limits";
import { useAppStore, useStoreApi } from "@/contexts/StoreContext";
import {
  type Category,
  type CategoryNameError,
  getCategoryNameError,
} from "@/domain/collection/category";

const ERROR_MESSAGES: Record<CategoryNameError, string> = {
  empty: "Give the category a name.",
  tooLong: `Use ${MAX_CATEGORY_NAME_LENGTH} characters or fewer.`,
  duplicate: "You already have a category with this name.",
};

type Props = {
  /** The category to rename. Without it the dialog creates one. */
  category?: Category;
  onCreate?: (categoryId: string) => void;
  onClose: () => void;
};

export default function CategoryNameDialog({ category, onCreate, onClose }: Props): ReactElement {
  const store = useStoreApi();
  const createCategory = useAppStore((state) => state.createCategory);
  const renameCategory = useAppStore((state) => state.renameCategory);

  function getErrorMessage(name: string): string | null {
    const nameError = getCategoryNameError(store.getState().categories, name, category?.id);
    return nameError && ERROR_MESSAGES[nameError];
  }

  function saveName(name: string): void {
    // The second press of a double tap finds the name taken by the first.
    if (getErrorMessage(name)) return;
    if (category) return renameCategory(category.id, name);
    const categoryId = createCategory(name);
    onCreate?.(categoryId);
  }

  return (
    <NameDialog
      title={category ? "Rename category" : "New category"}
      label="Category name"
      initialName={category?.name}
      placeholder="Health, Work, Rest…"
      maxLength={MAX_CATEGORY_NAME_LENGTH}
      submitLabel={category ? "Rename" : "Create"}
      getErrorMessage={getErrorMessage}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
