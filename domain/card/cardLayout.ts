import { MIN_CARD_TEXT_SIZE } from "@/constants/limits";
import { type FittedText, fitText, type TextBox } from "@/domain/typography/textLayout";
import type { Size } from "@/utils/geometry";

import type { CardAppearance } from "./cardStyle";

const LINE_HEIGHT_RATIO = 1.34;
const PADDING_RATIO = 0.075;
const BALANCING_RATIOS = [0.7, 0.76, 0.82, 0.88, 0.94];
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.45;

/** The height of the category strip above the text and of the caption strip below it. */
export const CARD_LABEL_HEIGHT = 52;

export interface CardLayout extends Size {
  horizontalPadding: number;
  fontSize: number;
  lineHeight: number;
  /** At most the width inside the padding. */
  textWidth: number;
}

/** Returns a narrower width with the same font size and line count, so no word is left alone. */
function getBalancedWidth(text: string, box: TextBox, { fontSize, lines }: FittedText): number {
  const balancedWidth = BALANCING_RATIOS.map((ratio) => box.maxWidth * ratio).find((maxWidth) => {
    const fit = fitText(text, {
      ...box,
      maxWidth,
      minFontSize: fontSize - 1,
      maxFontSize: fontSize,
    });
    return fit.fontSize === fontSize && fit.lines.length === lines.length;
  });
  return balancedWidth ?? box.maxWidth;
}

/** Sizes the card within `stageSize`, and shrinks the text until it fits the card. */
export function getCardLayout(
  text: string,
  appearance: CardAppearance,
  stageSize: Size,
): CardLayout {
  const fullHeight = Math.min(stageSize.height, stageSize.width * MAX_HEIGHT_TO_WIDTH_RATIO);
  const width = Math.round(stageSize.width * appearance.cardScale);
  const height = Math.round(fullHeight * appearance.cardScale);
  const horizontalPadding = Math.round(width * PADDING_RATIO);
  const box = {
    fontFace: appearance.font,
    maxWidth: width - 2 * horizontalPadding,
    maxHeight: height - 2 * CARD_LABEL_HEIGHT,
    minFontSize: MIN_CARD_TEXT_SIZE,
    maxFontSize: appearance.textSize,
    lineHeightRatio: LINE_HEIGHT_RATIO,
  };
  const fittedText = fitText(text, box);
  const { fontSize, lines } = fittedText;
  return {
    width,
    height,
    horizontalPadding,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    textWidth: lines.length > 1 ? getBalancedWidth(text, box, fittedText) : box.maxWidth,
  };
}
