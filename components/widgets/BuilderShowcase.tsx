import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { useTheme } from "@/contexts/ThemeContext";
import { createSampleDrawing } from "@/domain/widgets/widgetDrawing";
import { WIDGET_PRESETS } from "@/domain/widgets/widgetPresets";
import { usePremiumNavigation } from "@/hooks/usePremiumNavigation";

import WidgetView from "./WidgetView";

const SAMPLE_TEXTS_BY_PRESET_ID: Record<string, string> = {
  "first-light": "I begin again.",
  "sea-glass": "I trust my pace.",
  nightfall: "Today was enough.",
};

const TITLE = "Make them yours";
const DESCRIPTION = "Design your widgets with Premium.";

/** Shows a user without premium three presets, and leads to the Builder through the Paywall. */
export default function BuilderShowcase({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  const openPremiumScreen = usePremiumNavigation();
  const drawings = WIDGET_PRESETS.flatMap(({ id, design }) => {
    const text = SAMPLE_TEXTS_BY_PRESET_ID[id];
    return text ? createSampleDrawing(design, "home-small", text) : [];
  });
  const freeWidth = width - 2 * SPACING.lg - (drawings.length - 1) * SPACING.sm;
  const scale = freeWidth / drawings.length / WIDGET_REFERENCE_SIZES["home-small"].width;
  return (
    <Touchable
      label={`${TITLE}. ${DESCRIPTION}`}
      onPress={() =>
        openPremiumScreen({ name: "WidgetBuilder", params: { slotId: "home-medium" } })
      }
      style={[styles.card, { backgroundColor: colors.raisedBackground }]}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{TITLE}</AppText>
          <AppText variant="detail" color="secondaryText">
            {DESCRIPTION}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="iconColor" />
      </View>
      <View style={styles.row}>
        {drawings.map((drawing, index) => (
          <WidgetView key={index} drawing={drawing} scale={scale} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
