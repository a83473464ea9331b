import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import GradientFill from "@/components/ui/GradientFill";
import Swatch from "@/components/ui/Swatch";
import InlineWidgetView from "@/components/widgets/InlineWidgetView";
import WidgetView from "@/components/widgets/WidgetView";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { WALLPAPER_COLORS } from "@/constants/widgetPalettes";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { WidgetDesign } from "@/domain/widgets/widgetDesign";
import { createWidgetDrawing } from "@/domain/widgets/widgetDrawing";
import { isHomeKind, type WidgetKind } from "@/domain/widgets/widgetSlots";

export const THUMBNAIL_GAP = 4;

const COLUMN_COUNTS: Record<WidgetKind, number> = {
  "home-small": 3,
  "home-medium": 2,
  "lock-small": 4,
  "lock-rect": 2,
  "lock-inline": 1,
};

/** The selection ring of a `Swatch` and its gap, on both sides together. */
const RING_SIZE = 8;
const WALLPAPER_MARGIN = 14;

type Props = {
  label: string;
  design: WidgetDesign;
  kind: WidgetKind;
  affirmation: Affirmation | undefined;
  gridWidth: number;
  isSelected: boolean;
  onPress: () => void;
  /** Shown over the top right corner. */
  action?: ReactNode;
};

/** One choice of `DesignChoices`: the widget as it would look with `design`. */
export default function DesignThumbnail({
  label,
  design,
  kind,
  affirmation,
  gridWidth,
  isSelected,
  onPress,
  action,
}: Props): ReactElement {
  const columnCount = COLUMN_COUNTS[kind];
  const width = Math.floor(
    (gridWidth + RING_SIZE - THUMBNAIL_GAP * (columnCount - 1)) / columnCount,
  );
  const isHome = isHomeKind(kind);
  const margin = RING_SIZE + (isHome ? 0 : WALLPAPER_MARGIN);
  const referenceSize = WIDGET_REFERENCE_SIZES[kind];
  const scale = Math.min(1, (width - margin) / referenceSize.width);
  const drawing = createWidgetDrawing(design, kind, affirmation);
  return (
    <View style={{ width }}>
      <Swatch
        label={label}
        shape="tile"
        isSelected={isSelected}
        onPress={onPress}
        style={{ width, height: referenceSize.height * scale + margin }}
      >
        {!isHome && <GradientFill colors={WALLPAPER_COLORS.lock} direction="diagonal" />}
        {kind === "lock-inline" ? (
          <InlineWidgetView textBlock={drawing.textBlock} scale={scale} />
        ) : (
          <WidgetView drawing={drawing} scale={scale} cornerRadius={0} />
        )}
      </Swatch>
      <AppText
        aria-hidden
        variant={isSelected ? "captionStrong" : "caption"}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.caption}
      >
        {label}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: 2, textAlign: "center" },
  action: { position: "absolute", top: -SPACING.xs, right: -SPACING.xs },
});
