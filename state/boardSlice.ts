import type { SliceContext } from "./appState";

export type BoardSlice = object;

export function createBoardSlice(_context: SliceContext): BoardSlice {
  return {};
}
