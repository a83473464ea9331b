import { subDays } from "date-fns/subDays";

import { MAX_JOURNAL_BODY_LENGTH } from "@/constants/journal";
import type { AppData } from "@/domain/appData";
import { type JournalEntry, journalEntrySchema } from "@/domain/journal/journalEntry";
import { toLocalDate } from "@/utils/dates";
import { truncateGraphemes } from "@/utils/graphemes";

import { createSentenceGenerator } from "./generatedText";
import type { SampleSize } from "./sampleSize";

const LARGE_ENTRY_COUNT = 3650;
const LARGE_FULL_LENGTH_COUNT = 250;

function generateFullLengthBody(generateSentence: () => string): string {
  let text = "";
  while (text.length < MAX_JOURNAL_BODY_LENGTH * 1.1) text += `${generateSentence()} `;
  return `${truncateGraphemes(text, MAX_JOURNAL_BODY_LENGTH - 1)}.`;
}

/** Returns one entry a day up to `now`, in archive order. 250 of every 3,650 have a full body. */
export function generateJournalEntries(entryCount: number, now: Date): JournalEntry[] {
  const generateSentence = createSentenceGenerator(8);
  return Array.from({ length: entryCount }, (_, index) => {
    const isFullLength =
      (index * LARGE_FULL_LENGTH_COUNT) % LARGE_ENTRY_COUNT < LARGE_FULL_LENGTH_COUNT;
    const createdAt = subDays(now, index);
    return journalEntrySchema.parse({
      id: `generated-entry-${index}`,
      date: toLocalDate(createdAt),
      title: index % 3 === 2 ? null : generateSentence().split(" ", 5).join(" "),
      body: isFullLength
        ? generateFullLengthBody(generateSentence)
        : Array.from({ length: 2 + (index % 9) }, generateSentence).join(" "),
      programId: null,
      stepId: null,
      createdAt: createdAt.toISOString(),
      updatedAt: createdAt.toISOString(),
    });
  });
}

export function createSampleJournal(size: SampleSize, now: Date): Partial<AppData> {
  return size === "large" ? { journalEntries: generateJournalEntries(LARGE_ENTRY_COUNT, now) } : {};
}
