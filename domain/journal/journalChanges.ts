import type { JournalDraft } from "./journalDraft";
import { compareJournalEntries, type JournalEntry, journalEntrySchema } from "./journalEntry";
import { trimJournalText } from "./journalText";

export interface JournalData {
  journalEntries: readonly JournalEntry[];
  journalDrafts: readonly JournalDraft[];
}

export const JOURNAL_SECTION_NAMES = ["journalEntries", "journalDrafts"] as const;

export function findEntry(
  entries: readonly JournalEntry[],
  entryId: string | undefined,
): JournalEntry | undefined {
  return entries.find(({ id }) => id === entryId);
}

/** Whether `draft` has text, and differs from `entry` if that exists. */
export function hasUnsavedChanges(draft: JournalDraft, entry: JournalEntry | undefined): boolean {
  const { title, body } = trimJournalText(draft);
  if (title === null && body === "") return false;
  if (!entry) return true;
  const savedText = trimJournalText(entry);
  return title !== savedText.title || body !== savedText.body || draft.date !== entry.date;
}

/** A draft outlives its Save when the process stops between the two writes, or in a backup. */
export function isDraftObsolete(draft: JournalDraft, entries: readonly JournalEntry[]): boolean {
  const entry = findEntry(entries, draft.entryId);
  if (entry?.savedDraftId !== draft.id) return false;
  return Date.parse(draft.updatedAt) <= Date.parse(entry.updatedAt);
}

/** Returns the drafts that have not been saved, the latest changed first. */
export function getPendingDrafts({ journalEntries, journalDrafts }: JournalData): JournalDraft[] {
  return journalDrafts
    .filter((draft) => !isDraftObsolete(draft, journalEntries))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function removeDraft(data: JournalData, draftId: string): JournalDraft[] {
  return getPendingDrafts(data).filter(({ id }) => id !== draftId);
}

/** Adds or replaces `draft`, or removes it once it has no unsaved changes. */
export function upsertDraft(data: JournalData, draft: JournalDraft, now: Date): JournalDraft[] {
  const otherDrafts = removeDraft(data, draft.id);
  if (!hasUnsavedChanges(draft, findEntry(data.journalEntries, draft.entryId))) return otherDrafts;
  return [{ ...draft, updatedAt: now.toISOString() }, ...otherDrafts];
}

function insertEntry(entries: readonly JournalEntry[], entry: JournalEntry): JournalEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  const laterIndex = otherEntries.findIndex((other) => compareJournalEntries(entry, other) < 0);
  otherEntries.splice(laterIndex === -1 ? otherEntries.length : laterIndex, 0, entry);
  return otherEntries;
}

/** Creates or replaces the entry of `draft`, and removes the draft. Throws for invalid text. */
export function applyDraft(data: JournalData, draft: JournalDraft, now: Date): JournalData {
  const entry = journalEntrySchema.parse({
    ...draft,
    ...trimJournalText(draft),
    id: draft.entryId,
    savedDraftId: draft.id,
    updatedAt: now.toISOString(),
  });
  const isChanged = hasUnsavedChanges(draft, findEntry(data.journalEntries, entry.id));
  return {
    journalEntries: isChanged ? insertEntry(data.journalEntries, entry) : data.journalEntries,
    journalDrafts: removeDraft(data, draft.id),
  };
}

export function removeEntry(data: JournalData, entryId: string): JournalData {
  return {
    journalEntries: data.journalEntries.filter(({ id }) => id !== entryId),
    journalDrafts: data.journalDrafts.filter((draft) => draft.entryId !== entryId),
  };
}
