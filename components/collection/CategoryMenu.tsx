import type { ReactElement } from "react";

import ActionSheet, { type SheetAction } from "@/components/ui/ActionSheet";
import { useAppStore } from "@/contexts/StoreContext";
import type { Category } from "@/domain/collection/category";
import { formatNumber } from "@/utils/text";

type Props = {
  category: Category;
  affirmationCount: number;
  onRename: () => void;
  onClose: () => void;
};

function getDeletionMessage(affirmationCount: number): string {
  if (affirmationCount === 0) return "It has no affirmations.";
  if (affirmationCount === 1) {
    return "1 affirmation will become uncategorized. It stays in your collection.";
  }
  return `${formatNumber(affirmationCount)} affirmations will become uncategorized. They stay in your collection.`;
}

export default function CategoryMenu({
  category,
  affirmationCount,
  onRename,
  onClose,
}: Props): ReactElement {
  const categories = useAppStore((state) => state.categories);
  const moveCategory = useAppStore((state) => state.moveCategory);
  const deleteCategory = useAppStore((state) => state.deleteCategory);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const index = categories.findIndex(({ id }) => id === category.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${category.name}”?`,
      message: getDeletionMessage(affirmationCount),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) void deleteCategory(category.id);
  }

  const moves = [
    { label: "Move up", icon: "arrow-up", toIndex: index - 1 },
    { label: "Move down", icon: "arrow-down", toIndex: index + 1 },
  ] as const;
  const moveActions = moves
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < categories.length)
    .map(({ label, icon, toIndex }): SheetAction => {
      return { label, icon, onPress: () => moveCategory(category.id, toIndex) };
    });
  return (
    <ActionSheet
      title={category.name}
      onClose={onClose}
      actions={[
        { label: "Rename", icon: "create-outline", onPress: onRename },
        ...moveActions,
        {
          label: "Delete category",
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
