import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import ErrorBoundary from "@/components/layout/ErrorBoundary";
import SectionGate from "@/components/layout/SectionGate";
import DeferredLoader from "@/components/startup/DeferredLoader";
import EntitlementRefresher from "@/components/startup/EntitlementRefresher";
import WidgetSynchronizer from "@/components/startup/WidgetSynchronizer";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useBundledFonts } from "@/hooks/useBundledFonts";

import RootNavigator from "./navigation/RootNavigator";

/** Holds the splash screen until the fonts and the sections of the first card have been read. */
export default function AppContent(): ReactElement | null {
  const { colors } = useTheme();
  const areFontsReady = useBundledFonts();
  const loadStartupSections = useAppStore((state) => state.loadStartupSections);
  const [isDataReady, setIsDataReady] = useState(false);

  useEffect(() => {
    void loadStartupSections().then(() => setIsDataReady(true));
  }, [loadStartupSections]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!areFontsReady || !isDataReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <ErrorBoundary>
        <SectionGate sectionNames={["preferences"]} subject="Mornleaf">
          <RootNavigator />
        </SectionGate>
        <WidgetSynchronizer />
      </ErrorBoundary>
      <DeferredLoader />
      <EntitlementRefresher />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
