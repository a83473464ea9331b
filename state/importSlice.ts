import type { SliceContext } from "./appState";

export type ImportSlice = object;

export function createImportSlice(_context: SliceContext): ImportSlice {
  return {};
}
