import {
  MAX_AFFIRMATION_BYTES,
  MAX_AFFIRMATION_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
} from "@/constants/limits";
import { UNCATEGORIZED_LABEL } from "@/domain/collection/category";
import { splitGraphemes, truncateGraphemes } from "@/utils/graphemes";
import { exceedsUtf8Limit, getUtf8Size } from "@/utils/text";

export interface ImportRow {
  text: string;
  categoryName: string | null;
}

/**
 * Control characters other than tab and line feed, byte order marks and lone surrogates. The
 * group captures a surrogate pair, which is valid.
 */
const INVALID_CHARACTERS =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0-\x08\x0B-\x1F\x7F-\x9F\uFEFF\uD800-\uDFFF]/g;

/** Whitespace, and the zero-width and direction characters that chat apps put around text. */
export const BLANK_CHARACTERS = "\\s\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069";
const TRIMMED_TEXT = new RegExp(`[^${BLANK_CHARACTERS}](?:[^]*[^${BLANK_CHARACTERS}])?`);

/** Matches unless the text is only whitespace, invisible characters, separators or a rule. */
const CONTENT_PATTERN = new RegExp(`[^${BLANK_CHARACTERS}\\0-\\x1F\\u200C\\u200D,;"*_=–—-]`);

export function hasContent(text: string): boolean {
  return CONTENT_PATTERN.test(text);
}

/** Makes every line break "\n", and empties the lines of a Markdown code fence. */
export function normalizeLines(text: string): string {
  return text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n").replace(/^```\w* *$/gm, "");
}

export function sanitizeText(text: string): string {
  return TRIMMED_TEXT.exec(text.replace(INVALID_CHARACTERS, "$1"))?.[0] ?? "";
}

/** Matches each line that has content. Line breaks must be "\n". */
export function matchContentLines(text: string): Iterable<RegExpExecArray> {
  return text.matchAll(new RegExp(`^.*?${CONTENT_PATTERN.source}.*`, "gm"));
}

export function countContentLines(text: string): number {
  const pattern = new RegExp(`${CONTENT_PATTERN.source}.*`, "g");
  let lineCount = 0;
  while (pattern.test(text)) lineCount += 1;
  return lineCount;
}

/** Returns the whole graphemes of `text` within both `maxLength` and `MAX_AFFIRMATION_BYTES`. */
function truncateField(text: string, maxLength: number): string {
  const prefix = truncateGraphemes(text.slice(0, 2 * MAX_AFFIRMATION_BYTES), maxLength);
  if (!exceedsUtf8Limit(prefix, MAX_AFFIRMATION_BYTES)) return prefix.trimEnd();
  let truncatedText = "";
  let byteCount = 0;
  for (const grapheme of splitGraphemes(prefix)) {
    byteCount += getUtf8Size(grapheme);
    if (byteCount > MAX_AFFIRMATION_BYTES) break;
    truncatedText += grapheme;
  }
  return truncatedText.trimEnd();
}

export interface LimitedRows {
  rows: ImportRow[];
  truncatedLineCount: number;
  truncatedCategoryCount: number;
}

/** Truncates sanitized `rows` to the limits of an affirmation and of a category name. */
export function limitRows(rows: readonly ImportRow[]): LimitedRows {
  const result: LimitedRows = { rows: [], truncatedLineCount: 0, truncatedCategoryCount: 0 };
  for (const row of rows) {
    const fullName = (row.categoryName ?? "").replace(/\s+/g, " ");
    const text = truncateField(row.text, MAX_AFFIRMATION_LENGTH);
    const categoryName = truncateField(fullName, MAX_CATEGORY_NAME_LENGTH);
    if (text !== row.text) result.truncatedLineCount += 1;
    if (categoryName !== fullName) result.truncatedCategoryCount += 1;
    const hasCategory = categoryName !== "" && categoryName !== UNCATEGORIZED_LABEL;
    if (text !== "") result.rows.push({ text, categoryName: hasCategory ? categoryName : null });
  }
  return result;
}
