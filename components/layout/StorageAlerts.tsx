import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Notice from "@/components/ui/Notice";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useAppActivity } from "@/hooks/useAppActivity";
import { formatCount } from "@/utils/text";

const RETRY_INTERVAL_MS = 10_000;

/** Reports a failed write, which it also retries, and records that failed validation. */
export default function StorageAlerts(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const hasWriteError = useAppStore((state) => state.hasWriteError);
  const quarantinedCount = useAppStore((state) => state.quarantinedCount);
  const flushChanges = useAppStore((state) => state.flushChanges);
  const dismissQuarantineNotice = useAppStore((state) => state.dismissQuarantineNotice);

  useAppActivity(() => void flushChanges());

  useEffect(() => {
    if (!hasWriteError) return;
    const intervalId = setInterval(flushChanges, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasWriteError, flushChanges]);

  if (!hasWriteError && quarantinedCount === 0) return null;
  return (
    <View style={[styles.alerts, { paddingBottom: insets.bottom + SPACING.sm }]}>
      {hasWriteError ? (
        <Notice
          isPinned
          tone="error"
          title="Your changes aren’t saved yet"
          message="Keep Mornleaf open, and free up some space."
          action={{ label: "Retry", onPress: flushChanges }}
        />
      ) : (
        <Notice
          isPinned
          tone="warning"
          title={`${formatCount(quarantinedCount, "saved item")} couldn’t be read`}
          message="The damaged data was set aside, not deleted. Everything else is here."
          onDismiss={dismissQuarantineNotice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { padding: SPACING.sm },
});
