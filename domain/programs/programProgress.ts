import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/fieldSchemas";

export const programProgressSchema = z.object({
  programId: idSchema,
  completedStepIds: z.array(idSchema),
  startedAt: dateTimeSchema,
  lastSessionAt: dateTimeSchema,
});

export type ProgramProgress = z.infer<typeof programProgressSchema>;
