import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import GradientFill from "@/components/ui/GradientFill";
import Touchable from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { WALLPAPER_COLORS } from "@/constants/widgetPalettes";
import { useTheme } from "@/contexts/ThemeContext";
import type { SlotContent } from "@/domain/widgets/rotation";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";

import SlotSummary from "./SlotSummary";
import WidgetView from "./WidgetView";

const WIDGET_MARGIN = 10;

type Props = {
  config: WidgetConfig;
  content: SlotContent;
  width: number;
  onPressSource: () => void;
};

export default function HomeSlotCard({
  config,
  content,
  width,
  onPressSource,
}: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const isSmall = config.kind === "home-small";
  // A bare widget has the color of the card, so it is shown on a wallpaper.
  const hasWallpaper = config.surface === "bare";
  const margin = hasWallpaper ? SPACING.lg : WIDGET_MARGIN;
  const scale = (width - 2 * margin) / WIDGET_REFERENCE_SIZES["home-medium"].width;
  return (
    <View
      style={[styles.card, isSmall && styles.row, { backgroundColor: colors.raisedBackground }]}
    >
      <Touchable
        label={`${SLOT_LABELS[config.id]} widget: ${content.accessibilityLabel}`}
        onPress={() => onPressSource()}
        style={[styles.stage, { padding: margin }]}
      >
        {hasWallpaper && (
          <GradientFill
            colors={isDark ? WALLPAPER_COLORS.bareDark : WALLPAPER_COLORS.bareLight}
            direction="diagonal"
          />
        )}
        <WidgetView drawing={content} scale={scale} hasShadow />
      </Touchable>
      <SlotSummary
        config={config}
        onPressSource={onPressSource}
        isStacked={isSmall}
        style={[
          isSmall ? styles.besideWidget : styles.underWidget,
          hasWallpaper && (isSmall ? styles.besideWallpaper : styles.underWallpaper),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: RADII.sheet },
  row: { flexDirection: "row" },
  stage: { justifyContent: "center" },
  besideWidget: { flex: 1, alignSelf: "center", padding: WIDGET_MARGIN, paddingLeft: 6 },
  underWidget: { padding: SPACING.md, paddingTop: 2, paddingLeft: SPACING.lg },
  besideWallpaper: { paddingLeft: SPACING.lg },
  underWallpaper: { paddingTop: SPACING.md },
});
