import { journalEntrySchema } from "@/domain/journal/journalEntry";
import { listStepLocations, PROGRAMS } from "@/domain/programs/program";
import { programProgressSchema } from "@/domain/programs/programProgress";

const CREATED_AT = "2027-01-05T08:00:00.000Z";

export const KINDER_VOICE = PROGRAMS.find(({ title }) => title === "A Kinder Voice");
export const KINDER_VOICE_LOCATIONS = listStepLocations(KINDER_VOICE);

export function createJournalEntry(fields = {}) {
  return journalEntrySchema.parse({
    id: "entry-0",
    date: "2027-01-05",
    title: null,
    body: "A saved entry",
    programId: null,
    stepId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  });
}

/** Returns the progress section with the first `stepCount` steps of A Kinder Voice completed. */
export function createKinderVoiceProgress(stepCount) {
  return [
    programProgressSchema.parse({
      programId: KINDER_VOICE.id,
      completedStepIds: KINDER_VOICE_LOCATIONS.slice(0, stepCount).map(({ step }) => step.id),
      startedAt: CREATED_AT,
      lastSessionAt: CREATED_AT,
    }),
  ];
}
