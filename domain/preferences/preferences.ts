import { z } from "zod";

import { dateTimeSchema } from "@/domain/fieldSchemas";

/** State of this installation. It is not part of a backup. */
export const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** When this installation last created a backup file. */
  lastBackupAt: dateTimeSchema.nullable().default(null),
  /** Writing up to this time is in a backup file, which was either created or restored. */
  backedUpUntil: dateTimeSchema.nullable().default(null),
  backupReminderDismissedAt: dateTimeSchema.nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  hasCompletedOnboarding: false,
  lastBackupAt: null,
  backedUpUntil: null,
  backupReminderDismissedAt: null,
};
