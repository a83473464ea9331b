import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

export { countGraphemes, splitGraphemes };

/** Returns the first `maxLength` grapheme clusters of `text`, without reading the rest. */
export function truncateGraphemes(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let endOffset = 0;
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount === maxLength) break;
    endOffset += grapheme.length;
    graphemeCount += 1;
  }
  return text.slice(0, endOffset);
}

function countCodePoints(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, "_").length;
}

export function exceedsGraphemeLimit(text: string, maxLength: number): boolean {
  // A grapheme has at least one code point, and counting those is far cheaper than segmenting.
  if (text.length <= maxLength || countCodePoints(text) <= maxLength) return false;
  return truncateGraphemes(text, maxLength).length < text.length;
}
