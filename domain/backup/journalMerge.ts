import type { JournalDraft } from "@/domain/journal/journalDraft";
import { compareJournalEntries, type JournalEntry } from "@/domain/journal/journalEntry";
import { getIdentityKey } from "@/utils/text";

import { getBaseId, reserveCopyId } from "./copyIds";
import { createTally, indexById, isNewer, type MergedList } from "./mergeTally";

type Writing = JournalEntry | JournalDraft;

interface MergedWriting<Item> extends MergedList<Item> {
  /** The records that were added beside a different version of themselves. */
  conflictCount: number;
}

/** True if keeping only `first` loses no text of `second`. */
function supersedesVersion(first: Writing, second: Writing): boolean {
  if (isNewer(second, first)) return false;
  return (
    first.body === second.body || getIdentityKey(first.body).includes(getIdentityKey(second.body))
  );
}

/** A record and the conflict copies that earlier merges made of it share this key. */
function getVersionKey({ id, createdAt }: Writing): string {
  return `${getBaseId(id)} ${createdAt}`;
}

function mergeWriting<Item extends Writing>(
  local: readonly Item[],
  incoming: readonly Item[],
  createCopy: (record: Item, id: string) => Item,
): MergedWriting<Item> {
  const incomingById = indexById(incoming);
  const records = local.map((current) => {
    const other = incomingById.get(current.id);
    const isReplaced =
      other && !supersedesVersion(current, other) && supersedesVersion(other, current);
    return isReplaced ? other : current;
  });
  const updatedCount = records.filter((record, index) => record !== local[index]).length;

  const currentById = indexById(records);
  const versionsByKey = new Map<string, Item[]>();
  for (const record of records) {
    const versionKey = getVersionKey(record);
    versionsByKey.set(versionKey, [...(versionsByKey.get(versionKey) ?? []), record]);
  }

  const usedIds = new Set([...currentById.keys(), ...incomingById.keys()]);
  let conflictCount = 0;
  for (const record of incoming) {
    const current = currentById.get(record.id);
    const versions = [current ?? [], versionsByKey.get(getVersionKey(record)) ?? []].flat();
    if (versions.some((version) => supersedesVersion(version as Item, record))) continue;
    records.push(current ? createCopy(record, reserveCopyId(record.id, usedIds)) : record);
    if (current) conflictCount += 1;
  }

  const tally = createTally(incoming.length, records.length - local.length, updatedCount);
  return { records, tally, conflictCount };
}

/** Keeps both versions of an entry, unless the newer body contains the older. */
export function mergeJournalEntries(
  local: readonly JournalEntry[],
  incoming: readonly JournalEntry[],
): MergedWriting<JournalEntry> {
  const merged = mergeWriting(local, incoming, (entry, id) => ({ ...entry, id }));
  return { ...merged, records: [...merged.records].sort(compareJournalEntries) };
}

/**
 * Skips a draft that was saved since the backup. A draft that is older than its entry in `entries`
 * is detached from it, so that saving the draft cannot overwrite the later text.
 */
export function mergeJournalDrafts(
  local: readonly JournalDraft[],
  incoming: readonly JournalDraft[],
  entries: readonly JournalEntry[],
): readonly JournalDraft[] {
  const entriesById = indexById(entries);
  const unsavedDrafts = incoming.flatMap((draft) => {
    const entry = entriesById.get(draft.entryId);
    if (entry?.savedDraftId === draft.id) return [];
    if (!entry || !isNewer(entry, draft)) return draft;
    return supersedesVersion(entry, draft) ? [] : { ...draft, entryId: draft.id };
  });
  return mergeWriting(local, unsavedDrafts, (draft, id) => ({ ...draft, id, entryId: id })).records;
}
