import { getQueryKey, getSearchKey } from "./searchKey";

/** The search key of each text, in input order. */
export type SearchIndex = readonly string[];

export function createSearchIndex(texts: readonly string[]): SearchIndex {
  return texts.map((text) => getSearchKey(text));
}

/** Returns the indexes of the texts that contain `query`. A blank query matches every text. */
export function findMatchingIndexes(searchIndex: SearchIndex, query: string): number[] {
  const queryKey = getQueryKey(query);
  const matchingIndexes: number[] = [];
  for (let index = 0, keyCount = searchIndex.length; index < keyCount; index += 1) {
    if (searchIndex[index]!.includes(queryKey)) matchingIndexes.push(index);
  }
  return matchingIndexes;
}

/** Like `findMatchingIndexes`, but reads only `candidateIndexes`, such as an earlier result. */
export function narrowMatchingIndexes(
  searchIndex: SearchIndex,
  query: string,
  candidateIndexes: readonly number[],
): number[] {
  const queryKey = getQueryKey(query);
  return candidateIndexes.filter((index) => searchIndex[index]!.includes(queryKey));
}
