import type { ReactElement } from "react";

import AppText from "@/components/ui/AppText";
import Sheet from "@/components/ui/Sheet";
import { useAppStore, useStoreApi } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { getCategoryLabel } from "@/domain/collection/category";
import { formatCount } from "@/utils/text";

import CategoryChoices from "./CategoryChoices";

type Props = { affirmations: readonly Affirmation[]; onMove?: () => void; onClose: () => void };

export default function MoveToCategorySheet({
  affirmations,
  onMove,
  onClose,
}: Props): ReactElement {
  const store = useStoreApi();
  const updateAffirmations = useAppStore((state) => state.updateAffirmations);
  const showToast = useAppStore((state) => state.showToast);
  const [first] = affirmations;
  const hasOneCategory = affirmations.every(({ categoryId }) => categoryId === first?.categoryId);

  async function moveAffirmations(categoryId: string | null): Promise<void> {
    onClose();
    onMove?.();
    const ids = affirmations.map(({ id }) => id);
    if (!(await updateAffirmations(ids, { categoryId }))) return;
    // The category can be newer than this render.
    showToast({ message: `Moved to ${getCategoryLabel(store.getState().categories, categoryId)}` });
  }

  return (
    <Sheet title="Move to category" closeLabel="Cancel" onClose={onClose}>
      {affirmations.length === 1 ? (
        <AppText variant="userText" numberOfLines={3}>
          {first?.text}
        </AppText>
      ) : (
        <AppText color="secondaryText">{formatCount(affirmations.length, "affirmation")}</AppText>
      )}
      <CategoryChoices
        categoryId={hasOneCategory ? first?.categoryId : undefined}
        onChange={moveAffirmations}
      />
    </Sheet>
  );
}
