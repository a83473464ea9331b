/** What became of the backup's records in one section. */
export interface MergeTally {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
}

export interface MergedList<Item> {
  records: readonly Item[];
  tally: MergeTally;
}

export function createTally(
  incomingCount: number,
  addedCount: number,
  updatedCount = 0,
): MergeTally {
  return { addedCount, updatedCount, skippedCount: incomingCount - addedCount - updatedCount };
}

/** Compares instants, because two timestamps can have different offsets. */
export function isNewer(first: { updatedAt: string }, second: { updatedAt: string }): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
