import { z } from "zod";

import {
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TEXT_BYTES,
  MAX_JOURNAL_TITLE_LENGTH,
} from "@/constants/journal";
import { affirmationSchema } from "@/domain/collection/affirmation";
import { dateTimeSchema, idSchema, localDateSchema } from "@/domain/fieldSchemas";

import { getJournalTextError } from "./journalText";

const MAX_PROMPT_CODE_UNITS = 500;

/** The fields that entries and drafts share. */
export const journalRecordSchema = z.object({
  id: idSchema,
  /** The local calendar date. It is never converted between time zones. */
  date: localDateSchema,
  title: z.string().nullable(),
  body: z.string(),
  programId: idSchema.nullable(),
  stepId: idSchema.nullable(),
  /** The `runNumber` of the program when the step was opened. */
  programRunNumber: z.int().positive().nullable().default(null),
  /** The question that the text answers. */
  prompt: z.string().max(MAX_PROMPT_CODE_UNITS).nullable().default(null),
  /** A copy of the affirmation that the text is about. */
  affirmationText: affirmationSchema.shape.text.nullable().default(null),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type JournalRecord = z.infer<typeof journalRecordSchema>;

export const journalEntrySchema = journalRecordSchema
  .extend({
    /** The draft that was last saved as this entry. That draft is obsolete if it still exists. */
    savedDraftId: idSchema.nullable().default(null),
  })
  .refine((entry) => getJournalTextError(entry) === null, {
    error: `Invalid entry: expected a body of 1 to ${MAX_JOURNAL_BODY_LENGTH} characters and a title of at most ${MAX_JOURNAL_TITLE_LENGTH}, within ${MAX_JOURNAL_TEXT_BYTES} bytes`,
  });

export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Archive order: the latest date first, and within a date the latest created first. */
export function compareJournalEntries(first: JournalEntry, second: JournalEntry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  const timeDifference = Date.parse(second.createdAt) - Date.parse(first.createdAt);
  return timeDifference || (first.id < second.id ? 1 : -1);
}
