import { MAX_CLOUD_PHRASE_COUNT, STAGE_MARGIN } from "@/constants/cloudLimits";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { Size } from "@/utils/geometry";
import { createSeededRandom } from "@/utils/random";

import { findTopLimit, type PhraseBox } from "./phraseBox";
import { layOutPhraseText, type PhraseText } from "./phraseText";

/** The rest of the stage's height is left free for motion, and for making room after a drop. */
const MAX_FILL_RATIO = 0.88;
const MAX_WIDTH_RATIO = 0.8;
/** A phrase starts at one side, inset by up to this fraction of the width that it leaves free. */
const MAX_INSET_RATIO = 0.45;
/** The left edge, the right edge and the center, as fractions of that width. */
const PACKING_POSITIONS = [0, 1, 0.5];
/** Keeps a few phrases together instead of spreading them to the top and bottom edges. */
const MAX_ADDED_SPACING = 56;
const SHORT_TEXT_LENGTH = 24;

interface Density {
  baseFontSize: number;
  /** Moves a phrase to another position when that lets it share a row. */
  isPacked: boolean;
}

/** From loose to dense. The first one at which the whole source fits is used, or else the last. */
const DENSITIES: readonly Density[] = [
  { baseFontSize: 26, isPacked: false },
  { baseFontSize: 22, isPacked: false },
  { baseFontSize: 19, isPacked: false },
  { baseFontSize: 17, isPacked: true },
];

export interface CloudPhrase extends PhraseText, PhraseBox {
  id: string;
  /** The whole affirmation, of which `lines` may show only the start. */
  text: string;
}

type PhraseSource = Pick<Affirmation, "id" | "text" | "isFavorite">;

export interface CloudLayoutOptions {
  stageSize: Size;
  /** The system text size, where 1 is the default. */
  fontScale: number;
  seed: number;
}

/** Short texts are larger than long ones and vary in size. Favorites are larger than the rest. */
function getSizeFactor({ text, isFavorite }: PhraseSource, randomValue: number): number {
  if (text.length > SHORT_TEXT_LENGTH) return isFavorite ? 1 : 0.9;
  return isFavorite ? 1.4 + 0.15 * randomValue : 1 + 0.35 * randomValue;
}

/** Returns the highest free box among `positions`, and the earliest of equally high ones. */
function findHighestBox(
  { width, height }: Size,
  positions: readonly number[],
  placedBoxes: readonly PhraseBox[],
  stageWidth: number,
): PhraseBox {
  const freeWidth = stageWidth - 2 * STAGE_MARGIN - width;
  return positions
    .map((position) => {
      const box = { x: STAGE_MARGIN + Math.floor(position * freeWidth), y: 0, width, height };
      return { ...box, y: findTopLimit(box, placedBoxes, STAGE_MARGIN) };
    })
    .reduce((highest, box) => (box.y < highest.y ? box : highest));
}

/** Stacks phrases from the top, on alternating sides, up to the first one that does not fit. */
function stackPhrases(
  affirmations: readonly PhraseSource[],
  { baseFontSize, isPacked }: Density,
  { stageSize, fontScale, seed }: CloudLayoutOptions,
): CloudPhrase[] {
  const getRandom = createSeededRandom(seed);
  const maxWidth = Math.floor(stageSize.width * MAX_WIDTH_RATIO);
  const phrases: CloudPhrase[] = [];
  for (const [index, affirmation] of affirmations.entries()) {
    const { id, text } = affirmation;
    const preferredFontSize = baseFontSize * getSizeFactor(affirmation, getRandom());
    const phraseText = layOutPhraseText(text, { preferredFontSize, fontScale, maxWidth });
    const inset = affirmations.length === 1 ? 0.5 : MAX_INSET_RATIO * getRandom() ** 2;
    const position = index % 2 === 0 ? inset : 1 - inset;
    const positions = isPacked ? [position, 1 - position, ...PACKING_POSITIONS] : [position];
    const box = findHighestBox(phraseText, positions, phrases, stageSize.width);
    if (index > 0 && box.y + box.height > stageSize.height * MAX_FILL_RATIO) break;
    phrases.push({ id, text, ...phraseText, ...box });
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
