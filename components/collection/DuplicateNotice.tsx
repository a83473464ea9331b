import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";
import { findDuplicate } from "@/domain/collection/affirmationSearch";
import { findCategoryName } from "@/domain/collection/category";

type Props = { text: string; editedId?: string };

export default function DuplicateNotice({ text, editedId }: Props): ReactElement | null {
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const duplicate = findDuplicate(affirmations, text, editedId);
  if (!duplicate) return null;
  const categoryName = findCategoryName(categories, duplicate.categoryId);
  const location = categoryName === null ? "" : `, in ${categoryName}`;
  return <Notice tone="warning" message={`This is already in your collection${location}.`} />;
}
