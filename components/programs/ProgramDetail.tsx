import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import BackHeader from "@/components/layout/BackHeader";
import EditorLayout from "@/components/layout/EditorLayout";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";
import type { Program, ProgramStep } from "@/domain/programs/program";
import { useProgramStatus } from "@/hooks/useProgramStatus";

import DaySection from "./DaySection";
import ProgramOverview from "./ProgramOverview";

type Props = { program: Program };

export default function ProgramDetail({ program }: Props): ReactElement {
  const navigation = useNavigation();
  const restartProgram = useAppStore((state) => state.restartProgram);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const status = useProgramStatus(program);
  const { nextLocation, isStarted } = status;

  function openStep(step: ProgramStep): void {
    navigation.navigate("ProgramSession", { programId: program.id, stepId: step.id });
  }

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Restart ${program.title}?`,
      message: "You’ll begin again at day 1. Everything you wrote stays in your journal.",
      confirmLabel: "Restart",
    });
    if (isConfirmed) void restartProgram(program);
  }

  const restartButton = isStarted && nextLocation && (
    <IconButton icon="refresh" label="Restart program" onPress={confirmRestart} />
  );
  const footer = nextLocation ? (
    <Button
      label={isStarted ? `Continue day ${nextLocation.day.day}` : "Begin day 1"}
      onPress={() => openStep(nextLocation.step)}
    />
  ) : (
    <Button label="Restart program" icon="refresh" variant="tinted" onPress={confirmRestart} />
  );
  return (
    <EditorLayout
      header={<BackHeader title={program.title} actions={restartButton} />}
      footer={footer}
    >
      <ProgramOverview program={program} status={status} />
      {!nextLocation && (
        <Notice tone="success" title="You finished this program" message={program.closingMessage} />
      )}
      <View key={status.runNumber}>
        {program.days.map((day) => (
          <DaySection key={day.day} day={day} status={status} onOpenStep={openStep} />
        ))}
      </View>
    </EditorLayout>
  );
}
