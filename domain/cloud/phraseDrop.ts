import { STAGE_MARGIN } from "@/constants/cloudLimits";
import type { Size } from "@/utils/geometry";
import { clampNumber } from "@/utils/numbers";

import { findBottomLimit, findTopLimit, type PhraseBox, type Point } from "./phraseBox";

/** The positions that are tried on the line from the drop position back to the origin. */
const FALLBACK_STEP_COUNT = 12;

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
  const above = neighbors.filter((box) => getCenterY(box) < getCenterY(dropped));
  const below = neighbors.filter((box) => getCenterY(box) >= getCenterY(dropped));
  const separated = [...pushUp([...above, dropped], maxBottom), ...below];
  const boxes = pushUp(pushDown(separated, STAGE_MARGIN), maxBottom);
  return boxes.every((box) => box.y >= STAGE_MARGIN) ? boxes : null;
}

/**
 * Moves the phrase with `id` to `position` and makes room for it. Where the stage has no room, it
 * stops at the nearest position on the way there, which in the worst case is its origin.
 */
export function dropPhrase<Phrase extends PhraseBox & { id: string }>(
  phrases: readonly Phrase[],
  id: string,
  position: Point,
  stageSize: Size,
): readonly Phrase[] {
  const phrase = phrases.find((candidate) => candidate.id === id);
  if (!phrase) return phrases;
  const neighbors = phrases
    .filter((other) => other !== phrase)
    .sort((first, second) => getCenterY(first) - getCenterY(second));
  const target = clampToStage(position, phrase, stageSize);
  for (let step = 0; step < FALLBACK_STEP_COUNT; step += 1) {
    const ratio = step / FALLBACK_STEP_COUNT;
    const x = Math.floor(target.x + (phrase.x - target.x) * ratio);
    const y = Math.floor(target.y + (phrase.y - target.y) * ratio);
    const movedPhrases = insertBox(neighbors, { ...phrase, x, y }, stageSize);
    if (movedPhrases) return movedPhrases;
  }
  // A new array makes the view animate the phrase back from where it was released.
  return [...phrases];
}
