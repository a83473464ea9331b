import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { STEP_CHANGE_DELAY_MS } from "@/constants/programs";
import type { StepLocation } from "@/domain/programs/program";
import { findFollowingStep } from "@/domain/programs/programProgress";
import { useProgramStatus } from "@/hooks/useProgramStatus";

import SessionCompletion from "./SessionCompletion";
import SessionStep from "./SessionStep";

type Props = { initialLocation: StepLocation };

/** Shows the steps of one day, from `initialLocation`, and then the completion state. */
export default function ProgramSession({ initialLocation }: Props): ReactElement {
  const status = useProgramStatus(initialLocation.program);
  const [location, setLocation] = useState<StepLocation | null>(initialLocation);
  const [isChangingStep, setIsChangingStep] = useState(false);

  useEffect(() => {
    if (!isChangingStep) return;
    const timeoutId = setTimeout(() => setIsChangingStep(false), STEP_CHANGE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isChangingStep]);

  function showStepAfter(completedLocation: StepLocation): void {
    const step = findFollowingStep(status, completedLocation);
    setLocation(step ? { ...completedLocation, step } : null);
    setIsChangingStep(true);
  }

  return (
    <View collapsable={false} style={[styles.session, isChangingStep && styles.inert]}>
      {location ? (
        <SessionStep
          key={location.step.id}
          location={location}
          runNumber={status.runNumber}
          onComplete={() => showStepAfter(location)}
        />
      ) : (
        <SessionCompletion location={initialLocation} status={status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  session: { flex: 1 },
  inert: { pointerEvents: "none" },
});
