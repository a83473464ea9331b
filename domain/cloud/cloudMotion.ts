/**
 * Motion needs no collision test. Each phrase stays inside its own share of the free space around
 * it, and the offset that all phrases have in common stays inside the stage's margin.
 */
import { PHRASE_GAP, STAGE_MARGIN } from "@/constants/cloudLimits";
import type { Point, Size } from "@/utils/geometry";

import type { CloudMotion } from "./cloudSettings";
import { getHorizontalGap, getVerticalGap, type PhraseBox } from "./phraseBox";

/** At a speed of 1, every motion repeats after this duration. */
export const CYCLE_DURATION_MS = 28_000;

const DRIFT_TURNS_PER_CYCLE = 2;
const SWIRL_TURNS_PER_CYCLE = 4;
const MAX_HORIZONTAL_RANGE = 30;
const MAX_VERTICAL_RANGE = 16;
const MAX_SWIRL_ASPECT_RATIO = 1.6;
const DRIFT_VERTICAL_RATIO = 0.25;

/** A phrase at rest at `x`, `y`, and the rectangle of offsets that it may move through. */
export type PhrasePath = {
  x: number;
  y: number;
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
  /** In radians. Unrelated between neighbors, so that they drift past each other. */
  driftPhase: number;
  /** In radians. Grows from top to bottom, so that the swirl travels down the stage. */
  swirlPhase: number;
};

/** How much of each motion applies. The sum is at most 1, also during a transition. */
export type MotionWeights = { drift: number; swirl: number };

export function getMotionWeights(motion: CloudMotion): MotionWeights {
  return { drift: motion === "drift" ? 1 : 0, swirl: motion === "swirl" ? 1 : 0 };
}

/** Gives `box` half of its gap to each of the other `boxes`, along one axis that separates them. */
export function getPhrasePath(
  box: PhraseBox,
  boxes: readonly PhraseBox[],
  stageSize: Size,
): PhrasePath {
  const { x, y, width, height } = box;
  let left = Math.min(MAX_HORIZONTAL_RANGE, x - STAGE_MARGIN);
  let right = Math.min(MAX_HORIZONTAL_RANGE, stageSize.width - STAGE_MARGIN - x - width);
  let up = Math.min(MAX_VERTICAL_RANGE, y - STAGE_MARGIN);
  let down = Math.min(MAX_VERTICAL_RANGE, stageSize.height - STAGE_MARGIN - y - height);
  for (const other of boxes) {
    if (other === box) continue;
    const horizontalGap = getHorizontalGap(box, other);
    const verticalGap = getVerticalGap(box, other);
    if (verticalGap >= PHRASE_GAP || verticalGap >= horizontalGap) {
      if (other.y < y) up = Math.min(up, verticalGap / 2);
      else down = Math.min(down, verticalGap / 2);
    } else if (other.x < x) {
      left = Math.min(left, horizontalGap / 2);
    } else {
      right = Math.min(right, horizontalGap / 2);
    }
  }
  return {
    x,
    y,
    centerX: (right - left) / 2,
    centerY: (down - up) / 2,
    radiusX: (right + left) / 2,
    radiusY: (down + up) / 2,
    // The width is arbitrary enough, and unlike the position it does not change with a drop.
    driftPhase: width,
    swirlPhase: (0.5 - y / stageSize.height) * Math.PI,
  };
}

/** A slow horizontal glide. */
function getDriftOffset(path: PhrasePath, cycleProgress: number): Point {
  "worklet";
  const cycleAngle = 2 * Math.PI * cycleProgress;
  const angle = DRIFT_TURNS_PER_CYCLE * cycleAngle + path.driftPhase;
  return {
    x: STAGE_MARGIN * Math.sin(cycleAngle) + path.centerX + path.radiusX * Math.sin(angle),
    y: DRIFT_VERTICAL_RATIO * (path.centerY + path.radiusY * Math.cos(angle)),
  };
}

/** A clockwise orbit. */
function getSwirlOffset(path: PhrasePath, cycleProgress: number): Point {
  "worklet";
  const commonAngle = SWIRL_TURNS_PER_CYCLE * 2 * Math.PI * cycleProgress;
  const angle = commonAngle + path.swirlPhase;
  const radiusX = Math.min(path.radiusX, path.radiusY * MAX_SWIRL_ASPECT_RATIO);
  return {
    x: STAGE_MARGIN * Math.cos(commonAngle) + path.centerX + radiusX * Math.cos(angle),
    y: STAGE_MARGIN * Math.sin(commonAngle) + path.centerY + path.radiusY * Math.sin(angle),
  };
}

/** Returns the top left corner of a phrase at `cycleProgress`, which runs from 0 to 1. */
export function getPhrasePosition(
  path: PhrasePath,
  weights: MotionWeights,
  cycleProgress: number,
): Point {
  "worklet";
  const drift = getDriftOffset(path, cycleProgress);
  const swirl = getSwirlOffset(path, cycleProgress);
  return {
    x: path.x + weights.drift * drift.x + weights.swirl * swirl.x,
    y: path.y + weights.drift * drift.y + weights.swirl * swirl.y,
  };
}
