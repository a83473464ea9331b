import { useAppStore } from "@/contexts/StoreContext";
import type { Program } from "@/domain/programs/program";
import { getProgramStatus, type ProgramStatus } from "@/domain/programs/programProgress";

export function useProgramStatus(program: Program): ProgramStatus {
  const progressList = useAppStore((state) => state.programProgress);
  return getProgramStatus(progressList, program);
}
