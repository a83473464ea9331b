import { splitGraphemes } from "@/utils/graphemes";

import { CHARACTER_FOLDS } from "./characterFolds";

const NON_ASCII = /[^\0-\x7F]/;
/** Includes the preceding ASCII character, which can be the base of a combining mark. */
const NON_ASCII_RUN = /[\0-\x7F]?[^\0-\x7F]+/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

const FLAG = /^[\u{1F1E6}-\u{1F1FF}]/u;
const PICTOGRAPH = /^\p{Extended_Pictographic}/u;
const VARIATION_SELECTORS = /[\uFE00-\uFE0F]/g;
/** Soft hyphen, Arabic tatweel, zero-width characters, direction marks and variation selectors. */
const FORMAT_CHARACTERS = /[\u0640\p{Default_Ignorable_Code_Point}]/gu;
/** Only after a letter: on a symbol, as in ≠, the same marks change the meaning. */
const LETTER_ACCENTS =
  /(\p{L})[\u0300-\u036F\u0483-\u0489\u1AB0-\u1AFF\u1DC0-\u1DFF\uFE20-\uFE2F]+/gu;
/** The nonspacing marks of the Hebrew and Arabic blocks. */
const VOWEL_POINTS = /(?=\p{Mn})[\u0591-\u06FF\u0898-\u08FF\uFB1E]/gu;
/** Arabic vowel points in their spacing forms, which decompose to a space and the point. */
const SPACING_VOWEL_POINTS = /[\uFC5E-\uFC63\uFE70-\uFE7F]/g;
/** Thai and Lao AM, whose compatibility decompositions end in the different vowel AA. */
const AM_VOWEL = /[\u0E33\u0EB3]/;

/** Precedes each flag in a key, so that the halves of two adjacent flags do not match a third. */
const FLAG_PREFIX = "\u2060";

const keysByGrapheme = new Map<string, string>();

function replaceVariants(text: string): string {
  return Array.from(text, (character) => CHARACTER_FOLDS.get(character) ?? character).join("");
}

function computeGraphemeKey(grapheme: string): string {
  const decomposed = grapheme.normalize("NFD");
  if (FLAG.test(decomposed)) return FLAG_PREFIX + decomposed.replace(VARIATION_SELECTORS, "");
  if (PICTOGRAPH.test(decomposed)) return decomposed.replace(VARIATION_SELECTORS, "").toLowerCase();
  // Variants are replaced before NFKD too, which would turn ´ into a space and an accent.
  const baseText = replaceVariants(decomposed)
    .replace(SPACING_VOWEL_POINTS, "")
    .normalize(AM_VOWEL.test(grapheme) ? "NFD" : "NFKD")
    .replace(FORMAT_CHARACTERS, "")
    .replace(VOWEL_POINTS, "")
    .replace(LETTER_ACCENTS, "$1")
    .toUpperCase()
    .toLowerCase();
  // Recomposition keeps か from matching が, and 하 from matching 한.
  return replaceVariants(baseText)
    .normalize("NFC")
    .replace(/[\s\x85]/g, " ");
}

/** Returns the part of a search key that `grapheme` produces, before spaces are collapsed. */
export function getGraphemeKey(grapheme: string): string {
  let key = keysByGrapheme.get(grapheme);
  if (key === undefined) {
    key = computeGraphemeKey(grapheme);
    keysByGrapheme.set(grapheme, key);
  }
  return key;
}

function foldGraphemes(text: string): string {
  let key = "";
  for (const grapheme of splitGraphemes(text)) key += getGraphemeKey(grapheme);
  return key;
}

/** Returns `text` without the differences that search ignores. ASCII needs no segmentation. */
export function getSearchKey(text: string): string {
  const foldedText = NON_ASCII.test(text) ? text.replace(NON_ASCII_RUN, foldGraphemes) : text;
  return foldedText.toLowerCase().replaceAll("`", "'").replace(IRREGULAR_WHITESPACE, " ");
}

/** Returns the substring to find in search keys. It is empty for a query that filters nothing. */
export function getQueryKey(query: string): string {
  return getSearchKey(query).trim();
}
