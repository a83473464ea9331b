import { type ReactElement, useState } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import AffirmationField from "@/components/collection/AffirmationField";
import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import { getAffirmationTextError } from "@/domain/collection/affirmation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

export default function AffirmationEditorScreen({
  route,
}: RootScreenProps<"AffirmationEditor">): ReactElement {
  const affirmation = useAppStore((state) =>
    state.affirmations.find(({ id }) => id === route.params?.affirmationId),
  );
  const addAffirmation = useAppStore((state) => state.addAffirmation);
  const updateAffirmations = useAppStore((state) => state.updateAffirmations);
  const deleteAffirmations = useAppStore((state) => state.deleteAffirmations);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const [text, setText] = useState(affirmation?.text ?? "");
  const closeScreen = useDiscardGuard(text.trim() !== (affirmation?.text ?? ""));

  function saveAffirmation(): void {
    if (affirmation) void updateAffirmations([affirmation.id], { text });
    else void addAffirmation({ text, categoryId: null });
    closeScreen();
  }

  async function confirmDeletion(affirmationId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this affirmation?",
      message: "It will be removed from your collection.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    void deleteAffirmations([affirmationId]);
  }

  const deleteButton = affirmation && (
    <IconButton
      icon="trash-outline"
      label="Delete affirmation"
      onPress={() => confirmDeletion(affirmation.id)}
    />
  );
  return (
    <EditorLayout
      header={
        <BackHeader
          title={affirmation ? "Edit affirmation" : "New affirmation"}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          label="Save"
          isDisabled={getAffirmationTextError(text) !== null}
          onPress={saveAffirmation}
        />
      }
    >
      <AffirmationField text={text} onChangeText={setText} autoFocus={!affirmation} />
    </EditorLayout>
  );
}
