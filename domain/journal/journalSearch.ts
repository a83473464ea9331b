import { createRecordSearch } from "@/domain/search/recordSearch";

import type { JournalDraft } from "./journalDraft";
import type { JournalEntry, JournalRecord } from "./journalEntry";

function getSearchFields({ title, body }: JournalRecord): string[] {
  return [title ?? "", body];
}

export const entrySearch = createRecordSearch<JournalEntry>(getSearchFields);
export const draftSearch = createRecordSearch<JournalDraft>(getSearchFields);
