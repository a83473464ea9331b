import fontMetrics from "@/assets/data/fontMetrics.json";
import type { FontFace } from "@/constants/fonts";
import { splitGraphemes } from "@/utils/graphemes";

const UNITS_PER_EM = 1000;

/** The metrics end in the General Punctuation block. */
const WIDTH_TABLE_LENGTH = 0x2070;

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

const widthTables = new Map<FontFace, Uint16Array>();

/** Returns the advance widths of `fontFace` by UTF-16 code unit, with 0 for a missing character. */
function getWidthTable(fontFace: FontFace): Uint16Array {
  const cachedTable = widthTables.get(fontFace);
  if (cachedTable) return cachedTable;
  const widthTable = new Uint16Array(WIDTH_TABLE_LENGTH);
  for (const [character, width] of Object.entries(fontMetrics[fontFace])) {
    widthTable[character.charCodeAt(0)] = width;
  }
  widthTables.set(fontFace, widthTable);
  return widthTable;
}

function measureGraphemes(text: string, widthTable: Uint16Array, letterSpacing: number): number {
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    const advanceWidth = grapheme.length === 1 && widthTable[grapheme.charCodeAt(0)];
    width += advanceWidth ? advanceWidth / UNITS_PER_EM : measureFallbackGrapheme(grapheme);
    width += letterSpacing;
  }
  return width;
}

/** Returns the width of `text` on one line. The result and `letterSpacing` are in em. */
export function measureText(text: string, fontFace: FontFace, letterSpacing = 0): number {
  const widthTable = getWidthTable(fontFace);
  let unitCount = 0;
  // No character in the table combines with another, so a text of only those needs no segmenting.
  for (let index = 0; index < text.length; index += 1) {
    const advanceWidth = widthTable[text.charCodeAt(index)];
    if (!advanceWidth) return measureGraphemes(text, widthTable, letterSpacing) * WIDTH_TOLERANCE;
    unitCount += advanceWidth;
  }
  return (unitCount / UNITS_PER_EM + text.length * letterSpacing) * WIDTH_TOLERANCE;
}

/** Returns the width of a string in em. */
export type TextMeasurer = (text: string) => number;

/** A range of UTF-16 offsets without trailing spaces, and its width in em. */
export interface TextRange {
  start: number;
  end: number;
  width: number;
}

export interface MeasuredWord extends TextRange {
  /** The word with its trailing spaces, or "\n" for a line break. */
  text: string;
  /** `width` plus the trailing spaces. */
  advance: number;
}

function measureWord(text: string, start: number, measure: TextMeasurer): MeasuredWord {
  const word = text.trimEnd();
  const width = measure(word);
  const advance = width + measure(text.slice(word.length));
  return { text, start, end: start + word.length, width, advance };
}

export function measureWords(text: string, measure: TextMeasurer): MeasuredWord[] {
  let offset = 0;
  return (text.match(WORD_PATTERN) ?? []).map((word) => {
    const start = text.indexOf(word, offset);
    offset = start + word.length;
    return measureWord(word, start, measure);
  });
}

/** Splits `word` into graphemes, between which a line may then break. */
export function splitWord(word: MeasuredWord, measure: TextMeasurer): MeasuredWord[] {
  const graphemes = [...splitGraphemes(word.text.trimEnd())];
  let offset = 0;
  return graphemes.map((grapheme, index) => {
    const isLast = index === graphemes.length - 1;
    const segment = isLast ? word.text.slice(offset) : grapheme;
    const start = word.start + offset;
    offset += grapheme.length;
    return measureWord(segment, start, measure);
  });
}

/** Fills each line up to `getMaxWidth(lineIndex)` em. A wider word overflows a line of its own. */
export function wrapWords(
  words: readonly MeasuredWord[],
  getMaxWidth: (lineIndex: number) => number,
): TextRange[] {
  const lines: TextRange[] = [];
  let line: TextRange | null = null;
  let advance = 0;
  for (const word of words) {
    if (word.text === "\n") {
      lines.push(line ?? { start: word.start, end: word.start, width: 0 });
      line = null;
    } else if (line && advance + word.width <= getMaxWidth(lines.length)) {
      line.end = word.end;
      line.width = advance + word.width;
      advance += word.advance;
    } else {
      if (line) lines.push(line);
      line = { start: word.start, end: word.end, width: word.width };
      advance = word.advance;
    }
  }
  return [...lines, line ?? { start: 0, end: 0, width: 0 }];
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
  const measure: TextMeasurer = (segment) => measureText(segment, box.fontFace);
  const words = measureWords(text, measure);
  const widestWordWidth = Math.max(0, ...words.map((word) => word.width));
  const unbrokenFontSize = Math.min(box.maxFontSize, Math.floor(box.maxWidth / widestWordWidth));
  let fontSize = Math.max(box.minFontSize, unbrokenFontSize);
  for (;;) {
    const maxWidth = box.maxWidth / fontSize;
    const segments = words.flatMap((word) =>
      word.width <= maxWidth ? word : splitWord(word, measure),
    );
    const lines = wrapWords(segments, () => maxWidth).map(({ start, end }) =>
      text.slice(start, end),
    );
    const isOverflowing = lines.length * fontSize * box.lineHeightRatio > box.maxHeight;
    if (!isOverflowing || fontSize === box.minFontSize) return { fontSize, lines, isOverflowing };
    fontSize = Math.max(box.minFontSize, fontSize - 1);
  }
}
