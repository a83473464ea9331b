import { MIN_CLOUD_FONT_SIZE } from "@/constants/cloudLimits";
import { fitText, measureText } from "@/domain/typography/textLayout";
import type { Size } from "@/utils/geometry";

export const CLOUD_FONT_FACE = "serifA";

const LINE_HEIGHT_RATIO = 1.3;
const MAX_LINE_COUNT = 3;
const HORIZONTAL_PADDING = 12;
const VERTICAL_PADDING = 6;
/** With `PHRASE_HIT_SLOP` around it, this is the height of a touch target. */
const MIN_HEIGHT = 38;
/** Allows for the space that breaking between words leaves at the end of a line. */
const WRAP_TOLERANCE = 1.25;
const ELLIPSIS = "…";

/** The size includes the padding of the highlight pill. */
export interface PhraseText extends Size {
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

function wrapLines(text: string, fontSize: number, maxWidth: number): string[] {
  return fitText(text, {
    fontFace: CLOUD_FONT_FACE,
    maxWidth,
    maxHeight: Infinity,
    minFontSize: fontSize,
    maxFontSize: fontSize,
    lineHeightRatio: LINE_HEIGHT_RATIO,
  }).lines;
}

/** Wraps `text` into lines of similar width, and ends it with an ellipsis after the third. */
function breakLines(text: string, fontSize: number, maxWidth: number): string[] {
  const textWidth = measureText(text, CLOUD_FONT_FACE) * fontSize;
  if (textWidth <= maxWidth) return [text];
  const balancedWidth = (textWidth / Math.ceil(textWidth / maxWidth)) * WRAP_TOLERANCE;
  const lines = wrapLines(text, fontSize, Math.min(balancedWidth, maxWidth));
  if (lines.length <= MAX_LINE_COUNT) return lines;
  const ellipsisWidth = measureText(ELLIPSIS, CLOUD_FONT_FACE) * fontSize;
  const remainder = lines.slice(MAX_LINE_COUNT - 1).join(" ");
  const [lastLine] = wrapLines(remainder, fontSize, maxWidth - ellipsisWidth);
  const isShortened = lastLine !== remainder;
  return [...lines.slice(0, MAX_LINE_COUNT - 1), `${lastLine}${isShortened ? ELLIPSIS : ""}`];
}

/** Sets `text` at `preferredFontSize`, but never under the minimum, in a box of `maxWidth`. */
export function layOutPhraseText(
  text: string,
  preferredFontSize: number,
  maxWidth: number,
): PhraseText {
  const fontSize = Math.max(MIN_CLOUD_FONT_SIZE, Math.round(preferredFontSize));
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const maxTextWidth = maxWidth - 2 * HORIZONTAL_PADDING;
  const lines = breakLines(text.replace(/\s+/g, " "), fontSize, maxTextWidth);
  const textWidth = Math.max(...lines.map((line) => measureText(line, CLOUD_FONT_FACE))) * fontSize;
  return {
    lines,
    fontSize,
    lineHeight,
    width: Math.ceil(Math.min(textWidth, maxTextWidth)) + 2 * HORIZONTAL_PADDING,
    height: Math.max(MIN_HEIGHT, lines.length * lineHeight + 2 * VERTICAL_PADDING),
  };
}
