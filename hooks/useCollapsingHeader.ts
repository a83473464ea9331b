import { useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { clampNumber } from "@/utils/numbers";

/** How far the list scrolls in one direction before the header follows. */
const SCROLL_THRESHOLD = 24;
const DURATION_MS = 200;

interface CollapsingHeader {
  headerStyle: AnimatedStyle<ViewStyle>;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Slides a header up by `collapsibleHeight` when its list scrolls down, and back on the way up. */
export function useCollapsingHeader(collapsibleHeight: number): CollapsingHeader {
  const isCollapsed = useSharedValue(false);
  const anchorOffset = useRef(0);
  const headerStyle = useAnimatedStyle(() => {
    const translateY = isCollapsed.get() ? -collapsibleHeight : 0;
    return { transform: [{ translateY: withTiming(translateY, { duration: DURATION_MS }) }] };
  });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // The bounce past either end is not a change of direction.
    const offset = clampNumber(contentOffset.y, 0, contentSize.height - layoutMeasurement.height);
    const distance = offset - anchorOffset.current;
    const isNearTop = offset < collapsibleHeight;
    if (!isNearTop && Math.abs(distance) < SCROLL_THRESHOLD) return;
    anchorOffset.current = offset;
    isCollapsed.set(!isNearTop && distance > 0);
  }

  return { headerStyle, handleScroll };
}
