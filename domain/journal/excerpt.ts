import { getMatchRanges } from "@/domain/search/matchRanges";
import { splitGraphemes, truncateGraphemes } from "@/utils/graphemes";

/** More than a row shows, so that the row adds the closing ellipsis. */
const MIN_TRAILING_LENGTH = 160;
const MAX_TRAILING_LENGTH = 200;

/** The text before a match must be short enough to keep the match in view at large text sizes. */
const CONTEXT_CODE_UNITS = 28;
const UNSPACED_CONTEXT_LENGTH = 8;

/** Returns the end of `text` from the start of a word or, with no space, its last characters. */
function getLeadingContext(text: string): string {
  if (text.length <= CONTEXT_CODE_UNITS) return text;
  const ending = text.slice(-CONTEXT_CODE_UNITS);
  const spaceIndex = ending.search(/\s/);
  if (spaceIndex >= 0) return `…${ending.slice(spaceIndex).trimStart()}`;
  const context = [...splitGraphemes(text)].slice(-UNSPACED_CONTEXT_LENGTH).join("");
  return context === text ? text : `…${context}`;
}

/** Returns the start of `text` up to the end of a word or, with no space, of a character. */
function getTrailingContext(text: string): string {
  // Cutting at a space needs no grapheme segmentation.
  const spaceIndex = text.slice(0, MAX_TRAILING_LENGTH).indexOf(" ", MIN_TRAILING_LENGTH);
  return spaceIndex >= 0 ? text.slice(0, spaceIndex) : truncateGraphemes(text, MAX_TRAILING_LENGTH);
}

/** Returns one line of `body`: around the first match of `query`, or else from the start. */
export function getExcerpt(body: string, query: string): string {
  const [{ start, end } = { start: 0, end: 0 }] = getMatchRanges(body, query, 1);
  const excerpt = [
    getLeadingContext(body.slice(0, start)),
    body.slice(start, end),
    getTrailingContext(body.slice(end)),
  ].join("");
  return excerpt.replace(/\s+/g, " ").trim();
}
