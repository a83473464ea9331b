import type { SliceContext } from "./appState";

export type JournalSlice = object;

export function createJournalSlice(_context: SliceContext): JournalSlice {
  return {};
}
