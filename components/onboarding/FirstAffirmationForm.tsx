import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import AffirmationField from "@/components/collection/AffirmationField";
import EditorLayout from "@/components/layout/EditorLayout";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Chip from "@/components/ui/Chip";
import LabeledSection from "@/components/ui/LabeledSection";
import TitleBar from "@/components/ui/TitleBar";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { getAffirmationTextError } from "@/domain/collection/affirmation";

const SUGGESTIONS = ["I am enough.", "I trust my pace.", "I can begin again."];

export default function FirstAffirmationForm(): ReactElement {
  const addAffirmation = useAppStore((state) => state.addAffirmation);
  const completeOnboarding = useAppStore((state) => state.completeOnboarding);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const [text, setText] = useState("");

  function saveAffirmation(): void {
    void addAffirmation({ text, categoryId: null });
    completeOnboarding();
  }

  async function skipForm(): Promise<void> {
    const isConfirmed =
      text.trim() === "" ||
      (await requestConfirmation({
        title: "Skip without saving?",
        message: "The affirmation you started won’t be kept.",
        confirmLabel: "Skip",
        cancelLabel: "Keep writing",
      }));
    if (isConfirmed) completeOnboarding();
  }

  return (
    <EditorLayout
      header={
        <TitleBar
          title="Mornleaf"
          trailing={<Button label="Skip" variant="plain" isCompact onPress={skipForm} />}
        />
      }
      footer={
        <Button
          label="Make it my card"
          isDisabled={getAffirmationTextError(text) !== null}
          onPress={saveAffirmation}
        />
      }
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Add your first affirmation
        </AppText>
        <AppText color="secondaryText">
          Write something you need to hear, the way you would say it to a friend.
        </AppText>
      </View>
      <AffirmationField text={text} onChangeText={setText} />
      {text === "" && (
        <LabeledSection label="Or start from one of these">
          <View style={styles.suggestions}>
            {SUGGESTIONS.map((suggestion) => (
              <Chip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
            ))}
          </View>
        </LabeledSection>
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
