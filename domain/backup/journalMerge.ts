import { findEntry, isDraftObsolete, type JournalData } from "@/domain/journal/journalChanges";
import type { JournalDraft } from "@/domain/journal/journalDraft";
import { compareJournalEntries, type JournalEntry } from "@/domain/journal/journalEntry";
import { trimJournalText } from "@/domain/journal/journalText";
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

/** Makes `draft` that of a new entry, so that saving it cannot overwrite other text. */
function detachDraft(draft: JournalDraft): JournalDraft {
  return { ...draft, entryId: draft.id };
}

function containsDraft(entry: JournalEntry, draft: JournalDraft): boolean {
  const { title } = trimJournalText(draft);
  return supersedesVersion(entry, draft) && (title === null || title === entry.title);
}

/**
 * Returns the pending drafts of one side. If the merged entry is not the version that a draft was
 * started from, the draft is dropped when that entry contains it, and is detached otherwise.
 */
function rebaseDrafts(side: JournalData, mergedEntries: readonly JournalEntry[]): JournalDraft[] {
  return side.journalDrafts.flatMap((draft) => {
    if (isDraftObsolete(draft, side.journalEntries)) return [];
    const baseEntry = findEntry(side.journalEntries, draft.entryId);
    const entry = findEntry(mergedEntries, draft.entryId);
    if (!entry || (entry.body === baseEntry?.body && entry.title === baseEntry.title)) return draft;
    return containsDraft(entry, draft) ? [] : detachDraft(draft);
  });
}

/** Skips an incoming draft that was saved since the backup. No two drafts end up with one entry. */
export function mergeJournalDrafts(
  local: JournalData,
  incoming: JournalData,
  mergedEntries: readonly JournalEntry[],
): readonly JournalDraft[] {
  const localDrafts = rebaseDrafts(local, mergedEntries);
  const journalDrafts = incoming.journalDrafts.filter(
    (draft) => !isDraftObsolete(draft, mergedEntries),
  );
  const incomingDrafts = rebaseDrafts({ ...incoming, journalDrafts }, mergedEntries).map((draft) =>
    localDrafts.some(({ id, entryId }) => entryId === draft.entryId && id !== draft.id)
      ? detachDraft(draft)
      : draft,
  );
  return mergeWriting(localDrafts, incomingDrafts, (draft, id) => detachDraft({ ...draft, id }))
    .records;
}
