import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { BOARD_HEIGHT, BOARD_WIDTH, GUIDE_COLOR } from "@/constants/boards";
import { DARK_INK, WHITE } from "@/constants/colors";
import { HANDLE_OFFSET, TILE_HANDLES } from "@/domain/boards/tileHandles";
import type { Tile } from "@/domain/boards/visionBoard";
import type { TileDraft } from "@/hooks/useCanvasGestures";
import { useLiveBounds } from "@/hooks/useLiveBounds";

import SelectionHandle from "./SelectionHandle";

type Props = { tile: Tile; scale: number; draft: SharedValue<TileDraft> };

/** Fills the board with the outline, handles and center guides of the selected tile. */
export default function SelectionOverlay({ tile, scale, draft }: Props): ReactElement {
  const liveBounds = useLiveBounds(tile, draft);
  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, w, h, rotation } = liveBounds.get();
    return {
      left: (x - HANDLE_OFFSET) * scale,
      top: (y - HANDLE_OFFSET) * scale,
      width: (w + 2 * HANDLE_OFFSET) * scale,
      height: (h + 2 * HANDLE_OFFSET) * scale,
      transform: [{ rotate: `${rotation}deg` }],
    };
  });
  const verticalGuideStyle = useAnimatedStyle(() => {
    const bounds = draft.get()?.bounds;
    return { opacity: bounds && bounds.x === (BOARD_WIDTH - bounds.w) / 2 ? 1 : 0 };
  });
  const horizontalGuideStyle = useAnimatedStyle(() => {
    const bounds = draft.get()?.bounds;
    return { opacity: bounds && bounds.y === (BOARD_HEIGHT - bounds.h) / 2 ? 1 : 0 };
  });
  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.guide, styles.verticalGuide, verticalGuideStyle]} />
      <Animated.View style={[styles.guide, styles.horizontalGuide, horizontalGuideStyle]} />
      <Animated.View style={[styles.outline, outlineStyle]} />
      {TILE_HANDLES.map((handle) => (
        <SelectionHandle key={handle} handle={handle} liveBounds={liveBounds} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  guide: { position: "absolute", backgroundColor: GUIDE_COLOR },
  verticalGuide: { left: "50%", width: 1, height: "100%" },
  horizontalGuide: { top: "50%", width: "100%", height: 1 },
  // Two colors, so that it shows on any photo.
  outline: {
    position: "absolute",
    borderWidth: 1.5,
    borderColor: DARK_INK,
    borderRadius: 3,
    outlineStyle: "solid",
    outlineWidth: 1,
    outlineColor: WHITE,
  },
});
