import { MAX_CLOUD_PHRASE_COUNT, STAGE_MARGIN } from "@/constants/cloudLimits";
import type { Size } from "@/utils/geometry";
import { createSeededRandom } from "@/utils/random";

import { findTopLimit, type PhraseBox } from "./phraseBox";
import type { PhraseText } from "./phraseText";
import { getLooseVariant, listPackedVariants, type PhraseSource } from "./phraseVariants";

/** The rest of the stage's height is left free for motion, and for making room after a drop. */
const MAX_FILL_RATIO = 0.9;
/** A phrase starts at one side, inset by up to this fraction of the width that it leaves free. */
const LOOSE_INSET_RATIO = 0.45;
const PACKED_INSET_RATIO = 0.16;
/** The left edge, the right edge and the center, as fractions of that width. */
const PACKING_POSITIONS = [0, 1, 0.5];
/** Keeps a few phrases together instead of spreading them to the top and bottom edges. */
const MAX_ADDED_SPACING = 56;

/** A base font size for one phrase per row, or "packed" for phrases that share rows. */
type Density = number | "packed";

/** The first at which the whole source fits is used, or else the last. */
const DENSITIES: readonly Density[] = [26, 22, 19, "packed"];

export interface CloudPhrase extends PhraseText, PhraseBox {
  id: string;
  /** The whole affirmation, of which `lines` may show only the start. */
  text: string;
}

export interface CloudLayoutOptions {
  stageSize: Size;
  /** The system text size, where 1 is the default. */
  fontScale: number;
  seed: number;
}

/** Returns the variant and position that lie highest, and the earliest of equally high ones. */
function findHighestPlacement(
  variants: readonly PhraseText[],
  positions: readonly number[],
  placedBoxes: readonly PhraseBox[],
  stageWidth: number,
): PhraseText & PhraseBox {
  const placements = variants.flatMap((variant) =>
    positions.map((position) => {
      const { width, height } = variant;
      const x = STAGE_MARGIN + Math.floor(position * (stageWidth - 2 * STAGE_MARGIN - width));
      return { variant, x, y: findTopLimit({ x, y: 0, width, height }, placedBoxes, STAGE_MARGIN) };
    }),
  );
  const { variant, x, y } = placements.reduce((best, other) => (other.y < best.y ? other : best));
  return { ...variant, x, y };
}

/** Returns the positions to try, as fractions of the free width, on alternating sides first. */
function listPositions(index: number, insetFraction: number, density: Density): number[] {
  const inset = insetFraction * (density === "packed" ? PACKED_INSET_RATIO : LOOSE_INSET_RATIO);
  const position = index % 2 === 0 ? inset : 1 - inset;
  return density === "packed" ? [position, 1 - position, ...PACKING_POSITIONS] : [position];
}

/** Stacks phrases from the top, up to the first one that does not fit. */
function stackPhrases(
  affirmations: readonly PhraseSource[],
  density: Density,
  { stageSize, fontScale, seed }: CloudLayoutOptions,
): CloudPhrase[] {
  const getRandom = createSeededRandom(seed);
  const phrases: CloudPhrase[] = [];
  for (const [index, affirmation] of affirmations.entries()) {
    const options = { stageWidth: stageSize.width, fontScale, sizeFraction: getRandom() };
    const variants =
      density === "packed"
        ? listPackedVariants(affirmation, phrases, options)
        : [getLooseVariant(affirmation, density, options)];
    const positions =
      affirmations.length === 1 ? [0.5] : listPositions(index, getRandom() ** 2, density);
    const placement = findHighestPlacement(variants, positions, phrases, stageSize.width);
    if (index > 0 && placement.y + placement.height > stageSize.height * MAX_FILL_RATIO) break;
    phrases.push({ id: affirmation.id, text: affirmation.text, ...placement });
  }
  return phrases;
}

/** Distributes the unused height. No vertical gap shrinks, because `y` keeps its order. */
function spreadVertically(phrases: readonly CloudPhrase[], stageHeight: number): CloudPhrase[] {
  const bottom = Math.max(...phrases.map(({ y, height }) => y + height));
  const freeHeight = Math.max(0, stageHeight - STAGE_MARGIN - bottom);
  const spacing = Math.floor(Math.min(freeHeight / (phrases.length + 1), MAX_ADDED_SPACING));
  const topOffset = Math.floor((freeHeight - spacing * (phrases.length - 1)) / 2);
  return [...phrases]
    .sort((first, second) => first.y - second.y)
    .map((phrase, index) => ({ ...phrase, y: phrase.y + topOffset + index * spacing }));
}

/**
 * Places the longest prefix of `affirmations` that fits the stage, and at least the first one.
 * The result is in reading order, and its boxes are at least `PHRASE_GAP` apart.
 */
export function layOutCloud(
  affirmations: readonly PhraseSource[],
  options: CloudLayoutOptions,
): CloudPhrase[] {
  const candidates = affirmations.slice(0, MAX_CLOUD_PHRASE_COUNT);
  let phrases: CloudPhrase[] = [];
  for (const density of DENSITIES) {
    phrases = stackPhrases(candidates, density, options);
    if (phrases.length === candidates.length) break;
  }
  return spreadVertically(phrases, options.stageSize.height);
}
