import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { SPACING } from "@/constants/spacing";
import type { TalliedSectionName } from "@/domain/backup/restoredData";
import type { RestoreSummary } from "@/domain/backup/restorePlan";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatCount, formatNumber } from "@/utils/text";

import BackupBanner from "./BackupBanner";
import { formatTally } from "./backupMessages";
import { CONTENT_ROWS } from "./contentRows";

type Props = { summary: RestoreSummary; onDone: () => void };

export default function RestoreResult({ summary, onDone }: Props): ReactElement {
  const { mode, tallies, conflictCount, addedPhotoCount, missingPhotoCount } = summary;
  const title = mode === "merge" ? "Backup merged" : "Backup restored";
  useAnnouncement(title);
  return (
    <>
      <View style={styles.contents}>
        <BackupBanner
          sceneryId="meadow"
          title={title}
          detail="Premium isn’t part of a backup. It comes back through Restore purchases in Settings."
        />
        {conflictCount > 0 && (
          <Notice
            message={`${formatCount(conflictCount, "journal entry", "journal entries")} differed from the backup, so both versions were kept.`}
          />
        )}
        {missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(missingPhotoCount, "photo was", "photos were")} missing from the backup. You’ll see a placeholder instead.`}
          />
        )}
        <RowGroup>
          {(Object.keys(tallies) as TalliedSectionName[]).map((name) => (
            <Row key={name} {...CONTENT_ROWS[name]} description={formatTally(tallies[name])} />
          ))}
          {addedPhotoCount > 0 && (
            <Row {...CONTENT_ROWS.photos} description={`${formatNumber(addedPhotoCount)} added`} />
          )}
        </RowGroup>
      </View>
      <Button label="Go to Today" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  contents: { flexGrow: 1, gap: SPACING.md },
});
