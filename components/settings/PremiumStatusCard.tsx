import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import BrandMark from "@/components/icons/BrandMark";
import AppText from "@/components/ui/AppText";
import GradientFill from "@/components/ui/GradientFill";
import { PAYWALL_SKY_COLORS } from "@/constants/premium";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

type Props = { title: string; description: string };

export default function PremiumStatusCard({ title, description }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.card}>
      <GradientFill colors={PAYWALL_SKY_COLORS[isDark ? "dark" : "light"]} direction="diagonal" />
      <View style={[styles.badge, { backgroundColor: colors.raisedBackground }]}>
        <BrandMark size={38} color={colors.primaryColor} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="detail">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    overflow: "hidden",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.screen,
    borderRadius: RADII.group,
  },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    borderRadius: RADII.pill,
  },
  text: { flex: 1, gap: 2 },
  title: { fontSize: 22, lineHeight: 28 },
});
