import type { SliceContext } from "./appState";

export type CloudSlice = object;

export function createCloudSlice(_context: SliceContext): CloudSlice {
  return {};
}
