import { useEffect } from "react";

import type { RecordSearch } from "@/domain/search/recordSearch";

/** Lets the screen finish appearing, or a tap finish rendering, before keys are computed. */
const PREPARATION_DELAY_MS = 300;

/** Returns the records that match `query`, and computes their keys in batches ahead of typing. */
export function useSearchMatches<Item>(
  search: RecordSearch<Item>,
  records: readonly Item[],
  query: string,
): readonly Item[] {
  useEffect(() => {
    let timeoutId = setTimeout(() => prepareBatch(0), PREPARATION_DELAY_MS);
    function prepareBatch(startIndex: number): void {
      const nextIndex = search.prepareKeys(records, startIndex);
      if (nextIndex < records.length) timeoutId = setTimeout(() => prepareBatch(nextIndex));
    }
    return () => clearTimeout(timeoutId);
  }, [search, records]);

  return search.findMatches(records, query);
}
