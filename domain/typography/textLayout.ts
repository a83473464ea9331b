import fontMetrics from "@/assets/data/fontMetrics.json";
import type { FontFace } from "@/constants/fonts";
import { splitGraphemes } from "@/utils/graphemes";

const UNITS_PER_EM = 1000;

/** Widths, in em, of characters that the system draws from a fallback font. They err wide. */
const FALLBACK_WIDTH = 0.75;
const IDEOGRAPH_WIDTH = 1.02;
const EMOJI_WIDTH = 1.4;

/** Covers positive kerning and pixel rounding, which the tables do not hold. */
const WIDTH_TOLERANCE = 1.02;

const IDEOGRAPH_RANGES = "\\u2E80-\\u9FFF\\uF900-\\uFAFF\\uFF00-\\uFFEF";
const WORD_PATTERN = new RegExp(
  `\\n|[${IDEOGRAPH_RANGES}][\\u3001\\u3002\\u3099\\u309A\\uFF01\\uFF0C\\uFF1F]*[^\\S\\n]*|[^\\s${IDEOGRAPH_RANGES}]+[^\\S\\n]*`,
  "g",
);
const WIDE_PATTERN = new RegExp(`[${IDEOGRAPH_RANGES}\\u1100-\\u11FF\\uAC00-\\uD7AF]`);
const EMOJI_PATTERN = /[\p{Extended_Pictographic}\p{Regional_Indicator}\u20E3]/u;

function measureFallbackGrapheme(grapheme: string): number {
  if (EMOJI_PATTERN.test(grapheme)) return EMOJI_WIDTH;
  if (WIDE_PATTERN.test(grapheme)) return IDEOGRAPH_WIDTH;
  return FALLBACK_WIDTH * Math.min(grapheme.length, 2);
}

/** Returns the width of `text` on one line, in em. */
export function measureText(text: string, fontFace: FontFace): number {
  const advanceWidths: Record<string, number | undefined> = fontMetrics[fontFace];
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    const advanceWidth = advanceWidths[grapheme];
    width += advanceWidth ? advanceWidth / UNITS_PER_EM : measureFallbackGrapheme(grapheme);
  }
  return width * WIDTH_TOLERANCE;
}

interface MeasuredWord {
  /** The word with its trailing spaces, or "\n" for a line break. */
  text: string;
  width: number;
  /** `width` plus the trailing spaces. */
  advance: number;
}

function measureWord(text: string, fontFace: FontFace): MeasuredWord {
  const word = text.trimEnd();
  const width = measureText(word, fontFace);
  return { text, width, advance: width + measureText(text.slice(word.length), fontFace) };
}

function measureWords(text: string, fontFace: FontFace): MeasuredWord[] {
  return (text.match(WORD_PATTERN) ?? []).map((word) => measureWord(word, fontFace));
}

/** Breaks `words` into lines of at most `maxWidth` em. A wider word breaks between graphemes. */
function wrapWords(words: readonly MeasuredWord[], fontFace: FontFace, maxWidth: number): string[] {
  const segments = words.flatMap((word) =>
    word.width <= maxWidth
      ? word
      : [...splitGraphemes(word.text)].map((grapheme) => measureWord(grapheme, fontFace)),
  );
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const segment of segments) {
    const isLineBreak = segment.text === "\n";
    if (isLineBreak || (line !== "" && lineWidth + segment.width > maxWidth)) {
      lines.push(line.trimEnd());
      line = "";
      lineWidth = 0;
    }
    if (!isLineBreak) {
      line += segment.text;
      lineWidth += segment.advance;
    }
  }
  return [...lines, line.trimEnd()];
}

export interface TextBox {
  fontFace: FontFace;
  maxWidth: number;
  maxHeight: number;
  minFontSize: number;
  maxFontSize: number;
  lineHeightRatio: number;
}

export interface FittedText {
  fontSize: number;
  lines: string[];
  /** True when the lines are taller than `maxHeight` at `minFontSize`. */
  isOverflowing: boolean;
}

/** Finds the largest font size, in 1 pt steps, at which `text` fits `box` with no word broken. */
export function fitText(text: string, box: TextBox): FittedText {
  const words = measureWords(text, box.fontFace);
  const widestWordWidth = Math.max(0, ...words.map((word) => word.width));
  const unbrokenFontSize = Math.min(box.maxFontSize, Math.floor(box.maxWidth / widestWordWidth));
  let fontSize = Math.max(box.minFontSize, unbrokenFontSize);
  for (;;) {
    const lines = wrapWords(words, box.fontFace, box.maxWidth / fontSize);
    const isOverflowing = lines.length * fontSize * box.lineHeightRatio > box.maxHeight;
    if (!isOverflowing || fontSize === box.minFontSize) return { fontSize, lines, isOverflowing };
    fontSize = Math.max(box.minFontSize, fontSize - 1);
  }
}
