import { type ReactElement, useState } from "react";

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
  if (!location) return <SessionCompletion location={initialLocation} status={status} />;
  const followingStep = findFollowingStep(status, location);
  return (
    <SessionStep
      key={location.step.id}
      location={location}
      runNumber={status.runNumber}
      onComplete={() => setLocation(followingStep ? { ...location, step: followingStep } : null)}
    />
  );
}
