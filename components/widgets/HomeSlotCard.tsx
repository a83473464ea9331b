import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Touchable from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { useTheme } from "@/contexts/ThemeContext";
import type { SlotContent } from "@/domain/widgets/rotation";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";

import SlotSummary from "./SlotSummary";
import WidgetView from "./WidgetView";

const CARD_PADDING = 10;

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
  const { colors } = useTheme();
  const isSmall = config.kind === "home-small";
  const scale = (width - 2 * CARD_PADDING) / WIDGET_REFERENCE_SIZES["home-medium"].width;
  return (
    <View
      style={[styles.card, isSmall && styles.row, { backgroundColor: colors.raisedBackground }]}
    >
      <Touchable
        label={`${SLOT_LABELS[config.id]} widget: ${content.accessibilityLabel}`}
        onPress={() => onPressSource()}
      >
        <WidgetView drawing={content} scale={scale} hasShadow />
      </Touchable>
      <SlotSummary
        config={config}
        onPressSource={onPressSource}
        isStacked={isSmall}
        style={isSmall ? styles.besideWidget : styles.underWidget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: CARD_PADDING, borderRadius: RADII.sheet },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  besideWidget: { flex: 1 },
  underWidget: { paddingLeft: 6, paddingRight: 2, paddingBottom: 2 },
});
