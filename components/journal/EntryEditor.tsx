import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import type { DraftRequest } from "@/domain/journal/draftSelection";
import { useDraftEditor } from "@/hooks/useDraftEditor";
import type { Confirmation } from "@/state/feedbackSlice";

import DraftStatus from "./DraftStatus";
import EntryFields from "./EntryFields";

const DELETE_ENTRY: Confirmation = {
  title: "Delete this entry?",
  message: "It will be removed from your journal. This can’t be undone.",
  confirmLabel: "Delete",
};

const DELETE_DRAFT: Confirmation = {
  title: "Delete this draft?",
  message: "It was never saved to your journal. This can’t be undone.",
  confirmLabel: "Delete",
};

const DISCARD_CHANGES: Confirmation = {
  title: "Discard your changes?",
  message: "The entry stays as it was when you last saved it.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

type Props = { title: string; request: DraftRequest };

export default function EntryEditor({ title, request }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteJournalEntry = useAppStore((state) => state.deleteJournalEntry);
  const discardJournalDraft = useAppStore((state) => state.discardJournalDraft);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const showToast = useAppStore((state) => state.showToast);
  const editor = useDraftEditor(request);
  const { draft, hasSavedEntry, hasChanges } = editor;

  async function saveAndClose(): Promise<void> {
    if (!(await editor.saveEntry())) return;
    if (hasChanges) showToast({ message: "Saved to your journal" });
    // The user can go back while the write is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function confirmAndClose(confirmation: Confirmation, remove: () => void): Promise<void> {
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    navigation.goBack();
    remove();
  }

  const actions = (
    <>
      {hasChanges && (
        <IconButton
          icon={hasSavedEntry ? "arrow-undo-outline" : "trash-outline"}
          label={hasSavedEntry ? "Discard changes" : "Delete draft"}
          onPress={() =>
            confirmAndClose(hasSavedEntry ? DISCARD_CHANGES : DELETE_DRAFT, () =>
              discardJournalDraft(draft.id),
            )
          }
        />
      )}
      {hasSavedEntry && (
        <IconButton
          icon="trash-outline"
          label="Delete entry"
          onPress={() => confirmAndClose(DELETE_ENTRY, () => deleteJournalEntry(draft.entryId))}
        />
      )}
    </>
  );
  const footer = (
    <>
      <DraftStatus editor={editor} />
      <Button
        label="Save"
        isDisabled={!editor.canSave}
        isBusy={editor.isSaving}
        onPress={saveAndClose}
      />
    </>
  );
  return (
    <EditorLayout header={<BackHeader title={title} actions={actions} />} footer={footer}>
      <EntryFields editor={editor} />
    </EditorLayout>
  );
}
