import type { SliceContext } from "./appState";

export type ProgramSlice = object;

export function createProgramSlice(_context: SliceContext): ProgramSlice {
  return {};
}
