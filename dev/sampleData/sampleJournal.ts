import { subDays } from "date-fns/subDays";

import { MAX_JOURNAL_BODY_LENGTH, MAX_JOURNAL_TITLE_LENGTH } from "@/constants/journal";
import { MAX_AFFIRMATION_LENGTH } from "@/constants/limits";
import type { AppData } from "@/domain/appData";
import { journalDraftSchema } from "@/domain/journal/journalDraft";
import {
  compareJournalEntries,
  type JournalEntry,
  journalEntrySchema,
} from "@/domain/journal/journalEntry";
import { listStepLocations, PROGRAMS } from "@/domain/programs/program";
import { type ProgramProgress, programProgressSchema } from "@/domain/programs/programProgress";
import { toLocalDate } from "@/utils/dates";
import { truncateGraphemes } from "@/utils/graphemes";

import { createSentenceGenerator } from "./generatedText";
import {
  EXTREME_ENTRY_TEXTS,
  SAMPLE_DRAFT_TEXTS,
  SAMPLE_ENTRY_TEXTS,
  type SampleText,
} from "./sampleJournalText";
import type { SampleSize } from "./sampleSize";

const LARGE_ENTRY_COUNT = 3650;
const LARGE_FULL_LENGTH_COUNT = 250;

/** The number of completed steps of each program. */
const COMPLETED_STEP_COUNTS: Record<SampleSize, readonly number[]> = {
  sample: [7],
  extreme: [15, 16, 1, 30],
  large: [16, 16, 16, 20],
};

const FIRST_PROGRAM_LOCATIONS = PROGRAMS.slice(0, 1).flatMap(listStepLocations);

/** Returns exactly `length` characters. */
function generateText(generateSentence: () => string, length: number): string {
  let text = "";
  while (text.length < length * 1.1) text += `${generateSentence()} `;
  return `${truncateGraphemes(text, length - 1)}.`;
}

function createRecordFields(id: string, text: SampleText, now: Date): object {
  const createdAt = subDays(now, text.daysAgo);
  const location = FIRST_PROGRAM_LOCATIONS[text.stepIndex ?? -1];
  return {
    ...text,
    id,
    date: toLocalDate(createdAt),
    title: text.title ?? null,
    programId: location?.program.id ?? null,
    stepId: location?.step.id ?? null,
    programRunNumber: location ? 1 : null,
    createdAt: createdAt.toISOString(),
    updatedAt: createdAt.toISOString(),
  };
}

function createEntries(idPrefix: string, texts: readonly SampleText[], now: Date): JournalEntry[] {
  return texts
    .map((text, index) =>
      journalEntrySchema.parse(createRecordFields(`${idPrefix}-${index}`, text, now)),
    )
    .sort(compareJournalEntries);
}

/** Returns one entry a day up to `now`, in archive order. 250 of every 3,650 have a full body. */
export function generateJournalEntries(entryCount: number, now: Date): JournalEntry[] {
  const generateSentence = createSentenceGenerator(8);
  const texts = Array.from({ length: entryCount }, (_, index) => {
    const isFullLength =
      (index * LARGE_FULL_LENGTH_COUNT) % LARGE_ENTRY_COUNT < LARGE_FULL_LENGTH_COUNT;
    return {
      daysAgo: index,
      title: index % 3 === 2 ? undefined : generateSentence().split(" ", 5).join(" "),
      body: isFullLength
        ? generateText(generateSentence, MAX_JOURNAL_BODY_LENGTH)
        : Array.from({ length: 2 + (index % 9) }, generateSentence).join(" "),
    };
  });
  return createEntries("generated-entry", texts, now);
}

function createSampleEntries(size: SampleSize, now: Date): JournalEntry[] {
  if (size === "large") return generateJournalEntries(LARGE_ENTRY_COUNT, now);
  if (size === "sample") return createEntries("sample-entry", SAMPLE_ENTRY_TEXTS, now);
  const generateSentence = createSentenceGenerator(9);
  const longestText = {
    daysAgo: 0,
    title: generateText(generateSentence, MAX_JOURNAL_TITLE_LENGTH),
    body: generateText(generateSentence, MAX_JOURNAL_BODY_LENGTH),
    affirmationText: generateText(generateSentence, MAX_AFFIRMATION_LENGTH),
  };
  return createEntries("extreme-entry", [longestText, ...EXTREME_ENTRY_TEXTS], now);
}

function createSampleProgress(size: SampleSize, now: Date): ProgramProgress[] {
  const stepCounts = COMPLETED_STEP_COUNTS[size];
  return PROGRAMS.slice(0, stepCounts.length).map((program, index) =>
    programProgressSchema.parse({
      programId: program.id,
      completedStepIds: listStepLocations(program)
        .slice(0, stepCounts[index])
        .map(({ step }) => step.id),
      startedAt: subDays(now, 3).toISOString(),
      lastSessionAt: subDays(now, 1).toISOString(),
    }),
  );
}

export function createSampleJournal(size: SampleSize, now: Date): Partial<AppData> {
  return {
    journalEntries: createSampleEntries(size, now),
    journalDrafts: SAMPLE_DRAFT_TEXTS.map((text, index) =>
      journalDraftSchema.parse({
        ...createRecordFields(`sample-draft-${index}`, text, now),
        entryId: `drafted-entry-${index}`,
      }),
    ),
    programProgress: createSampleProgress(size, now),
  };
}
