import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PHRASE_HIT_SLOP } from "@/constants/cloudLimits";
import type { CloudPhrase } from "@/domain/cloud/cloudLayout";
import { getPhrasePosition, type PhrasePath } from "@/domain/cloud/cloudMotion";
import { clampToStage } from "@/domain/cloud/phraseDrop";
import type { Point, Size } from "@/utils/geometry";

import type { CloudAnimation } from "./useCloudAnimation";

const DRAG_SCALE_INCREASE = 0.06;

interface PhraseDrag {
  dragGesture: PanGesture;
  positionStyle: AnimatedStyle<ViewStyle>;
}

/** Positions a phrase on the UI thread: along `path`, or under the finger while it is dragged. */
export function usePhraseDrag(
  { id, width, height }: CloudPhrase,
  path: PhrasePath,
  stageSize: Size,
  { cycleProgress, weights, transition }: CloudAnimation,
  onDrop: (position: Point) => void,
): PhraseDrag {
  const currentPath = useSharedValue(path);
  const dragOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const dragPosition = useSharedValue<Point>({ x: 0, y: 0 });
  /** 1 while the finger sets the position, and 0 while the path does. */
  const dragWeight = useSharedValue(0);

  useEffect(() => currentPath.set(withTiming(path, transition)), [currentPath, path, transition]);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getPhrasePosition(currentPath.get(), weights.get(), cycleProgress.get());
    const weight = dragWeight.get();
    return {
      transform: [
        { translateX: x + (dragPosition.get().x - x) * weight },
        { translateY: y + (dragPosition.get().y - y) * weight },
        { scale: 1 + DRAG_SCALE_INCREASE * weight },
      ],
    };
  });

  function followPointer(translationX: number, translationY: number): void {
    "worklet";
    const { x, y } = dragOrigin.get();
    const position = { x: x + translationX, y: y + translationY };
    dragPosition.set(clampToStage(position, { width, height }, stageSize));
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`phrase-drag-${id}`)
    .hitSlop(PHRASE_HIT_SLOP)
    .onStart(({ translationX, translationY }) => {
      dragOrigin.set(getPhrasePosition(currentPath.get(), weights.get(), cycleProgress.get()));
      followPointer(translationX, translationY);
      dragWeight.set(1);
    })
    .onUpdate(({ translationX, translationY }) => followPointer(translationX, translationY))
    .onEnd(() => {
      const position = dragPosition.get();
      currentPath.set({ ...currentPath.get(), ...position });
      dragWeight.set(withTiming(0, transition));
      scheduleOnRN(onDrop, position);
    });

  return { dragGesture, positionStyle };
}
