import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useStatusBarStyle } from "@/hooks/useStatusBarStyle";

type Props = {
  /** Usually a `TabHeader` or a `BackHeader`. */
  header: ReactNode;
  /** Uses the grouped background, for pages of `RowGroup` panels. */
  isGrouped?: boolean;
  /** Scrolls and pads `children`. Leave it off for a screen that brings its own list. */
  isScrollable?: boolean;
  children: ReactNode;
};

export default function PageLayout({
  header,
  isGrouped = false,
  isScrollable = false,
  children,
}: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const backgroundColor = isGrouped ? colors.groupedBackground : colors.background;
  useStatusBarStyle(isDark);
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.xl }]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { marginBottom: bottomInset }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
  },
});
