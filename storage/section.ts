import type { z } from "zod";

/**
 * Maps a section's data to stored values. Each value is a JSON array of the records that share
 * a group key.
 */
export interface Section<Data, StoredRecord = unknown> {
  recordSchema: z.ZodType<StoredRecord>;
  getGroupKey(record: StoredRecord): string;
  toRecords(data: Data): readonly StoredRecord[];
  fromRecords(records: StoredRecord[]): Data;
}

/** Without `compareItems`, the order of the loaded items is unspecified. */
export function defineListSection<Item>(
  recordSchema: z.ZodType<Item>,
  getGroupKey: (item: Item) => string,
  compareItems?: (first: Item, second: Item) => number,
): Section<readonly Item[], Item> {
  return {
    recordSchema,
    getGroupKey,
    toRecords: (items) => items,
    fromRecords: (items) => (compareItems ? items.sort(compareItems) : items),
  };
}

export function defineSingletonSection<Value>(
  recordSchema: z.ZodType<Value>,
  defaultValue: Value,
): Section<Value, Value> {
  return {
    recordSchema,
    getGroupKey: () => "value",
    toRecords: (value) => [value],
    fromRecords: (values) => values[0] ?? defaultValue,
  };
}

/** Returns the keys of the groups with a record that was added, replaced or removed. */
export function getChangedGroupKeys<Data>(
  section: Section<Data>,
  previousData: Data,
  nextData: Data,
): string[] {
  const previousRecords = section.toRecords(previousData);
  const nextRecords = section.toRecords(nextData);
  // Records at an unchanged index are skipped first, which keeps the sets small for an edit.
  const removedRecords = new Set(previousRecords.filter((record, i) => record !== nextRecords[i]));
  const addedRecords = nextRecords.filter(
    (record, i) => record !== previousRecords[i] && !removedRecords.delete(record),
  );
  return [...removedRecords, ...addedRecords].map(section.getGroupKey);
}

/** Returns the JSON of each non-empty group, limited to `groupKeys` if they are given. */
export function serializeGroups<Data>(
  section: Section<Data>,
  data: Data,
  groupKeys?: ReadonlySet<string>,
): Map<string, string> {
  const groups = new Map<string, unknown[]>();
  for (const record of section.toRecords(data)) {
    const groupKey = section.getGroupKey(record);
    if (groupKeys && !groupKeys.has(groupKey)) continue;
    const group = groups.get(groupKey);
    if (group) group.push(record);
    else groups.set(groupKey, [record]);
  }
  return new Map([...groups].map(([groupKey, records]) => [groupKey, JSON.stringify(records)]));
}

export function parseJsonArray(json: string): unknown[] | null {
  try {
    const value: unknown = JSON.parse(json);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** Splits a stored value into its valid records and the JSON of each invalid one. */
export function parseGroup(
  recordSchema: z.ZodType,
  json: string,
): { records: unknown[]; invalidValues: string[] } {
  const candidates = parseJsonArray(json);
  if (!candidates) return { records: [], invalidValues: [json] };
  const records: unknown[] = [];
  const invalidValues: string[] = [];
  for (const candidate of candidates) {
    const result = recordSchema.safeParse(candidate);
    if (result.success) records.push(result.data);
    else invalidValues.push(JSON.stringify(candidate));
  }
  return { records, invalidValues };
}
