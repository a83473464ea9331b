import {
  createSearchIndex,
  findMatchingIndexes,
  narrowMatchingIndexes,
  type SearchIndex,
} from "./searchIndex";
import { getQueryKey } from "./searchKey";

/** No query key contains a line break, so a match never spans two fields. */
const FIELD_SEPARATOR = "\n";

/** The key length that one `prepareKeys` call computes, which takes about one frame. */
const BATCH_LENGTH = 20_000;

export interface RecordSearch<Item> {
  /** Returns the records that match, in input order. A blank query returns `records` itself. */
  findMatches(records: readonly Item[], query: string): readonly Item[];
  /** Returns the records whose whole text equals `query` but for what search ignores. */
  findEqualRecords(records: readonly Item[], query: string): readonly Item[];
  /** Computes one batch of missing keys from `startIndex`, and returns the index to continue at. */
  prepareKeys(records: readonly Item[], startIndex: number): number;
}

/** Creates a search that computes a record's key once, and again only when its fields change. */
export function createRecordSearch<Item extends { id: string }>(
  getFields: (record: Item) => readonly string[],
): RecordSearch<Item> {
  const cacheById = new Map<string, { fields: readonly string[]; key: string }>();
  const indexesByRecords = new WeakMap<readonly Item[], SearchIndex>();
  const lastResults = new WeakMap<readonly Item[], { queryKey: string; indexes: number[] }>();

  function findCachedKey(record: Item): string | undefined {
    const cached = cacheById.get(record.id);
    const fields = getFields(record);
    const isCurrent =
      cached?.fields.length === fields.length &&
      fields.every((field, index) => field === cached.fields[index]);
    return isCurrent ? cached.key : undefined;
  }

  function computeKey(record: Item): string {
    const fields = getFields(record);
    const key = createSearchIndex(fields).join(FIELD_SEPARATOR);
    cacheById.set(record.id, { fields, key });
    return key;
  }

  function getSearchIndex(records: readonly Item[]): SearchIndex {
    const searchIndex =
      indexesByRecords.get(records) ??
      records.map((record) => findCachedKey(record) ?? computeKey(record));
    indexesByRecords.set(records, searchIndex);
    return searchIndex;
  }

  return {
    findMatches(records, query) {
      const queryKey = getQueryKey(query);
      if (queryKey === "") return records;
      const searchIndex = getSearchIndex(records);
      const lastResult = lastResults.get(records);
      // A query that contains the last one can match only records that the last one matched.
      const indexes =
        lastResult && queryKey.includes(lastResult.queryKey)
          ? narrowMatchingIndexes(searchIndex, query, lastResult.indexes)
          : findMatchingIndexes(searchIndex, query);
      lastResults.set(records, { queryKey, indexes });
      return indexes.map((index) => records[index]!);
    },

    findEqualRecords(records, query) {
      const queryKey = getQueryKey(query);
      const searchIndex = getSearchIndex(records);
      return records.filter((_record, index) => searchIndex[index]?.trim() === queryKey);
    },

    prepareKeys(records, startIndex) {
      let computedLength = 0;
      let index = startIndex;
      for (; index < records.length && computedLength < BATCH_LENGTH; index += 1) {
        const record = records[index]!;
        if (findCachedKey(record) === undefined) computedLength += computeKey(record).length;
      }
      return index;
    },
  };
}
