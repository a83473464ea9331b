import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import GradientFill from "@/components/ui/GradientFill";
import LockScreenPreview, { LOCK_ROW_WIDTH } from "@/components/widgets/LockScreenPreview";
import WidgetView from "@/components/widgets/WidgetView";
import { SPACING } from "@/constants/spacing";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { WALLPAPER_COLORS } from "@/constants/widgetPalettes";
import { useTheme } from "@/contexts/ThemeContext";
import type { SlotContent } from "@/domain/widgets/rotation";
import {
  isHomeKind,
  SMALL_LOCK_SLOT_IDS,
  WIDGET_SLOTS,
  type WidgetSlotId,
} from "@/domain/widgets/widgetSlots";
import type { Size } from "@/utils/geometry";

/** The Lock Screen has room for the rectangular widget and two small ones. */
const RECTANGULAR_ROW: readonly WidgetSlotId[] = ["lock-rect", "lock-small-1", "lock-small-2"];

/** The height of the clock with its two rows of widgets, at a scale of 1. */
const LOCK_PREVIEW_HEIGHT = 180;

type Props = {
  /** What the edited slot shows, which replaces its entry in `contents`. */
  content: SlotContent;
  contents: readonly SlotContent[];
  date: Date;
  maxSize: Size;
  isTinted: boolean;
  showsRectangular: boolean;
  onSelectSlot: (slotId: WidgetSlotId) => void;
  /** The preview controls. */
  children: ReactNode;
};

export default function PreviewStage({
  content,
  contents,
  date,
  maxSize,
  isTinted,
  showsRectangular,
  onSelectSlot,
  children,
}: Props): ReactElement {
  const { isDark } = useTheme();
  const { kind } = WIDGET_SLOTS[content.slotId];
  const isHome = isHomeKind(kind);
  const homeWallpaper = isDark || isTinted ? WALLPAPER_COLORS.homeDark : WALLPAPER_COLORS.homeLight;
  const fullSize = isHome
    ? WIDGET_REFERENCE_SIZES[kind]
    : { width: LOCK_ROW_WIDTH, height: LOCK_PREVIEW_HEIGHT };
  const scale = Math.min(1, maxSize.width / fullSize.width, maxSize.height / fullSize.height);
  return (
    <View style={[styles.stage, !isHome && styles.lockStage]}>
      <GradientFill colors={isHome ? homeWallpaper : WALLPAPER_COLORS.lock} direction="diagonal" />
      {isHome ? (
        <View accessible role="img" aria-label={`Preview: ${content.accessibilityLabel}`}>
          <WidgetView drawing={content} scale={scale} isTinted={isTinted} hasShadow />
        </View>
      ) : (
        <LockScreenPreview
          contents={[content, ...contents]}
          rows={[showsRectangular ? RECTANGULAR_ROW : SMALL_LOCK_SLOT_IDS]}
          date={date}
          scale={scale}
          selectedSlotId={content.slotId}
          onPressSlot={onSelectSlot}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.screen,
    paddingBottom: SPACING.md,
  },
  lockStage: { gap: SPACING.md, paddingTop: SPACING.md },
});
