import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";

import Icon from "@/components/ui/Icon";
import { DARK_INK, SHADOWS, WHITE } from "@/constants/colors";
import type { TileBounds } from "@/domain/boards/tileBounds";
import { getHandlePosition, type TileHandle } from "@/domain/boards/tileHandles";

const HANDLE_SIZE = 28;

type Props = { handle: TileHandle; liveBounds: DerivedValue<TileBounds>; scale: number };

export default function SelectionHandle({ handle, liveBounds, scale }: Props): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const bounds = liveBounds.get();
    const { x, y } = getHandlePosition(bounds, handle);
    return {
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        // The resize icon points along the other diagonal.
        { rotate: `${bounds.rotation + 90}deg` },
      ],
    };
  });
  return (
    <Animated.View testID={`${handle}-handle`} style={[styles.handle, positionStyle]}>
      <Icon name={handle === "resize" ? "resize" : "sync"} size={17} customColor={DARK_INK} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: WHITE,
    boxShadow: `${SHADOWS.control}, ${SHADOWS.floating}`,
  },
});
