import { PHRASE_GAP } from "@/constants/cloudLimits";
import type { Point, Size } from "@/utils/geometry";

/** A bounding box. `x` and `y` are its top left corner, in whole points from the stage's. */
export interface PhraseBox extends Point, Size {}

/** Returns the distance between two boxes along x, which is negative where they overlap. */
export function getHorizontalGap(first: PhraseBox, second: PhraseBox): number {
  return Math.max(second.x - first.x - first.width, first.x - second.x - second.width);
}

export function getVerticalGap(first: PhraseBox, second: PhraseBox): number {
  return Math.max(second.y - first.y - first.height, first.y - second.y - second.height);
}

/** Returns the least `y`, from `minY`, at which `box` clears the bottom of each of `boxesAbove`. */
export function findTopLimit(
  box: PhraseBox,
  boxesAbove: readonly PhraseBox[],
  minY: number,
): number {
  let y = minY;
  for (const other of boxesAbove) {
    if (getHorizontalGap(box, other) < PHRASE_GAP) {
      y = Math.max(y, other.y + other.height + PHRASE_GAP);
    }
  }
  return y;
}

/** Returns the greatest `y`, up to `maxY`, at which `box` clears the top of each of `boxesBelow`. */
export function findBottomLimit(
  box: PhraseBox,
  boxesBelow: readonly PhraseBox[],
  maxY: number,
): number {
  let y = maxY;
  for (const other of boxesBelow) {
    if (getHorizontalGap(box, other) < PHRASE_GAP) {
      y = Math.min(y, other.y - box.height - PHRASE_GAP);
    }
  }
  return y;
}
