import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHADOWS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import AppText from "./AppText";
import Overlay from "./Overlay";

type Props = {
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons, and any field above them. For a yes or no question, call `requestConfirmation`. */
  children: ReactNode;
};

export default function Dialog({ title, message, onClose, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.center, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          entering={FadeIn.duration(180)}
          exiting={FadeOut.duration(150)}
          style={[styles.panel, { backgroundColor: colors.raisedBackground }]}
        >
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: "center", padding: SPACING.xl, pointerEvents: "box-none" },
  panel: { flexShrink: 1, borderRadius: RADII.sheet, boxShadow: SHADOWS.floating },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  actions: { gap: SPACING.xs, marginTop: SPACING.md },
});
