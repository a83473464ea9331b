import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";

import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";
import { getOldestUnprotectedTime, isBackupReminderDue } from "@/domain/backup/backupReminder";
import { useCurrentTime } from "@/hooks/useCurrentTime";

export default function BackupReminder(): ReactElement | null {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const dismissBackupReminder = useAppStore((state) => state.dismissBackupReminder);
  const preferences = useAppStore((state) => state.preferences);
  const entries = useAppStore((state) => state.journalEntries);
  const drafts = useAppStore((state) => state.journalDrafts);
  // Drafts change on every keystroke, which must not scan the entries again.
  const entryTime = useMemo(
    () => getOldestUnprotectedTime(entries, preferences),
    [entries, preferences],
  );
  const draftTime = getOldestUnprotectedTime(drafts, preferences);
  if (!isBackupReminderDue(Math.min(entryTime, draftTime), preferences, now)) return null;
  return (
    <Notice
      title="Keep a copy of your journal"
      message="Some of what you wrote over a month ago is only on this phone."
      action={{ label: "Back up now", onPress: () => navigation.navigate("Backup") }}
      onDismiss={dismissBackupReminder}
    />
  );
}
