import { z } from "zod";

import { journalEntrySchema } from "./journalEntry";

export const journalDraftSchema = journalEntrySchema.extend({ body: z.string() });

export type JournalDraft = z.infer<typeof journalDraftSchema>;
