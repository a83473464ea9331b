import { subDays } from "date-fns/subDays";

import { BACKUP_REMINDER_DAYS } from "@/constants/backup";
import type { AppData } from "@/domain/appData";

type ReminderData = Pick<AppData, "journalEntries" | "journalDrafts" | "preferences">;

function parseTime(timestamp: string | null): number {
  return timestamp === null ? -Infinity : Date.parse(timestamp);
}

/** Returns the time of the oldest writing that is in no backup, or Infinity if there is none. */
function getOldestUnprotectedTime(data: ReminderData): number {
  const backupTime = parseTime(data.preferences.backedUpUntil);
  return [...data.journalEntries, ...data.journalDrafts]
    .flatMap(({ createdAt, updatedAt }) => [Date.parse(createdAt), Date.parse(updatedAt)])
    .reduce((oldest, time) => (time > backupTime ? Math.min(oldest, time) : oldest), Infinity);
}

export function isAllWritingBackedUp(data: ReminderData): boolean {
  return getOldestUnprotectedTime(data) === Infinity;
}

/** Dismissing the reminder postpones it by the same number of days. */
export function isBackupReminderDue(data: ReminderData, now: Date): boolean {
  const cutoffTime = subDays(now, BACKUP_REMINDER_DAYS).getTime();
  return (
    parseTime(data.preferences.backupReminderDismissedAt) < cutoffTime &&
    getOldestUnprotectedTime(data) < cutoffTime
  );
}
