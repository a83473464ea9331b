import { hasContent, type ImportRow, sanitizeText } from "./importRows";

const LIST_MARKERS = [
  /[•◦▪▫‣⁃●○■□·∙・\uF0B7☐☑☒✓✔✅]\uFE0F?/,
  /[*+>](?=\s|$)/,
  // A dash before a digit is a minus sign.
  /[-–—](?!\d)/,
  /\[[ xX]?\]/,
  /\(?\d{1,3}\)/,
  /\d{1,3}\.(?![\d.])/,
  // A word processor's second-level bullet.
  /o(?=\t)/,
  // A spreadsheet's row number.
  /\d{1,3}(?=\t)/,
];
const LIST_PREFIX_PATTERN = new RegExp(
  `^(?:(?:${LIST_MARKERS.map((marker) => marker.source).join("|")})\\s*){1,3}`,
);

const QUOTE_PAIRS = ['""', "“”", "''", "‘’", "«»", "»«", "„“", "„”", "””", "「」", "『』"];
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

/** Reads "text" or "text, tab, category". Returns null for a line that is only list markers. */
export function parseLine(line: string): ImportRow | null {
  const content = sanitizeText(line).replace(LIST_PREFIX_PATTERN, "");
  const [text = "", categoryName = ""] = content
    .split("\t", 2)
    .map((cell) => removeEnclosingQuotes(cell.trim()));
  return hasContent(text) ? { text, categoryName } : null;
}
