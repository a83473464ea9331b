import type { SliceContext } from "./appState";

export type WidgetSlice = object;

export function createWidgetSlice(_context: SliceContext): WidgetSlice {
  return {};
}
