import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import MiniCard from "@/components/onboarding/MiniCard";
import GradientFill from "@/components/ui/GradientFill";
import { SHADOWS } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";
import { PAYWALL_SKY_COLORS, PAYWALL_WIDGET_COLORS } from "@/constants/premium";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useElementSize } from "@/hooks/useElementSize";
import { getReadableTextColor } from "@/utils/contrast";

const WIDGET_RADIUS = 22;

/** The size of the hero, margins included, in which the widgets are drawn at scale 1. */
const REFERENCE_SIZE = { width: 370, height: 184 };

/** Two designed widgets over a sky. It takes the height that the rest of the page leaves. */
export default function PaywallHero(): ReactElement {
  const colorScheme = useTheme().isDark ? "dark" : "light";
  const { solid, gradient } = PAYWALL_WIDGET_COLORS;
  const [size, onLayout] = useElementSize();
  const scale =
    size && Math.min(size.width / REFERENCE_SIZE.width, size.height / REFERENCE_SIZE.height);
  return (
    <View aria-hidden onLayout={onLayout} style={styles.hero}>
      <GradientFill colors={PAYWALL_SKY_COLORS[colorScheme]} />
      {scale !== null && (
        <View style={[styles.widgets, { transform: [{ scale }] }]}>
          <MiniCard
            text="I am calm, and I have time."
            color={solid[colorScheme]}
            fontFace="serifBItalic"
            fontSize={17}
            style={styles.smallWidget}
          />
          <View style={styles.mediumWidget}>
            <View style={styles.mediumSurface}>
              <GradientFill colors={gradient} direction="diagonal" />
            </View>
            <Text
              allowFontScaling={false}
              style={[styles.mediumText, { color: getReadableTextColor(gradient) }]}
            >
              My voice matters.
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", minHeight: 88 },
  widgets: { position: "absolute", width: 300, height: 128 },
  smallWidget: { left: 0, top: 0, width: 122, height: 122, transform: [{ rotate: "-6deg" }] },
  mediumWidget: {
    position: "absolute",
    right: 0,
    bottom: 0,
    justifyContent: "flex-end",
    width: 186,
    height: 96,
    padding: SPACING.lg,
    borderRadius: WIDGET_RADIUS,
    boxShadow: SHADOWS.card,
    transform: [{ rotate: "4deg" }],
  },
  mediumSurface: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    borderRadius: WIDGET_RADIUS,
  },
  mediumText: { fontFamily: FONT_FAMILIES.serifA, fontSize: 17, lineHeight: 22 },
});
