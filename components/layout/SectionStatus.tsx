import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

type Props = { hasFailed: boolean; subject: string; onRetry: () => void };

/** Stands in for stored data that is still loading or could not be read. */
export default function SectionStatus({ hasFailed, subject, onRetry }: Props): ReactElement {
  const { colors } = useTheme();
  if (!hasFailed) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={`Loading ${subject}`}
        color={colors.primaryColor}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      title={`Couldn’t open ${subject}`}
      message="Your phone’s storage didn’t answer. Nothing has been changed or deleted."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
