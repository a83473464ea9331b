import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/fieldSchemas";

const FIRST_RUN_NUMBER = 1;
const MAX_COMPLETED_STEP_COUNT = 1000;

export const programProgressSchema = z.object({
  programId: idSchema,
  completedStepIds: z.array(idSchema).max(MAX_COMPLETED_STEP_COUNT),
  /** Increases with each restart. A step has one journal entry per run. */
  runNumber: z.int().positive().default(FIRST_RUN_NUMBER),
  startedAt: dateTimeSchema,
  lastSessionAt: dateTimeSchema,
});

export type ProgramProgress = z.infer<typeof programProgressSchema>;
