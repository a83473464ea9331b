import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import ProgramGate from "@/components/programs/ProgramGate";
import ProgramSession from "@/components/programs/ProgramSession";
import { JOURNAL_SECTION_NAMES } from "@/domain/journal/journalChanges";
import { findStepLocation } from "@/domain/programs/program";
import { PROGRESS_SECTION_NAMES } from "@/domain/programs/programProgress";

const SECTION_NAMES = [...JOURNAL_SECTION_NAMES, ...PROGRESS_SECTION_NAMES];

export default function ProgramSessionScreen({
  route,
}: RootScreenProps<"ProgramSession">): ReactElement {
  const location = findStepLocation(route.params);
  if (!location) throw new Error(`Unknown stepId: ${route.params.stepId}`);
  return (
    <ProgramGate title={location.program.title} sectionNames={SECTION_NAMES}>
      <ProgramSession initialLocation={location} />
    </ProgramGate>
  );
}
