import { MAX_CLOUD_PHRASE_COUNT, STAGE_MARGIN } from "@/constants/cloudLimits";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { Size } from "@/utils/geometry";
import { clampNumber } from "@/utils/numbers";
import { createSeededRandom } from "@/utils/random";

import { findTopLimit, type PhraseBox } from "./phraseBox";
import { layOutPhraseText, type PhraseText } from "./phraseText";

/** The rest of the stage's height is left free for motion, and for making room after a drop. */
const MAX_FILL_RATIO = 0.88;
/** Phrases share a row only when one per row would fill more of the stage than this. */
const SINGLE_COLUMN_FILL_RATIO = 0.8;
const MAX_WIDTH_RATIO = 0.8;
/** Keeps a few phrases together instead of spreading them to the top and bottom edges. */
const MAX_ADDED_SPACING = 56;

/** The base font size is this fraction of the side of one phrase's share of the stage. */
const FONT_SIZE_RATIO = 0.15;
const MIN_BASE_FONT_SIZE = 17;
const MAX_BASE_FONT_SIZE = 28;
const SHORT_TEXT_LENGTH = 24;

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

/** Short texts vary in size and favorites are larger. Long texts are set small. */
function getSizeFactor({ text, isFavorite }: PhraseSource, randomValue: number): number {
  if (text.length > SHORT_TEXT_LENGTH) return isFavorite ? 1 : 0.9;
  return (isFavorite ? 1.25 : 0.95) + 0.3 * randomValue ** 2;
}

/** Tries the left and the right side, starting with `preferredSide`, and takes the higher one. */
function placeHighest(
  phrase: CloudPhrase,
  placedPhrases: readonly CloudPhrase[],
  fractions: readonly number[],
  stageSize: Size,
): CloudPhrase {
  const freeWidth = stageSize.width - 2 * STAGE_MARGIN - phrase.width;
  const candidates = fractions.map((fraction) => {
    const x = STAGE_MARGIN + Math.floor(fraction * freeWidth);
    return { x, y: findTopLimit({ ...phrase, x }, placedPhrases, STAGE_MARGIN) };
  });
  const highest = candidates.reduce((best, other) => (other.y < best.y ? other : best));
  return { ...phrase, ...highest };
}

/** Distributes the unused height. No vertical gap shrinks, because `y` keeps its order. */
function spreadVertically(phrases: readonly CloudPhrase[], stageSize: Size): CloudPhrase[] {
  const bottom = Math.max(...phrases.map(({ y, height }) => y + height));
  const freeHeight = Math.max(0, stageSize.height - STAGE_MARGIN - bottom);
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
  { stageSize, fontScale, seed }: CloudLayoutOptions,
): CloudPhrase[] {
  const getRandom = createSeededRandom(seed);
  const candidates = affirmations.slice(0, MAX_CLOUD_PHRASE_COUNT);
  const shareSide = Math.sqrt((stageSize.width * stageSize.height) / candidates.length);
  const baseFontSize =
    fontScale * clampNumber(shareSide * FONT_SIZE_RATIO, MIN_BASE_FONT_SIZE, MAX_BASE_FONT_SIZE);
  const maxWidth = Math.floor(stageSize.width * MAX_WIDTH_RATIO);
  const isCrowded =
    candidates.length * baseFontSize * 2.2 > stageSize.height * SINGLE_COLUMN_FILL_RATIO;

  const phrases: CloudPhrase[] = [];
  for (const [index, affirmation] of candidates.entries()) {
    const fontSize = baseFontSize * getSizeFactor(affirmation, getRandom());
    const phraseText = layOutPhraseText(affirmation.text, fontSize, maxWidth);
    const inset = candidates.length === 1 ? 0.5 : 0.45 * getRandom() ** 2;
    const sides = index % 2 === 0 ? [inset, 1 - inset] : [1 - inset, inset];
    const fractions = isCrowded ? [...sides, 0, 1, 0.5] : sides.slice(0, 1);
    const unplaced = { ...phraseText, id: affirmation.id, text: affirmation.text, x: 0, y: 0 };
    const phrase = placeHighest(unplaced, phrases, fractions, stageSize);
    if (index > 0 && phrase.y + phrase.height > stageSize.height * MAX_FILL_RATIO) break;
    phrases.push(phrase);
  }
  return spreadVertically(phrases, stageSize);
}
