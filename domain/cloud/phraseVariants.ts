import { MIN_CLOUD_FONT_SIZE } from "@/constants/cloudLimits";
import type { Affirmation } from "@/domain/collection/affirmation";

import { isShortText, layOutPhraseText, type PhraseText } from "./phraseText";

/** Fractions of the stage's width. */
const FULL_WIDTH_RATIO = 0.84;
const COLUMN_WIDTH_RATIO = 0.52;
const FILLER_WIDTH_RATIOS = [0.45, 0.38];

/** In a packed cloud, a short text is large unless one of this many phrases before it is. */
const ACCENT_INTERVAL = 6;
const FAVORITE_ACCENT_INTERVAL = 2;
const ACCENT_FONT_SIZES = { min: 24, max: 30 };
const SHORT_FONT_SIZES = { min: 16, max: 20 };
const LONG_FONT_SIZES = { min: 15, max: 17 };

export type PhraseSource = Pick<Affirmation, "id" | "text" | "isFavorite">;

export interface VariantOptions {
  stageWidth: number;
  fontScale: number;
  /** From 0 to 1. Chooses a size within the phrase's range. */
  sizeFraction: number;
}

function createVariant(
  text: string,
  preferredFontSize: number,
  widthRatio: number,
  { stageWidth, fontScale }: VariantOptions,
): PhraseText {
  const maxWidth = Math.floor(stageWidth * widthRatio);
  return layOutPhraseText(text, { preferredFontSize, fontScale, maxWidth });
}

/** For a row of its own. Short texts are larger than long ones, and favorites than the rest. */
export function getLooseVariant(
  { text, isFavorite }: PhraseSource,
  baseFontSize: number,
  options: VariantOptions,
): PhraseText {
  const lengthFactor = isShortText(text) ? 1 + 0.3 * options.sizeFraction : 0.9;
  const fontSize = baseFontSize * lengthFactor * (isFavorite ? 1.15 : 1);
  return createVariant(text, fontSize, FULL_WIDTH_RATIO, options);
}

/** Returns the preferred variant, then narrower ones that may fit beside a placed phrase. */
export function listPackedVariants(
  { text, isFavorite }: PhraseSource,
  placedPhrases: readonly PhraseText[],
  options: VariantOptions,
): PhraseText[] {
  const isShort = isShortText(text);
  const hasRecentAccent = placedPhrases
    .slice(isFavorite ? -FAVORITE_ACCENT_INTERVAL : -ACCENT_INTERVAL)
    .some(({ fontSize }) => fontSize > SHORT_FONT_SIZES.max * options.fontScale);
  const isAccent = isShort && !hasRecentAccent;
  const regularSizes = isShort ? SHORT_FONT_SIZES : LONG_FONT_SIZES;
  const { min, max } = isAccent ? ACCENT_FONT_SIZES : regularSizes;
  const fontSize = min + (max - min) * options.sizeFraction;
  if (isAccent) return [createVariant(text, fontSize, FULL_WIDTH_RATIO, options)];

  const narrowVariants = [
    createVariant(text, fontSize, COLUMN_WIDTH_RATIO, options),
    ...FILLER_WIDTH_RATIOS.map((ratio) => createVariant(text, MIN_CLOUD_FONT_SIZE, ratio, options)),
  ].filter(({ lines }) => lines.join(" ") === text);
  if (narrowVariants.length > 0) return narrowVariants;
  return [createVariant(text, fontSize, FULL_WIDTH_RATIO, options)];
}
