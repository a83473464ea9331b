import { MIN_CARD_TEXT_SIZE } from "@/constants/limits";
import { fitText } from "@/domain/typography/textLayout";
import type { Size } from "@/utils/geometry";

import type { CardAppearance } from "./cardStyle";

const LINE_HEIGHT_RATIO = 1.34;
const PADDING_RATIO = 0.075;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.45;

/** The height of the category strip above the text and of the caption strip below it. */
export const CARD_LABEL_HEIGHT = 52;

export interface CardLayout extends Size {
  horizontalPadding: number;
  fontSize: number;
  lineHeight: number;
  /** True when the text does not fit at the minimum size, so that it has to scroll. */
  isScrollable: boolean;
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
  const { fontSize, isOverflowing } = fitText(text, {
    fontFace: appearance.font,
    maxWidth: width - 2 * horizontalPadding,
    maxHeight: height - 2 * CARD_LABEL_HEIGHT,
    minFontSize: MIN_CARD_TEXT_SIZE,
    maxFontSize: appearance.textSize,
    lineHeightRatio: LINE_HEIGHT_RATIO,
  });
  return {
    width,
    height,
    horizontalPadding,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    isScrollable: isOverflowing,
  };
}
