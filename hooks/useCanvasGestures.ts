import { useEffect } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { SIZES } from "@/constants/spacing";
import type { BoardLayout } from "@/domain/boards/boardLayout";
import {
  moveBounds,
  rotateBounds,
  scaleBounds,
  snapPosition,
  snapRotation,
  type TileBounds,
} from "@/domain/boards/tileBounds";
import { dragResizeHandle, dragRotateHandle } from "@/domain/boards/tileHandles";
import { findPinchTarget, findTouchTarget, type TouchTarget } from "@/domain/boards/tileHitTest";
import type { Tile } from "@/domain/boards/visionBoard";
import type { Point } from "@/utils/geometry";
import { playLightHaptic } from "@/utils/haptics";

const TAP_TOLERANCE = 6;

/** The bounds that a gesture gives a tile, until the saved tile has them. */
export type TileDraft = { tileId: string; bounds: TileBounds } | null;

interface CanvasGestureOptions {
  /** Back to front. */
  tiles: readonly Tile[];
  layout: BoardLayout;
  selectedTileId: string | null;
  onTap: (tileId: string | null) => void;
  onGestureStart: (tileId: string) => void;
  /** Returns false if the change is refused. */
  onGestureEnd: (tileId: string, bounds: TileBounds) => boolean;
}

/**
 * The gestures of the whole canvas, which find their tile by position. They run on the UI thread
 * and write only `draft`, so React renders nothing until the last finger lifts.
 */
export function useCanvasGestures({
  tiles,
  layout: { left, top, scale },
  selectedTileId,
  onTap,
  onGestureStart,
  onGestureEnd,
}: CanvasGestureOptions): { gesture: ComposedGesture; draft: SharedValue<TileDraft> } {
  const draft = useSharedValue<TileDraft>(null);
  /** Its bounds are not snapped, so that a slow drag can leave a guide. */
  const activeTarget = useSharedValue<TouchTarget | null>(null);
  const activeGestureCount = useSharedValue(0);
  const isRotating = useSharedValue(false);
  /** The target under the fingers when the last of them touched down. */
  const touchedTarget = useSharedValue<TouchTarget | null>(null);
  const scene = {
    targets: tiles.map(({ id, x, y, w, h, rotation }) => ({
      tileId: id,
      bounds: { x, y, w, h, rotation },
      handle: null,
    })),
    selectedTileId,
    minTouchSize: SIZES.touchTarget / scale,
  };

  // Queued behind the worklets that receive the saved tiles, or the old bounds would show again.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!activeTarget.get()) draft.set(null);
    });
  }, [tiles, activeTarget, draft]);

  const saveDraft = (tileId: string, bounds: TileBounds): void => {
    playLightHaptic();
    if (!onGestureEnd(tileId, bounds)) draft.set(null);
  };

  const toBoardPoint = (x: number, y: number): Point => {
    "worklet";
    return { x: (x - left) / scale, y: (y - top) / scale };
  };

  const startGesture = (): void => {
    "worklet";
    const target = touchedTarget.get();
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (activeTarget.get() || !target) return;
    activeTarget.set(target);
    scheduleOnRN(onGestureStart, target.tileId);
  };

  const endGesture = (): void => {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    const finalDraft = activeTarget.get() && draft.get();
    activeTarget.set(null);
    isRotating.set(false);
    if (finalDraft) scheduleOnRN(saveDraft, finalDraft.tileId, finalDraft.bounds);
  };

  const transformTile = (transform: (bounds: TileBounds) => TileBounds): void => {
    "worklet";
    const target = activeTarget.get();
    if (!target || target.handle) return;
    const bounds = transform(target.bounds);
    activeTarget.set({ ...target, bounds });
    draft.set({
      tileId: target.tileId,
      bounds: snapPosition(isRotating.get() ? snapRotation(bounds) : bounds),
    });
  };

  const dragHandle = ({ tileId, bounds, handle }: TouchTarget, translation: Point): void => {
    "worklet";
    const draggedBounds =
      handle === "resize"
        ? dragResizeHandle(bounds, translation)
        : snapRotation(dragRotateHandle(bounds, translation));
    draft.set({ tileId, bounds: draggedBounds });
  };

  const tapGesture = Gesture.Tap()
    .withTestId("board-tap")
    .maxDistance(TAP_TOLERANCE)
    .onEnd(({ x, y }, isSuccess) => {
      const target = findTouchTarget(scene, toBoardPoint(x, y));
      if (isSuccess && !target?.handle) scheduleOnRN(onTap, target?.tileId ?? null);
    });

  const panGesture = Gesture.Pan()
    .withTestId("board-pan")
    .minDistance(TAP_TOLERANCE)
    .averageTouches(true)
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (!first) return;
      touchedTarget.set(
        second
          ? findPinchTarget(scene, toBoardPoint((first.x + second.x) / 2, (first.y + second.y) / 2))
          : findTouchTarget(scene, toBoardPoint(first.x, first.y)),
      );
    })
    .onStart(startGesture)
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      const target = activeTarget.get();
      if (target?.handle) dragHandle(target, { x: translationX / scale, y: translationY / scale });
      else transformTile((bounds) => moveBounds(bounds, changeX / scale, changeY / scale));
    })
    .onEnd(endGesture);

  const pinchGesture = Gesture.Pinch()
    .withTestId("board-pinch")
    .onStart(startGesture)
    .onChange(({ scaleChange }) => transformTile((bounds) => scaleBounds(bounds, scaleChange)))
    .onEnd(endGesture);

  const rotationGesture = Gesture.Rotation()
    .withTestId("board-rotation")
    .onStart(() => {
      isRotating.set(true);
      startGesture();
    })
    .onChange(({ rotationChange }) =>
      transformTile((bounds) => rotateBounds(bounds, (rotationChange * 180) / Math.PI)),
    )
    .onEnd(endGesture);

  const transformGesture = Gesture.Simultaneous(panGesture, pinchGesture, rotationGesture);
  return { gesture: Gesture.Race(tapGesture, transformGesture), draft };
}
