import {
  createBounds,
  getCenter,
  moveBounds,
  rotateBounds,
  scaleBounds,
  type TileBounds,
} from "./tileBounds";

const MOVE_STEP = 12;
const SCALE_STEP = 1.1;
const ROTATION_STEP = 5;

function stretchBounds(bounds: TileBounds, widthFactor: number): TileBounds {
  return createBounds(getCenter(bounds), bounds.w * widthFactor, bounds.h, bounds.rotation);
}

/** One step of each gesture, for buttons and accessibility actions. */
export const TILE_ADJUSTMENTS = {
  moveLeft: (bounds) => moveBounds(bounds, -MOVE_STEP, 0),
  moveRight: (bounds) => moveBounds(bounds, MOVE_STEP, 0),
  moveUp: (bounds) => moveBounds(bounds, 0, -MOVE_STEP),
  moveDown: (bounds) => moveBounds(bounds, 0, MOVE_STEP),
  shrink: (bounds) => scaleBounds(bounds, 1 / SCALE_STEP),
  enlarge: (bounds) => scaleBounds(bounds, SCALE_STEP),
  narrow: (bounds) => stretchBounds(bounds, 1 / SCALE_STEP),
  widen: (bounds) => stretchBounds(bounds, SCALE_STEP),
  rotateLeft: (bounds) => rotateBounds(bounds, -ROTATION_STEP),
  rotateRight: (bounds) => rotateBounds(bounds, ROTATION_STEP),
  straighten: (bounds) => rotateBounds(bounds, -bounds.rotation),
} satisfies Record<string, (bounds: TileBounds) => TileBounds>;

export type TileAdjustment = keyof typeof TILE_ADJUSTMENTS;
