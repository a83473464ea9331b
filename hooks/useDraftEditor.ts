import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import type { DraftRequest } from "@/domain/journal/draftSelection";
import { findEntry, hasUnsavedChanges } from "@/domain/journal/journalChanges";
import type { JournalDraft } from "@/domain/journal/journalDraft";
import { exceedsJournalSizeLimit, getJournalTextError } from "@/domain/journal/journalText";

export interface DraftEditor {
  draft: JournalDraft;
  hasSavedEntry: boolean;
  hasChanges: boolean;
  canSave: boolean;
  isSaving: boolean;
  /** True if the last change was refused because a draft cannot hold it. */
  isChangeRefused: boolean;
  changeDraft(changes: Partial<Pick<JournalDraft, "title" | "body" | "date">>): void;
  /** Resolves to whether the entry is stored. The text stays in the editor either way. */
  saveEntry(): Promise<boolean>;
}

/**
 * Edits the draft that `request` names on the first render. Each change is written at once, so no
 * timer is pending when the screen closes or the process is killed. Changes that arrive during a
 * write share the next one.
 */
export function useDraftEditor(request: DraftRequest): DraftEditor {
  const { idGenerator } = useServices();
  const openJournalDraft = useAppStore((state) => state.openJournalDraft);
  const storeJournalDraft = useAppStore((state) => state.storeJournalDraft);
  const saveJournalEntry = useAppStore((state) => state.saveJournalEntry);
  const entries = useAppStore((state) => state.journalEntries);
  const [draft, setDraft] = useState(() => openJournalDraft(request));
  const [isSaving, setIsSaving] = useState(false);
  const [isChangeRefused, setIsChangeRefused] = useState(false);
  const savedEntry = findEntry(entries, draft.entryId);

  return {
    draft,
    hasSavedEntry: savedEntry !== undefined,
    hasChanges: hasUnsavedChanges(draft, savedEntry),
    canSave: getJournalTextError(draft) === null,
    isSaving,
    isChangeRefused,

    changeDraft(changes) {
      const changedDraft = { ...draft, ...changes };
      const isTooLarge = exceedsJournalSizeLimit(changedDraft);
      setIsChangeRefused(isTooLarge);
      if (isTooLarge) return;
      setDraft(changedDraft);
      void storeJournalDraft(changedDraft);
    },

    async saveEntry() {
      // The entry marks this draft id as obsolete, so later changes need a new one.
      setDraft({ ...draft, id: idGenerator.createId() });
      setIsSaving(true);
      const isStored = await saveJournalEntry(draft);
      setIsSaving(false);
      return isStored;
    },
  };
}
