import { type DerivedValue, type SharedValue, useDerivedValue } from "react-native-reanimated";

import type { TileBounds } from "@/domain/boards/tileBounds";
import type { Tile } from "@/domain/boards/visionBoard";

import type { TileDraft } from "./useCanvasGestures";

/** The bounds of `tile`, which follow a gesture on the UI thread. */
export function useLiveBounds(tile: Tile, draft: SharedValue<TileDraft>): DerivedValue<TileBounds> {
  return useDerivedValue(() => {
    const currentDraft = draft.get();
    return currentDraft?.tileId === tile.id ? currentDraft.bounds : tile;
  });
}
