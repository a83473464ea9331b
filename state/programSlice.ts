import type { Program, StepLocation } from "@/domain/programs/program";
import { markStepCompleted, startNextRun } from "@/domain/programs/programProgress";

import type { SliceContext } from "./appState";

/** Each action resolves to whether its change is stored. Neither changes the journal. */
export interface ProgramSlice {
  completeProgramStep(location: StepLocation): Promise<boolean>;
  restartProgram(program: Program): Promise<boolean>;
}

export function createProgramSlice({ services, getState }: SliceContext): ProgramSlice {
  const { clock } = services;
  return {
    completeProgramStep(location) {
      const { programProgress, commitData } = getState();
      return commitData({
        programProgress: markStepCompleted(programProgress, location, clock.getNow()),
      });
    },

    restartProgram(program) {
      const { programProgress, commitData } = getState();
      return commitData({
        programProgress: startNextRun(programProgress, program, clock.getNow()),
      });
    },
  };
}
