import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import EmptyState from "@/components/ui/EmptyState";
import { SHADOWS } from "@/constants/colors";
import { RADII } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

type Props = { children: ReactNode };

export default function EmptyCard({ children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.raisedBackground }]}>
      <EmptyState title="Your collection is empty" message="One sentence is enough to begin.">
        {children}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, width: "95%", borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
