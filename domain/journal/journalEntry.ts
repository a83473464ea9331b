import { z } from "zod";

import { dateTimeSchema, idSchema, localDateSchema } from "@/domain/fieldSchemas";

export const journalEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  title: z.string().nullable(),
  body: z.string().min(1),
  programId: idSchema.nullable(),
  stepId: idSchema.nullable(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Archive order: the latest date first, and within a date the latest created first. */
export function compareJournalEntries(first: JournalEntry, second: JournalEntry): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
