import type { ReactElement } from "react";
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { BOARD_WIDTH } from "@/constants/boards";
import type { TileAdjustment } from "@/domain/boards/tileAdjustments";
import { getCenter } from "@/domain/boards/tileBounds";
import type { Tile } from "@/domain/boards/visionBoard";
import type { TileDraft } from "@/hooks/useCanvasGestures";
import { useLiveBounds } from "@/hooks/useLiveBounds";

import { ADJUSTMENT_ROWS } from "./adjustmentControls";
import TileContent from "./TileContent";

const ADJUSTMENT_CONTROLS = ADJUSTMENT_ROWS.flatMap((row) => row.controls);
const ACCESSIBILITY_ACTIONS = [
  { name: "activate", label: "Select" },
  ...ADJUSTMENT_CONTROLS.map(({ name, label }) => ({ name, label })),
];

type Props = {
  tile: Tile;
  label: string;
  scale: number;
  draft: SharedValue<TileDraft>;
  isSelected: boolean;
  onActivate: (tileId: string) => void;
  onAdjust: (tile: Tile, adjustment: TileAdjustment) => void;
};

/**
 * The outer view is as wide as the board and is scaled to the live width on the UI thread. The
 * inner view has the saved size and the inverse scale. Saving a new size then changes only what
 * React owns, so the two threads cannot disagree for a frame.
 */
export default function CanvasTile({
  tile,
  label,
  scale,
  draft,
  isSelected,
  onActivate,
  onAdjust,
}: Props): ReactElement {
  const liveBounds = useLiveBounds(tile, draft);
  const liveStyle = useAnimatedStyle(() => {
    const bounds = liveBounds.get();
    const center = getCenter(bounds);
    return {
      transform: [
        { translateX: center.x * scale },
        { translateY: center.y * scale },
        { rotate: `${bounds.rotation}deg` },
        { scale: bounds.w / BOARD_WIDTH },
      ],
    };
  });
  const width = BOARD_WIDTH * scale;
  const height = (width * tile.h) / tile.w;

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const control = ADJUSTMENT_CONTROLS.find(({ name }) => name === nativeEvent.actionName);
    if (!control) return onActivate(tile.id);
    onAdjust(tile, control.name);
    AccessibilityInfo.announceForAccessibility(`${control.label}, done`);
  }

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint="Shows the tools for this tile below the board"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={runAction}
      onAccessibilityTap={() => onActivate(tile.id)}
      style={[styles.tile, { left: -width / 2, top: -height / 2, width, height }, liveStyle]}
    >
      <TileContent
        tile={tile}
        scale={scale}
        style={{ transform: [{ scale: BOARD_WIDTH / tile.w }] }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
