import { useEffect, useState } from "react";
import {
  ReduceMotion,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from "react-native-reanimated";

import {
  CYCLE_DURATION_MS,
  getMotionWeights,
  type MotionWeights,
} from "@/domain/cloud/cloudMotion";
import type { CloudSettings } from "@/domain/cloud/cloudSettings";

import { useAppActivity } from "./useAppActivity";

const SMOOTH_TRANSITION = { duration: 300, reduceMotion: ReduceMotion.Never };
const INSTANT_TRANSITION = { reduceMotion: ReduceMotion.Always };

export interface CloudAnimation {
  /** Runs from 0 to 1 and wraps around. */
  cycleProgress: SharedValue<number>;
  weights: SharedValue<MotionWeights>;
  /** The timing of every change of position, which is instant under Reduce Motion. */
  transition: WithTimingConfig;
}

/** Advances the Cloud's motion on the UI thread, and only while it can be seen. */
export function useCloudAnimation(
  { motion, speed }: Pick<CloudSettings, "motion" | "speed">,
  { isMotionReduced, isVisible }: { isMotionReduced: boolean; isVisible: boolean },
): CloudAnimation {
  const [isAppActive, setIsAppActive] = useState(true);
  useAppActivity(setIsAppActive);
  const activeMotion = isMotionReduced ? "still" : motion;
  const transition = isMotionReduced ? INSTANT_TRANSITION : SMOOTH_TRANSITION;
  const isRunning = activeMotion !== "still" && isVisible && isAppActive;

  const cycleProgress = useSharedValue(0);
  const weights = useSharedValue(getMotionWeights("still"));
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    "worklet";
    const elapsedProgress = ((timeSincePreviousFrame ?? 0) * speed) / CYCLE_DURATION_MS;
    cycleProgress.set((cycleProgress.get() + elapsedProgress) % 1);
  }, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
  useEffect(
    () => weights.set(withTiming(getMotionWeights(activeMotion), transition)),
    [weights, activeMotion, transition],
  );

  return { cycleProgress, weights, transition };
}
