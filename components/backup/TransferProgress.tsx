import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ProgressBar from "@/components/ui/ProgressBar";
import { SPACING } from "@/constants/spacing";

type Props = {
  label: string;
  /** From 0 to 1. A transfer at 1 cannot be cancelled. */
  progress: number;
  onCancel: () => void;
};

export default function TransferProgress({ label, progress, onCancel }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="detailMedium" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {Math.round(progress * 100)}%
        </AppText>
      </View>
      <ProgressBar label={label} progress={progress} />
      <Button
        label="Cancel"
        variant="tinted"
        isDisabled={progress === 1}
        onPress={onCancel}
        style={styles.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.md },
  labels: { flexDirection: "row", gap: SPACING.md },
  label: { flex: 1 },
  cancel: { marginTop: SPACING.sm },
});
