import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import {
  countBackupContents,
  countEntriesMissingFromBackup,
  countReplacedContents,
} from "@/domain/backup/backupContents";
import type { Backup } from "@/domain/backup/backupFormat";
import type { RestoreMode } from "@/domain/backup/restorePlan";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { formatNumber } from "@/utils/text";

import BackupBanner from "./BackupBanner";
import { describeReplacement, formatCollectionCounts } from "./backupMessages";
import { CONTENT_ROWS } from "./contentRows";

const DATE_OPTIONS: Intl.DateTimeFormatOptions = { year: "numeric", month: "long", day: "numeric" };

/** On a small phone the dialog's confirm button opens next to the Replace button. */
const DOUBLE_TAP_INTERVAL_MS = 600;

type Props = {
  backup: Backup;
  fileName: string;
  /** The restore that is being stored, if any. */
  activeMode: RestoreMode | null;
  hasFailed: boolean;
  onRestore: (mode: RestoreMode) => void;
};

export default function RestorePreview({
  backup,
  fileName,
  activeMode,
  hasFailed,
  onRestore,
}: Props): ReactElement {
  const dateFormatter = useDateFormatter(DATE_OPTIONS);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const isOnboarding = useAppStore((state) => !state.preferences.hasCompletedOnboarding);
  const replacedCounts = useAppStore(useShallow((state) => countReplacedContents(state, backup)));
  const localEntries = useAppStore((state) => state.journalEntries);
  const counts = countBackupContents(backup);
  const isFreshInstall =
    isOnboarding && Object.values(replacedCounts).every((count) => count === 0);

  async function confirmReplace(): Promise<void> {
    const missingEntryCount = countEntriesMissingFromBackup(localEntries, backup);
    const isConfirmed = await requestConfirmation({
      title: "Replace what’s on this phone?",
      message: describeReplacement(replacedCounts, backup, missingEntryCount),
      confirmLabel: "Remove and replace",
      isDestructive: true,
      confirmDelayMs: DOUBLE_TAP_INTERVAL_MS,
    });
    if (isConfirmed) onRestore("replace");
  }

  function getBusyProps(mode: RestoreMode): { isBusy: boolean; isDisabled: boolean } {
    return { isBusy: activeMode === mode, isDisabled: activeMode !== null && activeMode !== mode };
  }

  return (
    <>
      <View style={styles.contents}>
        <BackupBanner
          sceneryId="mist"
          title={formatCollectionCounts(counts)}
          detail={
            backup.createdAt
              ? `Backed up on ${dateFormatter.format(new Date(backup.createdAt))}`
              : fileName
          }
        />
        <RowGroup>
          <Row {...CONTENT_ROWS.journalEntries} value={formatNumber(counts.journalEntries)} />
          {counts.journalDrafts > 0 && (
            <Row {...CONTENT_ROWS.journalDrafts} value={formatNumber(counts.journalDrafts)} />
          )}
          <Row {...CONTENT_ROWS.visionBoards} value={formatNumber(counts.visionBoards)} />
          <Row {...CONTENT_ROWS.photos} value={formatNumber(counts.photos)} />
        </RowGroup>
      </View>
      <View style={styles.choices}>
        {hasFailed && (
          <Notice
            tone="error"
            title="The backup couldn’t be restored"
            message="Nothing has changed. Your phone may be out of space. Free some up, then try again."
          />
        )}
        {isFreshInstall ? (
          <Button
            label="Restore"
            {...getBusyProps("replace")}
            onPress={() => onRestore("replace")}
          />
        ) : (
          <>
            <View style={styles.choice}>
              <Button label="Merge" {...getBusyProps("merge")} onPress={() => onRestore("merge")} />
              <AppText variant="detail" color="secondaryText" isCentered>
                Keeps what you have and adds what’s missing.
              </AppText>
            </View>
            <View style={styles.choice}>
              <Button
                label="Replace"
                variant="destructive"
                {...getBusyProps("replace")}
                onPress={confirmReplace}
              />
              <AppText variant="detail" color="secondaryText" isCentered>
                Swaps what you have for this backup.
              </AppText>
            </View>
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  contents: { flexGrow: 1, gap: SPACING.md },
  choices: { gap: SPACING.lg },
  choice: { gap: SPACING.sm },
});
