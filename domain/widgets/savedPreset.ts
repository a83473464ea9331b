import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/fieldSchemas";

export const savedPresetSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: dateTimeSchema,
});

export type SavedPreset = z.infer<typeof savedPresetSchema>;
