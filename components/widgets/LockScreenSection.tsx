import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import GradientFill from "@/components/ui/GradientFill";
import Icon from "@/components/ui/Icon";
import LabeledSection from "@/components/ui/LabeledSection";
import Notice from "@/components/ui/Notice";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { RADII, SPACING } from "@/constants/spacing";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { WALLPAPER_COLORS } from "@/constants/widgetPalettes";
import type { SlotContent } from "@/domain/widgets/rotation";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";
import {
  LOCK_SLOT_IDS,
  SMALL_LOCK_SLOT_IDS,
  type WidgetSlotId,
} from "@/domain/widgets/widgetSlots";

import LockScreenPreview, { LOCK_ROW_WIDTH } from "./LockScreenPreview";
import SlotSummary from "./SlotSummary";

const PREVIEW_ROWS = [SMALL_LOCK_SLOT_IDS, ["lock-rect"]] as const;

type Props = {
  contents: readonly SlotContent[];
  now: Date;
  width: number;
  /** Returns null for a locked slot. */
  getConfig: (slotId: WidgetSlotId) => WidgetConfig | null;
  onPressSource: (slotId: WidgetSlotId) => void;
};

export default function LockScreenSection({
  contents,
  now,
  width,
  getConfig,
  onPressSource,
}: Props): ReactElement {
  const navigation = useNavigation();

  function openSlot(slotId: WidgetSlotId): void {
    if (getConfig(slotId)) onPressSource(slotId);
    else navigation.navigate("Paywall");
  }

  const smallContents = contents.filter(({ slotId }) => SMALL_LOCK_SLOT_IDS.includes(slotId));
  const hasRepeatedText = smallContents.some(
    ({ slotId, affirmationId }) =>
      affirmationId !== null &&
      affirmationId !== getConfig(slotId)?.affirmationId &&
      smallContents.some(
        (other) => other.slotId !== slotId && other.affirmationId === affirmationId,
      ),
  );

  function renderSlotRow(slotId: WidgetSlotId): ReactElement {
    const config = getConfig(slotId);
    return config ? (
      <SlotSummary
        key={slotId}
        config={config}
        onPressSource={() => openSlot(slotId)}
        style={styles.row}
      />
    ) : (
      <Row
        key={slotId}
        label={SLOT_LABELS[slotId]}
        description="Unlock with Premium"
        trailing={<Icon name="lock-closed-outline" size={19} color="iconColor" />}
        onPress={() => openSlot(slotId)}
      />
    );
  }

  return (
    <LabeledSection label="Lock Screen">
      <View style={styles.wallpaper}>
        <GradientFill colors={WALLPAPER_COLORS.lock} direction="diagonal" />
        <LockScreenPreview
          contents={contents}
          rows={PREVIEW_ROWS}
          date={now}
          scale={Math.min(1, (width - SPACING.lg) / LOCK_ROW_WIDTH)}
          onPressSlot={openSlot}
        />
      </View>
      {hasRepeatedText && (
        <Notice message="Some slots show the same words. Give them more short affirmations, such as “I am safe”, and each shows its own." />
      )}
      <RowGroup>{LOCK_SLOT_IDS.map(renderSlotRow)}</RowGroup>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  wallpaper: { paddingVertical: SPACING.md, overflow: "hidden", borderRadius: RADII.sheet },
  row: { paddingVertical: 10 },
});
