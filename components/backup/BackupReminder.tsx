import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";
import { isBackupReminderDue } from "@/domain/backup/backupReminder";
import { useCurrentTime } from "@/hooks/useCurrentTime";

export default function BackupReminder(): ReactElement | null {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const dismissBackupReminder = useAppStore((state) => state.dismissBackupReminder);
  const data = useAppStore(
    useShallow(({ journalEntries, journalDrafts, preferences }) => ({
      journalEntries,
      journalDrafts,
      preferences,
    })),
  );
  if (!isBackupReminderDue(data, now)) return null;
  return (
    <Notice
      title="Keep a copy of your journal"
      message="Some of what you wrote over a month ago is only on this phone."
      action={{ label: "Back up now", onPress: () => navigation.navigate("Backup") }}
      onDismiss={dismissBackupReminder}
    />
  );
}
