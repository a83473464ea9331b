import type { SliceContext } from "./appState";

export type PremiumSlice = object;

export function createPremiumSlice(_context: SliceContext): PremiumSlice {
  return {};
}
