import type { z } from "zod";

import { MAX_JOURNAL_TEXT_BYTES } from "@/constants/journal";
import { idSchema } from "@/domain/fieldSchemas";
import { toLocalDate } from "@/utils/dates";

import { type JournalEntry, journalRecordSchema } from "./journalEntry";
import { exceedsJournalSizeLimit } from "./journalText";

/** Unlike an entry, a draft may have an empty body or exceed the length limits. */
export const journalDraftSchema = journalRecordSchema
  .extend({
    /** The entry that saving creates or replaces. Saving a draft twice therefore makes one entry. */
    entryId: idSchema,
  })
  .refine((draft) => !exceedsJournalSizeLimit(draft), {
    error: `Invalid draft: expected title and body within ${MAX_JOURNAL_TEXT_BYTES} bytes`,
  });

export type JournalDraft = z.infer<typeof journalDraftSchema>;

/** What a new entry is written about. */
export type DraftSource = Partial<
  Pick<JournalDraft, "programId" | "stepId" | "programRunNumber" | "prompt" | "affirmationText">
>;

export function createBlankDraft(
  source: DraftSource,
  ids: Pick<JournalDraft, "id" | "entryId">,
  now: Date,
): JournalDraft {
  const createdAt = now.toISOString();
  return journalDraftSchema.parse({
    programId: null,
    stepId: null,
    ...source,
    ...ids,
    date: toLocalDate(now),
    title: null,
    body: "",
    createdAt,
    updatedAt: createdAt,
  });
}

export function createDraftFromEntry(entry: JournalEntry, draftId: string): JournalDraft {
  return journalDraftSchema.parse({ ...entry, id: draftId, entryId: entry.id });
}
