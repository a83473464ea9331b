import { MIN_CLOUD_FONT_SIZE } from "@/constants/cloudLimits";
import { fitText, measureText } from "@/domain/typography/textLayout";
import type { Size } from "@/utils/geometry";

export const CLOUD_FONT_FACE = "serifA";

const LINE_HEIGHT_RATIO = 1.3;
const MAX_LINE_COUNT = 3;
/** In em, which is about 24 Latin characters. */
const SHORT_TEXT_WIDTH = 12;
const HORIZONTAL_PADDING = 11;
const VERTICAL_PADDING = 6;
/** With `PHRASE_HIT_SLOP` around it, this is the height of a touch target. */
const MIN_HEIGHT = 38;
/** Allows for the space that breaking between words leaves at the end of a line. */
const WRAP_TOLERANCE = 1.18;
/** The widths that balancing tries, as multiples of the mean line width. */
const BALANCE_TOLERANCES = [WRAP_TOLERANCE, 1.35];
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
  const lines = wrapLines(text, fontSize, maxWidth);
  if (lines.length <= MAX_LINE_COUNT) {
    const hasWholeWords = lines.join(" ") === text;
    for (const tolerance of BALANCE_TOLERANCES) {
      const balancedWidth = Math.min(maxWidth, (textWidth / lines.length) * tolerance);
      const balancedLines = wrapLines(text, fontSize, balancedWidth);
      const breaksWord = hasWholeWords && balancedLines.join(" ") !== text;
      if (balancedLines.length === lines.length && !breaksWord) return balancedLines;
    }
    return lines;
  }
  const ellipsisWidth = measureText(ELLIPSIS, CLOUD_FONT_FACE) * fontSize;
  const [lastLine] = wrapLines(lines[MAX_LINE_COUNT - 1] ?? "", fontSize, maxWidth - ellipsisWidth);
  return [...lines.slice(0, MAX_LINE_COUNT - 1), `${lastLine}${ELLIPSIS}`];
}

interface PhraseTextOptions {
  /** Before `fontScale` applies. */
  preferredFontSize: number;
  fontScale: number;
  maxWidth: number;
}

export function isShortText(text: string): boolean {
  return measureText(text, CLOUD_FONT_FACE) <= SHORT_TEXT_WIDTH;
}

/**
 * Shrinks a short text toward one line and any other toward three. At the minimum font size it
 * wraps further, and is then shortened.
 */
export function layOutPhraseText(
  affirmationText: string,
  { preferredFontSize, fontScale, maxWidth }: PhraseTextOptions,
): PhraseText {
  const text = affirmationText.replace(/\s+/g, " ");
  const maxTextWidth = maxWidth - 2 * HORIZONTAL_PADDING;
  const usableLineCount = isShortText(text) ? 1 : MAX_LINE_COUNT / WRAP_TOLERANCE;
  const fittingFontSize = Math.floor(
    (usableLineCount * maxTextWidth) / measureText(text, CLOUD_FONT_FACE),
  );
  const minFontSize = MIN_CLOUD_FONT_SIZE * Math.max(1, fontScale);
  const fontSize = Math.round(
    Math.max(minFontSize, Math.min(preferredFontSize * fontScale, fittingFontSize)),
  );
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const lines = breakLines(text, fontSize, maxTextWidth);
  const textWidth = Math.max(...lines.map((line) => measureText(line, CLOUD_FONT_FACE))) * fontSize;
  return {
    lines,
    fontSize,
    lineHeight,
    width: Math.ceil(Math.min(textWidth, maxTextWidth)) + 2 * HORIZONTAL_PADDING,
    height: Math.max(MIN_HEIGHT, lines.length * lineHeight + 2 * VERTICAL_PADDING),
  };
}
