import { getPendingDrafts, type JournalData } from "./journalChanges";
import {
  createBlankDraft,
  createDraftFromEntry,
  type DraftSource,
  type JournalDraft,
} from "./journalDraft";
import type { JournalRecord } from "./journalEntry";

/** Names a draft, an entry or a program step, or gives the source of a new entry. */
export interface DraftRequest extends DraftSource {
  draftId?: string;
  entryId?: string;
}

function isSameStepAndRun(record: JournalRecord, source: DraftSource): boolean {
  return (
    record.stepId !== null &&
    record.stepId === source.stepId &&
    record.programId === source.programId &&
    record.programRunNumber === source.programRunNumber
  );
}

/** Returns what an editor opens: a pending draft, else a copy of the entry, else a blank draft. */
export function selectDraft(
  data: JournalData,
  { draftId, entryId, ...source }: DraftRequest,
  createId: () => string,
  now: Date,
): JournalDraft {
  const pendingDraft = getPendingDrafts(data).find(
    (draft) => draft.id === draftId || draft.entryId === entryId || isSameStepAndRun(draft, source),
  );
  if (pendingDraft) return pendingDraft;
  const savedEntry = data.journalEntries.find(
    (entry) => entry.id === entryId || isSameStepAndRun(entry, source),
  );
  if (savedEntry) return createDraftFromEntry(savedEntry, createId());
  return createBlankDraft(source, { id: createId(), entryId: createId() }, now);
}
