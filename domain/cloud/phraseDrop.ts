import { STAGE_MARGIN } from "@/constants/cloudLimits";
import type { Point, Size } from "@/utils/geometry";
import { clampNumber } from "@/utils/numbers";

import { findBottomLimit, findTopLimit, type PhraseBox } from "./phraseBox";

const FALLBACK_STEP_COUNT = 4;
const SWAP_CANDIDATE_COUNT = 8;

/** Returns the position nearest to `position` at which a box of `size` may rest. */
export function clampToStage(position: Point, size: Size, stageSize: Size): Point {
  "worklet";
  return {
    x: clampNumber(position.x, STAGE_MARGIN, stageSize.width - STAGE_MARGIN - size.width),
    y: clampNumber(position.y, STAGE_MARGIN, stageSize.height - STAGE_MARGIN - size.height),
  };
}

function getCenterY(box: PhraseBox): number {
  return box.y + box.height / 2;
}

/** Moves each of `boxes` down until it clears `minY` and the boxes before it. */
function pushDown<Box extends PhraseBox>(boxes: readonly Box[], minY: number): Box[] {
  const movedBoxes: Box[] = [];
  for (const box of boxes) {
    movedBoxes.push({ ...box, y: findTopLimit(box, movedBoxes, Math.max(box.y, minY)) });
  }
  return movedBoxes;
}

/** Moves each of `boxes` up until it clears `maxBottom` and the boxes after it. */
function pushUp<Box extends PhraseBox>(boxes: readonly Box[], maxBottom: number): Box[] {
  const movedBoxes: Box[] = [];
  for (const box of [...boxes].reverse()) {
    const maxY = Math.min(box.y, maxBottom - box.height);
    movedBoxes.unshift({ ...box, y: findBottomLimit(box, movedBoxes, maxY) });
  }
  return movedBoxes;
}

/** Pushes the neighbors of `dropped` up and down. Returns null if the stage is too short for it. */
function insertBox<Box extends PhraseBox>(
  neighbors: readonly Box[],
  dropped: Box,
  stageSize: Size,
): Box[] | null {
  const maxBottom = Math.floor(stageSize.height - STAGE_MARGIN);
  const ordered = [...neighbors].sort((first, second) => getCenterY(first) - getCenterY(second));
  const above = ordered.filter((box) => getCenterY(box) < getCenterY(dropped));
  const below = ordered.filter((box) => getCenterY(box) >= getCenterY(dropped));
  const separated = [...pushUp([...above, dropped], maxBottom), ...below];
  const boxes = pushUp(pushDown(separated, STAGE_MARGIN), maxBottom);
  return boxes.every((box) => box.y >= STAGE_MARGIN) ? boxes : null;
}

function getCenterDistance(first: PhraseBox, second: PhraseBox): number {
  const deltaX = first.x + first.width / 2 - second.x - second.width / 2;
  return Math.hypot(deltaX, getCenterY(first) - getCenterY(second));
}

function getNearerEdgeX({ x, width }: PhraseBox, stageWidth: number): number {
  const isOnLeft = x + width / 2 < stageWidth / 2;
  return isOnLeft ? STAGE_MARGIN : Math.floor(stageWidth - STAGE_MARGIN - width);
}

/** Returns `neighbors` as they are, then with one of those nearest to `dropped` at its `origin`. */
function listArrangements<Box extends PhraseBox>(
  neighbors: readonly Box[],
  dropped: PhraseBox,
  origin: PhraseBox,
  stageWidth: number,
): (readonly Box[])[] {
  const swaps = [...neighbors]
    .sort((first, second) => getCenterDistance(first, dropped) - getCenterDistance(second, dropped))
    .slice(0, SWAP_CANDIDATE_COUNT)
    .map((swapped) => {
      const centeredX = origin.x + (origin.width - swapped.width) / 2;
      const x = getNearerEdgeX({ ...swapped, x: centeredX }, stageWidth);
      return neighbors.map((box) => (box === swapped ? { ...box, x, y: origin.y } : box));
    });
  return [neighbors, ...swaps];
}

/** Returns `target`, then the positions on the way to the nearer edge and back to the origin. */
function listDropPositions(origin: PhraseBox, target: Point, stageWidth: number): Point[] {
  const edge = { x: getNearerEdgeX({ ...origin, ...target }, stageWidth), y: target.y };
  return [edge, origin].flatMap((end) =>
    Array.from({ length: FALLBACK_STEP_COUNT + 1 }, (_, step) => ({
      x: Math.floor(target.x + ((end.x - target.x) * step) / FALLBACK_STEP_COUNT),
      y: Math.floor(target.y + ((end.y - target.y) * step) / FALLBACK_STEP_COUNT),
    })),
  );
}

/**
 * Moves the phrase with `id` to `position`. Its neighbors make room by moving up or down, or one
 * of them takes its origin. Where the stage has no room, it rests at a fallback position.
 */
export function dropPhrase<Phrase extends PhraseBox & { id: string }>(
  phrases: readonly Phrase[],
  id: string,
  position: Point,
  stageSize: Size,
): readonly Phrase[] {
  const phrase = phrases.find((candidate) => candidate.id === id);
  if (!phrase) return phrases;
  const neighbors = phrases.filter((other) => other !== phrase);
  const target = clampToStage(position, phrase, stageSize);
  const arrangements = listArrangements(
    neighbors,
    { ...phrase, ...target },
    phrase,
    stageSize.width,
  );
  for (const dropPosition of listDropPositions(phrase, target, stageSize.width)) {
    for (const arrangement of arrangements) {
      const movedPhrases = insertBox(arrangement, { ...phrase, ...dropPosition }, stageSize);
      if (movedPhrases) return movedPhrases;
    }
  }
  // A new array makes the view animate the phrase back from where it was released.
  return [...phrases];
}
