import { type DraftRequest, selectDraft } from "@/domain/journal/draftSelection";
import { applyDraft, removeDraft, removeEntry, upsertDraft } from "@/domain/journal/journalChanges";
import type { JournalDraft } from "@/domain/journal/journalDraft";

import type { SliceContext } from "./appState";

/** Each action that returns a promise resolves to whether its change is stored. */
export interface JournalSlice {
  /** Returns the draft that an editor starts from. It stores nothing. */
  openJournalDraft(request: DraftRequest): JournalDraft;
  storeJournalDraft(draft: JournalDraft): Promise<boolean>;
  discardJournalDraft(draftId: string): Promise<boolean>;
  saveJournalEntry(draft: JournalDraft): Promise<boolean>;
  deleteJournalEntry(entryId: string): Promise<boolean>;
}

export function createJournalSlice({ services, getState }: SliceContext): JournalSlice {
  const { clock, idGenerator } = services;
  return {
    openJournalDraft: (request) =>
      selectDraft(getState(), request, () => idGenerator.createId(), clock.getNow()),

    storeJournalDraft: (draft) =>
      getState().commitData({ journalDrafts: upsertDraft(getState(), draft, clock.getNow()) }),

    discardJournalDraft: (draftId) =>
      getState().commitData({ journalDrafts: removeDraft(getState(), draftId) }),

    saveJournalEntry: (draft) =>
      getState().commitData(applyDraft(getState(), draft, clock.getNow())),

    deleteJournalEntry: (entryId) => getState().commitData(removeEntry(getState(), entryId)),
  };
}
