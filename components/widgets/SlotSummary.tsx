import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/spacing";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { useAppStore } from "@/contexts/StoreContext";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";
import { getSourceSummary } from "@/domain/widgets/widgetMessages";
import { useIsPremium } from "@/hooks/useIsPremium";
import { usePremiumNavigation } from "@/hooks/usePremiumNavigation";

import { useSlotSource } from "./useSlotSource";

type Props = {
  config: WidgetConfig;
  onPressSource: () => void;
  /** Puts the Design button under the text instead of beside it. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The name and source of a slot, and its way into the Builder. */
export default function SlotSummary({
  config,
  onPressSource,
  isStacked = false,
  style,
}: Props): ReactElement {
  const categories = useAppStore((state) => state.categories);
  const isPremium = useIsPremium();
  const openPremiumScreen = usePremiumNavigation();
  const label = SLOT_LABELS[config.id];
  const sourceSummary = getSourceSummary(useSlotSource(config), categories);
  return (
    <View style={[isStacked ? styles.stacked : styles.row, style]}>
      <Touchable
        label={`${label} source: ${sourceSummary}`}
        onPress={() => onPressSource()}
        style={[styles.source, !isStacked && styles.fill]}
      >
        <View style={styles.title}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <Icon name="chevron-down" size={15} color="iconColor" />
        </View>
        <AppText variant="detail" color="secondaryText" numberOfLines={3}>
          {sourceSummary}
        </AppText>
      </Touchable>
      <Button
        label="Design"
        accessibilityLabel={isPremium ? `Design ${label}` : `Design ${label}, locked`}
        icon={isPremium ? undefined : "lock-closed-outline"}
        variant="tinted"
        isCompact
        onPress={() => openPremiumScreen({ name: "WidgetBuilder", params: { slotId: config.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stacked: { alignItems: "flex-start", gap: SPACING.md },
  source: { justifyContent: "center", maxWidth: "100%", minHeight: SIZES.touchTarget },
  fill: { flex: 1 },
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 },
});
