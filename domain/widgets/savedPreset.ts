import { z } from "zod";

import { MAX_AFFIRMATION_BYTES } from "@/constants/limits";
import { MAX_PRESET_NAME_LENGTH } from "@/constants/widgetLimits";
import { dateTimeSchema, idSchema } from "@/domain/fieldSchemas";
import { exceedsGraphemeLimit } from "@/utils/graphemes";
import { exceedsUtf8Limit } from "@/utils/text";

import { widgetDesignSchema } from "./widgetDesign";

/** Returns the message to show under the name field, or null for a valid name. */
export function getPresetNameError(name: string): string | null {
  if (name.trim() === "") return "Give your preset a name.";
  const isTooLong =
    exceedsGraphemeLimit(name, MAX_PRESET_NAME_LENGTH) ||
    exceedsUtf8Limit(name, MAX_AFFIRMATION_BYTES);
  return isTooLong ? `Use ${MAX_PRESET_NAME_LENGTH} characters or fewer.` : null;
}

/** A Home Screen design that the user named. Names need not be unique. */
export const savedPresetSchema = z.object({
  id: idSchema,
  name: z.string().refine((name) => getPresetNameError(name) === null, {
    error: `Invalid name: expected 1 to ${MAX_PRESET_NAME_LENGTH} characters`,
  }),
  design: widgetDesignSchema,
  createdAt: dateTimeSchema,
});

export type SavedPreset = z.infer<typeof savedPresetSchema>;

/** Oldest first. */
export function comparePresets(first: SavedPreset, second: SavedPreset): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
