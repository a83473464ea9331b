import { z } from "zod";

import { MAX_CLOUD_SPEED, MIN_CLOUD_SPEED } from "@/constants/cloudLimits";
import { CLOUD_THEMES, type CloudTheme } from "@/constants/cloudSkies";
import { ALL_SOURCE, sourceFilterSchema } from "@/domain/collection/sourceFilter";
import { hexColorSchema } from "@/domain/fieldSchemas";
import { isReadable } from "@/utils/contrast";

import { getDefaultTextColor, listSkyColors } from "./cloudSky";

export const cloudSettingsSchema = z.object({
  color: hexColorSchema,
  theme: z.enum(CLOUD_THEMES),
  speed: z.number().min(MIN_CLOUD_SPEED).max(MAX_CLOUD_SPEED),
  motion: z.enum(["still", "drift", "swirl"]),
  sourceFilter: sourceFilterSchema,
});

export type CloudSettings = z.infer<typeof cloudSettingsSchema>;

export type CloudMotion = CloudSettings["motion"];

export const DEFAULT_CLOUD_SETTINGS: CloudSettings = {
  color: getDefaultTextColor("dawn"),
  theme: "dawn",
  speed: 1,
  motion: "drift",
  sourceFilter: ALL_SOURCE,
};

/** Keeps a color that the user chose if it is readable on `theme`, and else takes its default. */
export function changeCloudTheme(settings: CloudSettings, theme: CloudTheme): CloudSettings {
  const isCustomColor = settings.color !== getDefaultTextColor(settings.theme);
  const keepsColor = isCustomColor && isReadable(settings.color, listSkyColors(theme));
  return { ...settings, theme, color: keepsColor ? settings.color : getDefaultTextColor(theme) };
}
