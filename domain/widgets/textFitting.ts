import {
  type MeasuredWord,
  measureText,
  measureWords,
  splitWord,
  type TextMeasurer,
  type TextRange,
  wrapWords,
} from "@/domain/typography/textLayout";

import type { TextBlock } from "./renderSpec";
import type { TextArea } from "./textArea";
import type { PoolEntry } from "./widgetSnapshot";
import { ELLIPSIS, isRightToLeft, transformText } from "./widgetText";

/** A longer run without spaces is a phrase in a script such as Thai, and may break anywhere. */
const MAX_WORD_LENGTH = 24;

/** Half the height of a line's letters, and an upper bound for a space, in em. */
const LETTER_HALF_HEIGHT = 0.4;
const MAX_SPACE_WIDTH = 0.5;

const CIRCLE_WIDTH_RATIOS = [1, 0.85, 0.7];
const BALANCING_STEP_COUNT = 5;
const MAX_FREE_HEIGHT_RATIO = 0.4;

export type TextFit = Required<Omit<PoolEntry, "textIndex">>;

function createMeasurer({ fontFace, letterSpacing }: TextArea): TextMeasurer {
  return (text) => measureText(text, fontFace, letterSpacing);
}

function getMaxLineCount({ textBox, lineHeightRatio }: TextArea, fontSize: number): number {
  return Math.floor(textBox.height / (fontSize * lineHeightRatio));
}

/** Returns the width in em of each of `lineCount` lines. In a circle the outer ones are shorter. */
function getLineWidths(area: TextArea, fontSize: number, lineCount: number): number[] {
  const { textBox, textCircle, lineHeightRatio } = area;
  if (!textCircle) return Array<number>(lineCount).fill(textBox.width / fontSize);
  const radius = textCircle.width / 2;
  const centerOffset = textBox.y + textBox.height / 2 - (textCircle.y + radius);
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const lineOffset = (lineIndex - (lineCount - 1) / 2) * fontSize * lineHeightRatio;
    const distance = Math.abs(centerOffset + lineOffset) + fontSize * LETTER_HALF_HEIGHT;
    return (2 * Math.sqrt(Math.max(0, radius ** 2 - distance ** 2))) / fontSize;
  });
}

function wrapToWidths(
  words: MeasuredWord[],
  lineWidths: number[],
  widthRatio = 1,
): TextRange[] | null {
  const lines = wrapWords(words, (lineIndex) => (lineWidths[lineIndex] ?? 0) * widthRatio);
  return lines.every(({ width }, lineIndex) => width <= (lineWidths[lineIndex] ?? -1))
    ? lines
    : null;
}

/** Returns the lines of `words` at `fontSize`, or null if they do not fit. */
function wrapInArea(words: MeasuredWord[], area: TextArea, fontSize: number): TextRange[] | null {
  const maxLineCount = getMaxLineCount(area, fontSize);
  if (!area.textCircle) return wrapToWidths(words, getLineWidths(area, fontSize, maxLineCount));
  for (let lineCount = 1; lineCount <= maxLineCount; lineCount += 1) {
    const lineWidths = getLineWidths(area, fontSize, lineCount);
    // The widths hold only for exactly `lineCount` lines, so a shorter result is wrapped narrower.
    for (const widthRatio of CIRCLE_WIDTH_RATIOS) {
      const lines = wrapToWidths(words, lineWidths, widthRatio);
      if (!lines) break;
      if (lines.length === lineCount) return lines;
    }
  }
  return null;
}

/** Narrows `lines` as far as their count allows, which avoids a lone word on the last one. */
function balanceLines(
  words: MeasuredWord[],
  lines: TextRange[],
  lineWidths: number[],
): TextRange[] {
  let balancedLines = lines;
  let [lowRatio, highRatio] = [0.4, 1];
  for (let step = 0; step < BALANCING_STEP_COUNT && lines.length > 1; step += 1) {
    const widthRatio = (lowRatio + highRatio) / 2;
    const candidate = wrapToWidths(words, lineWidths, widthRatio);
    if (candidate?.length === lines.length) balancedLines = candidate;
    if (candidate) highRatio = widthRatio;
    else lowRatio = widthRatio;
  }
  return balancedLines;
}

/** Splits overlong words, and those wider than `maxWordWidth` em, into graphemes. */
function segmentText(text: string, area: TextArea, maxWordWidth = Infinity): MeasuredWord[] {
  const measure = createMeasurer(area);
  return measureWords(text, measure).flatMap((word) =>
    word.end - word.start > MAX_WORD_LENGTH || word.width > maxWordWidth
      ? splitWord(word, measure)
      : word,
  );
}

function createFit(
  displayText: string,
  words: MeasuredWord[],
  area: TextArea,
  fontSize: number,
): TextFit | null {
  const lines = wrapInArea(words, area, fontSize);
  if (!lines) return null;
  const balancedLines = balanceLines(words, lines, getLineWidths(area, fontSize, lines.length));
  const isMirrored = area.alignment === "left" && isRightToLeft(displayText);
  return {
    displayText,
    lineRanges: balancedLines.map(({ start, end }) => [start, end]),
    fontSize,
    alignment: isMirrored ? "right" : area.alignment,
  };
}

/** Keeps the most words that fit at the fallback size, and breaks a word only if none fits whole. */
function truncateToFit(displayText: string, area: TextArea): TextFit {
  const { fallbackFontSize: fontSize, alignment } = area;
  const closingText = area.textTransform === "quoted" ? `${ELLIPSIS}”` : ELLIPSIS;
  for (const maxWordWidth of [Infinity, 0]) {
    const words = segmentText(displayText, area, maxWordWidth);
    let fit = createFit(displayText, words, area, fontSize);
    if (fit) return fit;
    let [lowCount, highCount] = [1, words.length - 1];
    while (lowCount <= highCount) {
      const wordCount = Math.ceil((lowCount + highCount) / 2);
      const keptText = displayText
        .slice(0, words[wordCount - 1]?.end)
        .replace(/[\s,.;:，。、،–—-]+$/, "");
      const truncatedText = keptText + closingText;
      const candidate = createFit(
        truncatedText,
        segmentText(truncatedText, area, maxWordWidth),
        area,
        fontSize,
      );
      if (candidate) [fit, lowCount] = [candidate, wordCount + 1];
      else highCount = wordCount - 1;
    }
    if (fit) return fit;
  }
  return { displayText: ELLIPSIS, lineRanges: [[0, ELLIPSIS.length]], fontSize, alignment };
}

/** Returns whether the normalized `text` fits `area` in full. */
export function canFitText(text: string, area: TextArea): boolean {
  const displayText = transformText(text, area);
  const { textBox, minFontSize } = area;
  const capacity =
    getMaxLineCount(area, minFontSize) * (textBox.width / minFontSize + MAX_SPACE_WIDTH);
  // One pass over the characters rejects most texts for a Lock Screen slot without wrapping them.
  if (!displayText.includes("\n") && createMeasurer(area)(displayText) > capacity) return false;
  return wrapInArea(segmentText(displayText, area), area, minFontSize) !== null;
}

/** A large automatic size must leave part of the height free. The smallest may use all of it. */
function isCrowded({ lineRanges, fontSize }: TextFit, area: TextArea): boolean {
  const { minFontSize, maxFontSize, lineHeightRatio, textBox } = area;
  if (fontSize <= minFontSize || lineRanges.length === 1) return false;
  const freeRatio =
    (MAX_FREE_HEIGHT_RATIO * (fontSize - minFontSize)) / (maxFontSize - minFontSize);
  return lineRanges.length * fontSize * lineHeightRatio > textBox.height * (1 - freeRatio);
}

/** Wraps the normalized `text` at the largest size that fits, and ellipsizes it if none does. */
export function fitWidgetText(text: string, area: TextArea): TextFit {
  const displayText = transformText(text, area);
  const words = segmentText(displayText, area);
  for (let fontSize = area.maxFontSize; fontSize >= area.fallbackFontSize; fontSize -= 1) {
    const fit = createFit(displayText, words, area, fontSize);
    if (fit && !isCrowded(fit, area)) return fit;
  }
  return truncateToFit(displayText, area);
}

export function toTextBlock({ displayText, lineRanges, fontSize, alignment }: TextFit): TextBlock {
  return {
    lines: lineRanges.map(([start, end]) => displayText.slice(start, end)),
    fontSize,
    alignment,
  };
}
