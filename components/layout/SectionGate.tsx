import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { SectionName } from "@/domain/appData";
import { getLoadStatus } from "@/state/storageSlice";

type Props = {
  sectionNames: readonly SectionName[];
  /** Completes "Couldn’t open …", such as "your journal". */
  subject: string;
  children: ReactNode;
};

/** Renders `children` once the sections are loaded, and offers Retry after a failed read. */
export default function SectionGate({ sectionNames, subject, children }: Props): ReactElement {
  const { colors } = useTheme();
  const loadStatus = useAppStore((state) => getLoadStatus(state, sectionNames));
  const loadSections = useAppStore((state) => state.loadSections);
  if (loadStatus === "loaded") return <>{children}</>;
  if (loadStatus === "loading") {
    return (
      <ActivityIndicator
        aria-label={`Loading ${subject}`}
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
      <Button label="Retry" onPress={() => loadSections(sectionNames)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
});
