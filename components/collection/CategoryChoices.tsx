import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import Chip from "@/components/ui/Chip";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { UNCATEGORIZED_LABEL } from "@/domain/collection/category";
import { formatNumber } from "@/utils/text";

import CategoryNameDialog from "./CategoryNameDialog";

/** An import can create hundreds of categories, which would bury what follows the chips. */
const COLLAPSED_CHIP_COUNT = 12;

type Props = {
  /** Null is uncategorized, and undefined selects no chip. */
  categoryId: string | null | undefined;
  onChange: (categoryId: string | null) => void;
};

/** A chip for each category, and one that creates a category and selects it. */
export default function CategoryChoices({ categoryId, onChange }: Props): ReactElement {
  const categories = useAppStore((state) => state.categories);
  const [isCreating, setIsCreating] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCategories = categories.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || id === categoryId,
  );
  const hiddenCount = categories.length - visibleCategories.length;
  return (
    <View role="radiogroup" aria-label="Category" style={styles.chips}>
      <Chip
        label={UNCATEGORIZED_LABEL}
        isSelected={categoryId === null}
        onPress={() => onChange(null)}
      />
      {visibleCategories.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === categoryId} onPress={() => onChange(id)} />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={`${formatNumber(hiddenCount)} more`}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Chip label="New category" icon="add" onPress={() => setIsCreating(true)} />
      {isCreating && (
        <CategoryNameDialog onCreate={onChange} onClose={() => setIsCreating(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
