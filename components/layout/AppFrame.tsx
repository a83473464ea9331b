import { PortalHost } from "@rn-primitives/portal";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import ConfirmationDialog from "@/components/ui/ConfirmationDialog";
import Toast from "@/components/ui/Toast";
import { useAppStore } from "@/contexts/StoreContext";

import StorageAlerts from "./StorageAlerts";

type Props = { children: ReactNode };

/** Stacks the screens, the storage alerts under them, then sheets, dialogs and the toast. */
export default function AppFrame({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasOverlay = useAppStore((state) => state.overlayIds.length > 0);
  const hasAlert = useAppStore((state) => state.hasWriteError || state.quarantinedCount > 0);
  return (
    <>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.screens}>
        {/* An alert takes over the bottom inset, so it never covers a control. */}
        <SafeAreaInsetsContext value={hasAlert ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
        <StorageAlerts />
      </View>
      <ConfirmationDialog />
      <PortalHost />
      <Toast />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
