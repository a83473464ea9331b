import type { Point } from "@/utils/geometry";

import { containsPoint, type TileBounds } from "./tileBounds";
import { findHandleAt, type TileHandle } from "./tileHandles";

export interface TouchTarget {
  tileId: string;
  bounds: TileBounds;
  /** Null for the body of the tile. */
  handle: TileHandle | null;
}

export interface HitTestScene {
  /** Back to front. */
  targets: readonly TouchTarget[];
  selectedTileId: string | null;
  /** The minimum size of a touch target, in board units. */
  minTouchSize: number;
}

/** Returns a handle of the selected tile or else the front tile at `point`. */
export function findTouchTarget(scene: HitTestScene, point: Point): TouchTarget | null {
  "worklet";
  const { targets, selectedTileId, minTouchSize } = scene;
  const selectedTarget = targets.find(({ tileId }) => tileId === selectedTileId);
  const handle = selectedTarget && findHandleAt(selectedTarget.bounds, point, minTouchSize / 2);
  if (handle) return { ...selectedTarget, handle };
  return targets.findLast(({ bounds }) => containsPoint(bounds, point, minTouchSize)) ?? null;
}

/**
 * Two fingers do not fit on a small tile, so a pinch applies to the selected tile unless its
 * `focalPoint` is on another tile and not near the selected one.
 */
export function findPinchTarget(scene: HitTestScene, focalPoint: Point): TouchTarget | null {
  "worklet";
  const selectedTarget = scene.targets.find(({ tileId }) => tileId === scene.selectedTileId);
  if (selectedTarget && containsPoint(selectedTarget.bounds, focalPoint, 2 * scene.minTouchSize)) {
    return selectedTarget;
  }
  return findTouchTarget({ ...scene, selectedTileId: null }, focalPoint) ?? selectedTarget ?? null;
}
