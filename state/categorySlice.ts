import type { SliceContext } from "./appState";

export type CategorySlice = object;

export function createCategorySlice(_context: SliceContext): CategorySlice {
  return {};
}
