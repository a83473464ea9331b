import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import DraftStatus from "@/components/journal/DraftStatus";
import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ProgressBar from "@/components/ui/ProgressBar";
import TextField from "@/components/ui/TextField";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import type { StepLocation } from "@/domain/programs/program";
import { useDraftEditor } from "@/hooks/useDraftEditor";
import { playLightHaptic } from "@/utils/haptics";

import StepAffirmation from "./StepAffirmation";

type Props = { location: StepLocation; runNumber: number; onComplete: () => void };

export default function SessionStep({ location, runNumber, onComplete }: Props): ReactElement {
  const { program, day, step } = location;
  const completeProgramStep = useAppStore((state) => state.completeProgramStep);
  const showToast = useAppStore((state) => state.showToast);
  const editor = useDraftEditor({
    programId: program.id,
    stepId: step.id,
    programRunNumber: runNumber,
    prompt: step.prompt,
  });
  const stepNumber = day.steps.indexOf(step) + 1;
  const position = `Step ${stepNumber} of ${day.steps.length}`;
  const isBlank = editor.draft.body.trim() === "";

  function completeStep(): void {
    playLightHaptic();
    void completeProgramStep(location);
    onComplete();
  }

  async function saveReflection(): Promise<void> {
    if (!(await editor.saveEntry())) return;
    showToast({ message: "Saved to your journal" });
    completeStep();
  }

  const footer = (
    <>
      {(!isBlank || editor.isChangeRefused) && <DraftStatus editor={editor} />}
      {isBlank && (
        <Button label="Complete without writing" variant="plain" isCompact onPress={completeStep} />
      )}
      <Button
        label="Save to journal"
        isDisabled={!editor.canSave}
        isBusy={editor.isSaving}
        onPress={saveReflection}
      />
    </>
  );
  return (
    <EditorLayout header={<BackHeader title={program.title} />} footer={footer}>
      <View style={styles.group}>
        <ProgressBar label={position} progress={stepNumber / day.steps.length} />
        <View style={styles.positionRow}>
          <AppText variant="detailStrong" color="primaryColor" style={styles.dayTitle}>
            {`Day ${day.day} · ${day.title}`}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {position}
          </AppText>
        </View>
        {stepNumber === 1 && (
          <AppText variant="detail" color="secondaryText">
            {day.introduction}
          </AppText>
        )}
      </View>
      <AppText role="heading" variant="heading">
        {step.prompt}
      </AppText>
      <StepAffirmation program={program} text={step.affirmation} />
      <TextField
        label="Your reflection"
        placeholder="Take your time…"
        variant="userText"
        multiline
        scrollEnabled={false}
        value={editor.draft.body}
        onChangeText={(body) => editor.changeDraft({ body })}
      />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  positionRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  dayTitle: { flexShrink: 1 },
});
