import type { z } from "zod";

import { MAX_JOURNAL_TEXT_BYTES } from "@/constants/journal";
import { idSchema } from "@/domain/fieldSchemas";

import { journalRecordSchema } from "./journalEntry";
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
