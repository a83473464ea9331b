import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import CategoryChoices from "@/components/collection/CategoryChoices";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import LabeledSection from "@/components/ui/LabeledSection";
import Notice from "@/components/ui/Notice";
import Sheet from "@/components/ui/Sheet";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { findCategoryName } from "@/domain/collection/category";
import { findNewCategoryNames, planImport } from "@/domain/import/importPlan";
import type { ImportContent } from "@/domain/import/importSource";
import { useRowSelection } from "@/hooks/useRowSelection";
import { formatCount } from "@/utils/text";

import AddSelectionButton from "./AddSelectionButton";
import CheckboxRow from "./CheckboxRow";
import { listLimitMessages, listSkipMessages } from "./importMessages";
import SelectionSummary from "./SelectionSummary";

type Props = {
  content: ImportContent;
  /** Reads a table without a header again, as one affirmation per line. */
  onReadAsLines: () => void;
  onImported: () => void;
  onClose: () => void;
};

/** Lists what an import will add. Nothing changes before its Add button is pressed. */
export default function ImportPreviewSheet({
  content,
  onReadAsLines,
  onImported,
  onClose,
}: Props): ReactElement {
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const importRows = useAppStore((state) => state.importRows);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const plan = planImport(content.rows, affirmations);
  const { newRows } = plan;
  const { isSelected, toggleText, toggleAll } = useRowSelection(newRows.map(({ text }) => text));
  const selectedRows = newRows.filter(({ text }) => isSelected(text));
  const limitMessages = listLimitMessages(content);
  const skipMessages = listSkipMessages(content, plan);
  const sheetProps = { title: "Preview", size: "full", closeLabel: "Cancel", onClose } as const;

  if (newRows.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing new to add"
          message={[...skipMessages, ...limitMessages].join(" ")}
        >
          <Button label="Try another list" onPress={onClose} />
        </EmptyState>
      </Sheet>
    );
  }

  function addSelectedRows(): void {
    void importRows(selectedRows, categoryId);
    onImported();
  }

  const newCategoryCount = findNewCategoryNames(selectedRows, categories).length;
  const infoMessages = [...skipMessages];
  if (newCategoryCount > 0) {
    infoMessages.push(
      `${formatCount(newCategoryCount, "category", "categories")} will be created.`,
    );
  }
  const uncategorizedCount = newRows.filter((row) => row.categoryName === null).length;
  const header = (
    <View style={styles.header}>
      {limitMessages.length > 0 && <Notice tone="warning" message={limitMessages.join("\n")} />}
      {infoMessages.length > 0 && <Notice message={infoMessages.join("\n")} />}
      {content.hasInferredCategories && (
        <Notice
          message="This file has no header row, so its second column was read as the category."
          action={{ label: "Keep each line whole", onPress: onReadAsLines }}
        />
      )}
      {uncategorizedCount > 0 && (
        <LabeledSection
          label={uncategorizedCount < newRows.length ? "For lines with no category" : "Category"}
        >
          <CategoryChoices categoryId={categoryId} onChange={setCategoryId} />
        </LabeledSection>
      )}
      <SelectionSummary
        selectedCount={selectedRows.length}
        totalCount={newRows.length}
        onToggleAll={toggleAll}
      />
    </View>
  );
  return (
    <Sheet
      {...sheetProps}
      footer={<AddSelectionButton selectedCount={selectedRows.length} onPress={addSelectedRows} />}
    >
      <FlashList
        data={newRows}
        keyExtractor={({ text }) => text}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: { text, categoryName } }) => (
          <CheckboxRow
            text={text}
            caption={categoryName ?? findCategoryName(categories, categoryId)}
            isChecked={isSelected(text)}
            onToggle={() => toggleText(text)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.lg },
});
