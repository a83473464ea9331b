import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import type { DraftRequest } from "@/domain/journal/draftSelection";
import { findEntry, hasUnsavedChanges } from "@/domain/journal/journalChanges";
import type { JournalDraft } from "@/domain/journal/journalDraft";
import { exceedsJournalSizeLimit, getJournalTextError } from "@/domain/journal/journalText";

/** Keeps the status from changing twice per keystroke. It does not delay the write. */
const CONFIRMATION_DELAY_MS = 500;

export interface DraftEditor {
  draft: JournalDraft;
  hasSavedEntry: boolean;
  hasChanges: boolean;
  canSave: boolean;
  isSaving: boolean;
  /** True once storage has confirmed the latest change. */
  isDraftStored: boolean;
  /** True if the last change was refused because a draft cannot hold it. */
  isChangeRefused: boolean;
  changeDraft(changes: Partial<Pick<JournalDraft, "title" | "body" | "date">>): void;
  /** Resolves to whether the entry is stored. The text stays in the editor either way. */
  saveEntry(): Promise<boolean>;
}

/**
 * Edits the draft that `request` names on the first render. Each change is written at once, so no
 * write waits for a timer when the screen closes or the process is killed. Changes that arrive during a
 * write share the next one.
 */
export function useDraftEditor(request: DraftRequest): DraftEditor {
  const { idGenerator } = useServices();
  const openJournalDraft = useAppStore((state) => state.openJournalDraft);
  const storeJournalDraft = useAppStore((state) => state.storeJournalDraft);
  const saveJournalEntry = useAppStore((state) => state.saveJournalEntry);
  const flushChanges = useAppStore((state) => state.flushChanges);
  const hasWriteError = useAppStore((state) => state.hasWriteError);
  const entries = useAppStore((state) => state.journalEntries);
  const [draft, setDraft] = useState(() => openJournalDraft(request));
  const [storedDraft, setStoredDraft] = useState(draft);
  const [isSaving, setIsSaving] = useState(false);
  const [isChangeRefused, setIsChangeRefused] = useState(false);
  const savedEntry = findEntry(entries, draft.entryId);

  useEffect(() => {
    if (draft === storedDraft || hasWriteError) return;
    const timeoutId = setTimeout(async () => {
      if (await flushChanges()) setStoredDraft(draft);
    }, CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft, storedDraft, hasWriteError, flushChanges]);

  return {
    draft,
    hasSavedEntry: savedEntry !== undefined,
    hasChanges: hasUnsavedChanges(draft, savedEntry),
    canSave: getJournalTextError(draft) === null,
    isSaving,
    isDraftStored: draft === storedDraft,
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
