import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useTransferTask } from "@/hooks/useTransferTask";
import type { ExportDestination, ExportResult } from "@/state/backupSlice";

import ExportNotice from "./ExportNotice";
import TransferProgress from "./TransferProgress";

export default function ExportPanel(): ReactElement {
  const { colors } = useTheme();
  const exportBackup = useAppStore((state) => state.exportBackup);
  const { progress, runTransfer, cancelTransfer } = useTransferTask();
  const [result, setResult] = useState<ExportResult | null>(null);

  async function startExport(destination: ExportDestination): Promise<void> {
    setResult(null);
    setResult(await runTransfer((task) => exportBackup(destination, task)));
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.raisedBackground }]}>
      <AppText variant="detail" color="secondaryText">
        One file holds everything you made here, photos included.
      </AppText>
      {result && <ExportNotice result={result} />}
      {progress === null ? (
        <View style={styles.buttons}>
          <Button
            label="Share backup"
            icon="share-outline"
            onPress={() => startExport("shareSheet")}
          />
          <Button
            label="Save to a folder"
            icon="folder-outline"
            variant="tinted"
            onPress={() => startExport("directory")}
          />
        </View>
      ) : (
        <TransferProgress
          label={progress < 1 ? "Creating your backup" : "Handing over the file"}
          progress={progress}
          onCancel={cancelTransfer}
        />
      )}
      <View style={styles.note}>
        <Icon name="lock-open-outline" size={16} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" style={styles.noteText}>
          The file is not encrypted. Anyone who has it can read your journal, so keep it somewhere
          private.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.group },
  buttons: { gap: SPACING.sm },
  note: { flexDirection: "row", gap: SPACING.sm },
  noteText: { flex: 1 },
});
