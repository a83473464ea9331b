import { subDays } from "date-fns/subDays";

import { BACKUP_REMINDER_DAYS } from "@/constants/backup";
import type { Preferences } from "@/domain/preferences/preferences";

type Writing = readonly { createdAt: string; updatedAt: string }[];

function parseTime(timestamp: string | null): number {
  return timestamp === null ? -Infinity : Date.parse(timestamp);
}

/** Returns the time of the oldest change in `writing` that is in no backup, or Infinity if none. */
export function getOldestUnprotectedTime(writing: Writing, preferences: Preferences): number {
  const backupTime = parseTime(preferences.backedUpUntil);
  return writing
    .flatMap(({ createdAt, updatedAt }) => [Date.parse(createdAt), Date.parse(updatedAt)])
    .reduce((oldest, time) => (time > backupTime ? Math.min(oldest, time) : oldest), Infinity);
}

/** Dismissing the reminder postpones it by the same number of days. */
export function isBackupReminderDue(
  oldestUnprotectedTime: number,
  preferences: Preferences,
  now: Date,
): boolean {
  const cutoffTime = subDays(now, BACKUP_REMINDER_DAYS).getTime();
  return (
    oldestUnprotectedTime < cutoffTime &&
    parseTime(preferences.backupReminderDismissedAt) < cutoffTime
  );
}
