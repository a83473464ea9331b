import { splitGraphemes } from "@/utils/graphemes";

import { getGraphemeKey, getQueryKey, getSearchKey } from "./searchKey";

/** UTF-16 offsets. `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

function findKeyRanges(key: string, queryKey: string, maxCount: number): MatchRange[] {
  const keyRanges: MatchRange[] = [];
  let start = key.indexOf(queryKey);
  while (start >= 0 && keyRanges.length < maxCount) {
    const end = start + queryKey.length;
    keyRanges.push({ start, end });
    start = key.indexOf(queryKey, end);
  }
  return keyRanges;
}

/** Returns, for at least `keyLength` code units of the key of `text`, the grapheme it came from. */
function getSourceRanges(text: string, keyLength: number): MatchRange[] {
  const sourceRanges: MatchRange[] = [];
  let start = 0;
  let previousCodeUnit = "";
  for (const grapheme of splitGraphemes(text)) {
    if (sourceRanges.length >= keyLength) break;
    const range = { start, end: start + grapheme.length };
    for (const codeUnit of getGraphemeKey(grapheme).split("")) {
      if (codeUnit !== " " || previousCodeUnit !== " ") sourceRanges.push(range);
      previousCodeUnit = codeUnit;
    }
    start = range.end;
  }
  return sourceRanges;
}

/**
 * Returns the first `maxCount` matches of `query` in `text`, in order and without overlap. Each
 * range is widened to whole graphemes, so "s" in "groß" covers "ß".
 */
export function getMatchRanges(text: string, query: string, maxCount = Infinity): MatchRange[] {
  const queryKey = getQueryKey(query);
  if (queryKey === "") return [];
  const keyRanges = findKeyRanges(getSearchKey(text), queryKey, maxCount);
  const sourceRanges = getSourceRanges(text, keyRanges.at(-1)?.end ?? 0);
  const matchRanges: MatchRange[] = [];
  for (const keyRange of keyRanges) {
    const start = sourceRanges[keyRange.start]?.start ?? 0;
    const end = sourceRanges[keyRange.end - 1]?.end ?? text.length;
    const previousRange = matchRanges.at(-1);
    if (previousRange && start < previousRange.end) previousRange.end = end;
    else matchRanges.push({ start, end });
  }
  return matchRanges;
}
