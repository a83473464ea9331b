import { getOldestUnprotectedTime, isBackupReminderDue } from "@/domain/backup/backupReminder";
import { DEFAULT_PREFERENCES } from "@/domain/preferences/preferences";

const NOW = new Date(2027, 5, 1, 12);

function getTimestamp(daysAgo) {
  return daysAgo === undefined ? null : new Date(2027, 5, 1 - daysAgo, 12).toISOString();
}

it.each([
  [false, "writing of 30 days", { created: 30 }],
  [true, "writing of 31 days", { created: 31 }],
  [true, "old writing with a recent edit and no backup", { created: 60, updated: 1 }],
  [false, "old writing in a backup", { created: 60, backedUp: 50 }],
  [true, "an old edit made after the backup", { created: 60, backedUp: 50, updated: 40 }],
  [false, "a recent edit made after the backup", { created: 60, backedUp: 50, updated: 5 }],
  [false, "a dismissal 30 days ago", { created: 90, dismissed: 30 }],
  [true, "a dismissal 31 days ago", { created: 90, dismissed: 31 }],
])("returns %s for %s", (expected, _description, { created, updated, backedUp, dismissed }) => {
  const times = { createdAt: getTimestamp(created), updatedAt: getTimestamp(updated ?? created) };
  const preferences = {
    ...DEFAULT_PREFERENCES,
    backedUpUntil: getTimestamp(backedUp),
    backupReminderDismissedAt: getTimestamp(dismissed),
  };
  const oldestTime = getOldestUnprotectedTime([times], preferences);
  expect(isBackupReminderDue(oldestTime, preferences, NOW)).toBe(expected);
});
