import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "@/components/ui/IconButton";
import { PAYWALL_SKY_COLORS } from "@/constants/premium";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useStatusBarStyle } from "@/hooks/useStatusBarStyle";

import PaywallHero from "./PaywallHero";

type Props = {
  /** Follows `children`, and is scrolled into view when it appears. */
  notices: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

export default function PaywallLayout({ notices, footer, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [skyColor] = PAYWALL_SKY_COLORS[isDark ? "dark" : "light"];
  useStatusBarStyle(isDark);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={{ height: insets.top, backgroundColor: skyColor }} />
      <View style={[styles.close, { top: insets.top + SPACING.xs }]}>
        <IconButton
          icon="close"
          label="Close"
          variant="raised"
          onPress={() => navigation.goBack()}
        />
      </View>
      <ScrollView ref={scrollRef} bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero />
        <View style={styles.body}>{children}</View>
        <View
          style={styles.notices}
          onLayout={({ nativeEvent }) => {
            if (nativeEvent.layout.height > 0) scrollRef.current?.scrollToEnd({ animated: false });
          }}
        >
          {notices}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { position: "absolute", right: SPACING.lg, zIndex: 1 },
  content: { flexGrow: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingTop: SPACING.screen },
  notices: { gap: SPACING.sm, marginTop: SPACING.sm, paddingHorizontal: SPACING.screen },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
