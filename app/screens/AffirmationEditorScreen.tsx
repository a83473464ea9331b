import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import AffirmationField from "@/components/collection/AffirmationField";
import CategoryChoices from "@/components/collection/CategoryChoices";
import DuplicateNotice from "@/components/collection/DuplicateNotice";
import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import SectionGate from "@/components/layout/SectionGate";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import LabeledSection from "@/components/ui/LabeledSection";
import Notice from "@/components/ui/Notice";
import { SPACING } from "@/constants/spacing";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";
import { useAffirmationForm } from "@/hooks/useAffirmationForm";
import { formatCount } from "@/utils/text";

export default function AffirmationEditorScreen({
  route,
}: RootScreenProps<"AffirmationEditor">): ReactElement {
  const form = useAffirmationForm(route.params ?? {});
  const { original, text, isValid, addedCount } = form;

  const deleteButton = original && (
    <IconButton icon="trash-outline" label="Delete affirmation" onPress={form.deleteAndClose} />
  );
  const saveButtons = (
    <View style={styles.buttons}>
      {!original && (
        <Button
          label="Save and add another"
          variant="plain"
          isCompact
          isDisabled={!isValid}
          onPress={form.saveAndReset}
          style={styles.shrinking}
        />
      )}
      <Button
        label="Save"
        isDisabled={!isValid}
        onPress={form.saveAndClose}
        style={styles.growing}
      />
    </View>
  );
  return (
    <EditorLayout
      header={
        <BackHeader
          title={original ? "Edit affirmation" : "New affirmation"}
          actions={deleteButton}
        />
      }
      footer={saveButtons}
    >
      <SectionGate sectionNames={COLLECTION_SECTION_NAMES} subject="your collection">
        <AffirmationField text={text} onChangeText={form.setText} autoFocus={!original} />
        {!form.isClosing && <DuplicateNotice text={text} editedId={original?.id} />}
        {addedCount > 0 && text === "" && (
          <Notice
            tone="success"
            message={`${formatCount(addedCount, "affirmation")} added. Write the next one.`}
          />
        )}
        <LabeledSection label="Category">
          <CategoryChoices categoryId={form.categoryId} onChange={form.setCategoryId} />
        </LabeledSection>
      </SectionGate>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  growing: { flexGrow: 1 },
});
