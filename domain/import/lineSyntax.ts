import { BLANK_CHARACTERS, hasContent, type ImportRow, sanitizeText } from "./importRows";

/** ASCII, full-width, Arabic, Persian and Devanagari digits. */
const DIGITS = "0-9０-９\\u0660-\\u0669\\u06F0-\\u06F9\\u0966-\\u096F";

const LIST_MARKERS = [
  // Bullets, geometric shapes, arrows, and the private-use bullets of Word's symbol fonts.
  /[•‣⁃·∙・∗‧★❖⬛⬜■-◿→⇒➔➜-➾\uF000-\uF0FF]\uFE0F?/,
  /[☐☑☒✓✔✅❏-❒]\uFE0F?|\[[ xX]?\]/,
  /[*+>](?=\s|$)/,
  // A dash before a digit is a minus sign.
  /[-‐‑‒–—―−](?!\d)/,
  new RegExp(`\\(?[${DIGITS}]{1,3}[)）]`),
  new RegExp(`[${DIGITS}]{1,3}[.．、](?![${DIGITS}.])`),
  /[①-⑳]|\d\uFE0F?\u20E3/,
  /(?:\(?[a-zA-Z]\)|[a-z]\.)(?=\s)/,
  // A word processor puts a tab after any bullet or outline number, and a sheet after a row number.
  /(?:[ovØü§¨\u2020-\u2BFF]|\d{1,3}(?:\.\d{1,3})*\.?|(?:[A-Z]|[ivx]+|[IVX]+)[.)])(?=\t)/,
];
const LIST_PREFIX_PATTERN = new RegExp(
  `^(?:(?:${LIST_MARKERS.map((marker) => marker.source).join("|")})[${BLANK_CHARACTERS}]*){1,3}`,
);

/** A first cell as a spreadsheet copies it when it holds a line break or a quotation mark. */
const QUOTED_CELL = /^"((?:[^"\t]|""){1,2000})"(?=\t)/gm;

const QUOTE_PAIRS = `"" “” “" "” ”” „“ „” '' ‘’ ‚‘ «» »« ‹› 「」 『』`.split(" ");
const APOSTROPHE_PATTERN = /(\p{L})['’](?=\p{L})/gu;

/** Matches a Markdown heading or a comment. */
export function isHeadingLine(line: string): boolean {
  return /^\s*#{1,6} /.test(line);
}

/** Removes a pair of quotes only if the first one stays open to the end, unlike `"A" and "B"`. */
export function removeEnclosingQuotes(text: string): string {
  const pair = QUOTE_PAIRS.find((quotes) => quotes === `${text[0]}${text.at(-1)}`);
  if (!pair || text.length < 2) return text;
  const innerText = text.slice(1, -1);
  const [firstPart = "", ...otherParts] = innerText
    .replace(APOSTROPHE_PATTERN, "$1")
    .split(pair.charAt(1), 2);
  const hasNestedOpening = firstPart.includes(pair.charAt(0)) || firstPart.endsWith(" ");
  return otherParts.length === 0 || hasNestedOpening ? innerText.trim() : text;
}

/** Puts each quoted cell of pasted spreadsheet rows on one line, without its escapes. */
export function unquotePastedCells(text: string): string {
  return text.replace(QUOTED_CELL, (_match, cell: string) =>
    cell.replaceAll('""', '"').replace(/\n+/g, " "),
  );
}

/** Reads "text" or "text, tab, category". Returns null for a line that is only list markers. */
export function parseLine(line: string): ImportRow | null {
  const content = sanitizeText(line).replace(LIST_PREFIX_PATTERN, "");
  const [text = "", categoryName = ""] = content
    .split("\t", 2)
    .map((cell) => removeEnclosingQuotes(sanitizeText(cell)));
  return hasContent(text) ? { text, categoryName } : null;
}
