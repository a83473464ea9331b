import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import GradientFill from "@/components/ui/GradientFill";
import { BLACK } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { getHeaderTextColor, PHOTO_SCRIM_OPACITY } from "@/domain/card/cardBackground";
import { isSceneryId } from "@/domain/card/cardStyle";
import { getGreeting } from "@/domain/card/greeting";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useStatusBarStyle } from "@/hooks/useStatusBarStyle";
import { isDarkColor } from "@/utils/color";

const DATE_FORMAT = { weekday: "long", day: "numeric", month: "long" } as const;
const SCRIM_OPACITIES = [PHOTO_SCRIM_OPACITY, PHOTO_SCRIM_OPACITY, PHOTO_SCRIM_OPACITY, 0.2, 0];

type Props = { now: Date; background: string; actions?: ReactNode };

export default function TodayHeader({ now, background, actions }: Props): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const dateFormatter = useDateFormatter(DATE_FORMAT);
  const color = getHeaderTextColor(background, isDark);
  useStatusBarStyle(!isDarkColor(color));
  return (
    <View>
      {!isSceneryId(background) && (
        <View style={styles.scrim}>
          <GradientFill colors={SCRIM_OPACITIES.map(() => BLACK)} opacities={SCRIM_OPACITIES} />
        </View>
      )}
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
        <View style={styles.titles}>
          <AppText
            variant="overline"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={{ color }}
          >
            {dateFormatter.format(now)}
          </AppText>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.1} style={{ color }}>
            {getGreeting(now)}
          </AppText>
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Twice the header's height: its upper half has full opacity, and its lower half fades out.
  scrim: { position: "absolute", width: "100%", height: "200%", pointerEvents: "none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
  },
  titles: { flex: 1 },
});
