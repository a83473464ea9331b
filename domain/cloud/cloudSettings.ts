import { z } from "zod";

import { ALL_SOURCE, sourceFilterSchema } from "@/domain/collection/sourceFilter";
import { hexColorSchema } from "@/domain/fieldSchemas";

export const cloudSettingsSchema = z.object({
  color: hexColorSchema,
  theme: z.enum(["dawn", "mist", "night", "rose"]),
  speed: z.number().min(0.25).max(2),
  motion: z.enum(["still", "drift", "swirl"]),
  sourceFilter: sourceFilterSchema,
});

export type CloudSettings = z.infer<typeof cloudSettingsSchema>;

export const DEFAULT_CLOUD_SETTINGS: CloudSettings = {
  color: "#4A2C4F",
  theme: "dawn",
  speed: 1,
  motion: "drift",
  sourceFilter: ALL_SOURCE,
};
