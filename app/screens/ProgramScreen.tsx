import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import ProgramDetail from "@/components/programs/ProgramDetail";
import ProgramGate from "@/components/programs/ProgramGate";
import { getProgram } from "@/domain/programs/program";
import { PROGRESS_SECTION_NAMES } from "@/domain/programs/programProgress";

export default function ProgramScreen({ route }: RootScreenProps<"Program">): ReactElement {
  const program = getProgram(route.params.programId);
  return (
    <ProgramGate title={program.title} sectionNames={PROGRESS_SECTION_NAMES}>
      <ProgramDetail program={program} />
    </ProgramGate>
  );
}
