import { useAppStore } from "@/contexts/StoreContext";
import { formatCount } from "@/utils/text";

/** Returns a function that asks, deletes and offers Undo. It resolves to whether it deleted. */
export function useAffirmationDeletion(): (ids: readonly string[]) => Promise<boolean> {
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const showToast = useAppStore((state) => state.showToast);
  const deleteAffirmations = useAppStore((state) => state.deleteAffirmations);
  const undoAffirmationDeletion = useAppStore((state) => state.undoAffirmationDeletion);

  return async function confirmDeletion(ids) {
    const isSingle = ids.length === 1;
    const countLabel = formatCount(ids.length, "affirmation");
    const isConfirmed = await requestConfirmation({
      title: isSingle ? "Delete this affirmation?" : `Delete ${countLabel}?`,
      message: `${isSingle ? "It" : "They"} will be removed from your collection and your widgets.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    void deleteAffirmations(ids);
    showToast({
      message: isSingle ? "Affirmation deleted" : `${countLabel} deleted`,
      action: { label: "Undo", onPress: () => void undoAffirmationDeletion() },
    });
    return true;
  };
}
