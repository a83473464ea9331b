import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import Touchable from "@/components/ui/Touchable";
import { WHITE } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";
import { RADII, SPACING } from "@/constants/spacing";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import type { SlotContent } from "@/domain/widgets/rotation";
import { WIDGET_SLOTS, type WidgetSlotId } from "@/domain/widgets/widgetSlots";
import { useDateFormatter } from "@/hooks/useDateFormatter";

import InlineWidgetView from "./InlineWidgetView";
import WidgetView from "./WidgetView";

/** The width of four small slots with their selection rings, at a scale of 1. */
export const LOCK_ROW_WIDTH = 336;

const CLOCK_FORMAT: Intl.DateTimeFormatOptions = { hour: "numeric", minute: "2-digit" };
const CLOCK_FONT_SIZE = 62;

type Props = {
  contents: readonly SlotContent[];
  /** The slots of each row under the clock. */
  rows: readonly (readonly WidgetSlotId[])[];
  date: Date;
  scale: number;
  selectedSlotId?: WidgetSlotId;
  onPressSlot: (slotId: WidgetSlotId) => void;
};

/** The clock and the widgets of a Lock Screen. The parent draws the wallpaper. */
export default function LockScreenPreview({
  contents,
  rows,
  date,
  scale,
  selectedSlotId,
  onPressSlot,
}: Props): ReactElement {
  // The Lock Screen shows no AM or PM.
  const clockText = useDateFormatter(CLOCK_FORMAT)
    .format(date)
    .replace(/^\P{Nd}+|\P{Nd}+$/gu, "");
  const clockSize = CLOCK_FONT_SIZE * scale;

  function renderSlot(slotId: WidgetSlotId): ReactElement | null {
    const content = contents.find((candidate) => candidate.slotId === slotId);
    if (!content) return null;
    const { kind } = WIDGET_SLOTS[slotId];
    return (
      <Touchable
        key={slotId}
        label={`${SLOT_LABELS[slotId]} widget: ${content.accessibilityLabel}`}
        aria-selected={selectedSlotId === undefined ? undefined : slotId === selectedSlotId}
        onPress={() => onPressSlot(slotId)}
        hitSlop={kind === "lock-inline" ? SPACING.sm : 0}
        style={[
          styles.slot,
          kind === "lock-rect" && styles.rectangular,
          kind === "lock-inline" && styles.inline,
          slotId === selectedSlotId && styles.selected,
        ]}
      >
        {kind === "lock-inline" ? (
          <InlineWidgetView textBlock={content.textBlock} date={date} scale={scale} />
        ) : (
          <WidgetView drawing={content} scale={scale} />
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.screen}>
      {renderSlot("lock-inline")}
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.clock, { fontSize: clockSize, lineHeight: clockSize * 1.12 }]}
      >
        {clockText}
      </Text>
      {rows.map((slotIds, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {slotIds.map(renderSlot)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: "center" },
  clock: { color: WHITE, fontFamily: FONT_FAMILIES.sansSemibold, opacity: 0.92 },
  row: { flexDirection: "row", gap: 2, marginTop: 2 },
  slot: { padding: 3, borderWidth: 1.5, borderColor: "transparent", borderRadius: RADII.pill },
  rectangular: { borderRadius: RADII.group + 2 },
  inline: { paddingVertical: 0, paddingHorizontal: SPACING.md },
  selected: { borderColor: WHITE },
});
