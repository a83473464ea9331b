import {
  BOARD_HEIGHT,
  BOARD_WIDTH,
  MAX_TILE_SIDE,
  MIN_TILE_SIDE,
  TILE_CENTER_MARGIN,
} from "@/constants/boards";
import type { Point } from "@/utils/geometry";
import { clampNumber } from "@/utils/numbers";

import type { Tile } from "./visionBoard";

// Gestures call these worklets on the UI thread. A worklet is not hoisted, so callees come first.

const SNAP_DISTANCE = 4;
const SNAP_DEGREES = 2.5;

export type TileBounds = Pick<Tile, "x" | "y" | "w" | "h" | "rotation">;

export function getCenter({ x, y, w, h }: TileBounds): Point {
  "worklet";
  return { x: x + w / 2, y: y + h / 2 };
}

export function rotateVector({ x, y }: Point, degrees: number): Point {
  "worklet";
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the valid bounds nearest to the given center, size and rotation. */
export function createBounds(center: Point, w: number, h: number, rotation: number): TileBounds {
  "worklet";
  const width = clampNumber(w, MIN_TILE_SIDE, MAX_TILE_SIDE);
  const height = clampNumber(h, MIN_TILE_SIDE, MAX_TILE_SIDE);
  return {
    x: clampNumber(center.x, TILE_CENTER_MARGIN, BOARD_WIDTH - TILE_CENTER_MARGIN) - width / 2,
    y: clampNumber(center.y, TILE_CENTER_MARGIN, BOARD_HEIGHT - TILE_CENTER_MARGIN) - height / 2,
    w: width,
    h: height,
    rotation: rotation % 360,
  };
}

/** Brings any finite bounds onto the board and within the size limits. */
export function constrainBounds(bounds: TileBounds): TileBounds {
  "worklet";
  return createBounds(getCenter(bounds), bounds.w, bounds.h, bounds.rotation);
}

export function moveBounds(bounds: TileBounds, deltaX: number, deltaY: number): TileBounds {
  "worklet";
  return constrainBounds({ ...bounds, x: bounds.x + deltaX, y: bounds.y + deltaY });
}

/** Scales around the center. At a size limit the aspect ratio is kept. */
export function scaleBounds(bounds: TileBounds, factor: number): TileBounds {
  "worklet";
  const { w, h, rotation } = bounds;
  const scale = clampNumber(factor, MIN_TILE_SIDE / Math.min(w, h), MAX_TILE_SIDE / Math.max(w, h));
  return createBounds(getCenter(bounds), w * scale, h * scale, rotation);
}

export function rotateBounds(bounds: TileBounds, degrees: number): TileBounds {
  "worklet";
  return constrainBounds({ ...bounds, rotation: bounds.rotation + degrees });
}

function snapValue(value: number, target: number, tolerance: number): number {
  "worklet";
  return Math.abs(value - target) <= tolerance ? target : value;
}

/** Aligns a nearly centered tile with the board's center lines. */
export function snapPosition(bounds: TileBounds): TileBounds {
  "worklet";
  return {
    ...bounds,
    x: snapValue(bounds.x, (BOARD_WIDTH - bounds.w) / 2, SNAP_DISTANCE),
    y: snapValue(bounds.y, (BOARD_HEIGHT - bounds.h) / 2, SNAP_DISTANCE),
  };
}

/** Aligns a nearly straight tile with the nearest right angle. */
export function snapRotation(bounds: TileBounds): TileBounds {
  "worklet";
  const rightAngle = Math.round(bounds.rotation / 90) * 90;
  return { ...bounds, rotation: snapValue(bounds.rotation, rightAngle, SNAP_DEGREES) };
}

/** A side shorter than `minSide` counts as that long, which widens the touch target. */
export function containsPoint(bounds: TileBounds, point: Point, minSide: number): boolean {
  "worklet";
  const center = getCenter(bounds);
  const offset = rotateVector({ x: point.x - center.x, y: point.y - center.y }, -bounds.rotation);
  return (
    Math.abs(offset.x) <= Math.max(bounds.w, minSide) / 2 &&
    Math.abs(offset.y) <= Math.max(bounds.h, minSide) / 2
  );
}

/** Ignores rotation. */
export function getOverlapArea(first: TileBounds, second: TileBounds): number {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}
