import { z } from "zod";

/** State of this installation. It is not part of a backup. */
export const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { hasCompletedOnboarding: false };
