import { BOARD_HEIGHT, BOARD_WIDTH } from "@/constants/boards";
import type { Point } from "@/utils/geometry";
import { clampNumber } from "@/utils/numbers";

import {
  getCenter,
  moveBounds,
  rotateBounds,
  rotateVector,
  scaleBounds,
  type TileBounds,
} from "./tileBounds";

export const TILE_HANDLES = ["resize", "rotate"] as const;

export type TileHandle = (typeof TILE_HANDLES)[number];

/** The distance from a corner to its handle, along each axis of the tile. */
export const HANDLE_OFFSET = 4;

function measurePointDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** "resize" is at the bottom right corner and "rotate" at the top left. Both stay on the board. */
export function getHandlePosition(bounds: TileBounds, handle: TileHandle): Point {
  "worklet";
  const center = getCenter(bounds);
  const offset = rotateVector(
    { x: bounds.w / 2 + HANDLE_OFFSET, y: bounds.h / 2 + HANDLE_OFFSET },
    handle === "resize" ? bounds.rotation : bounds.rotation + 180,
  );
  return {
    x: clampNumber(center.x + offset.x, 0, BOARD_WIDTH),
    y: clampNumber(center.y + offset.y, 0, BOARD_HEIGHT),
  };
}

/** A point nearer to the tile's center is not on a handle, so a small tile can still be moved. */
export function findHandleAt(bounds: TileBounds, point: Point, radius: number): TileHandle | null {
  "worklet";
  const maxDistance = Math.min(radius, measurePointDistance(point, getCenter(bounds)));
  const isInRange = (handle: TileHandle): boolean =>
    measurePointDistance(point, getHandlePosition(bounds, handle)) <= maxDistance;
  return TILE_HANDLES.find(isInRange) ?? null;
}

/** Scales along the diagonal and keeps the opposite corner in place. */
export function dragResizeHandle(bounds: TileBounds, translation: Point): TileBounds {
  "worklet";
  const diagonal = rotateVector({ x: bounds.w, y: bounds.h }, bounds.rotation);
  const projection = translation.x * diagonal.x + translation.y * diagonal.y;
  const scaledBounds = scaleBounds(bounds, 1 + projection / (bounds.w ** 2 + bounds.h ** 2));
  const growth = scaledBounds.w / bounds.w - 1;
  return moveBounds(scaledBounds, (diagonal.x * growth) / 2, (diagonal.y * growth) / 2);
}

export function dragRotateHandle(bounds: TileBounds, translation: Point): TileBounds {
  "worklet";
  const center = getCenter(bounds);
  const position = getHandlePosition(bounds, "rotate");
  const x = position.x - center.x;
  const y = position.y - center.y;
  const radians = Math.atan2(y + translation.y, x + translation.x) - Math.atan2(y, x);
  return rotateBounds(bounds, (radians * 180) / Math.PI);
}
