import type { ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PHRASE_HIT_SLOP } from "@/constants/cloudLimits";
import { HIGHLIGHT_COLOR } from "@/constants/cloudSkies";
import { SHADOWS } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";
import { RADII } from "@/constants/spacing";
import type { CloudPhrase } from "@/domain/cloud/cloudLayout";
import type { PhrasePath } from "@/domain/cloud/cloudMotion";
import { CLOUD_FONT_FACE } from "@/domain/cloud/phraseText";
import type { CloudAnimation } from "@/hooks/useCloudAnimation";
import { usePhraseDrag } from "@/hooks/usePhraseDrag";
import type { Point, Size } from "@/utils/geometry";

const TAP_TOLERANCE = 10;
const LONG_PRESS_DURATION_MS = 400;
const MOVE_DISTANCE = 60;
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up", x: 0, y: -MOVE_DISTANCE },
  { name: "moveDown", label: "Move down", x: 0, y: MOVE_DISTANCE },
  { name: "moveLeft", label: "Move left", x: -MOVE_DISTANCE, y: 0 },
  { name: "moveRight", label: "Move right", x: MOVE_DISTANCE, y: 0 },
];
const ACCESSIBILITY_ACTIONS = [
  { name: "activate", label: "Open card" },
  { name: "highlight", label: "Highlight" },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

type Props = {
  phrase: CloudPhrase;
  path: PhrasePath;
  stageSize: Size;
  animation: CloudAnimation;
  color: string;
  isHighlighted: boolean;
  onHighlight: () => void;
  onExpand: () => void;
  onDrop: (position: Point) => void;
};

export default function FloatingPhrase({
  phrase,
  path,
  stageSize,
  animation,
  color,
  isHighlighted,
  onHighlight,
  onExpand,
  onDrop,
}: Props): ReactElement {
  const { id, text, lines, width, height, fontSize, lineHeight } = phrase;
  const { dragGesture, positionStyle } = usePhraseDrag(phrase, path, stageSize, animation, onDrop);
  const longPressGesture = Gesture.LongPress()
    .withTestId(`phrase-long-press-${id}`)
    .hitSlop(PHRASE_HIT_SLOP)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TAP_TOLERANCE)
    .onStart(() => scheduleOnRN(onExpand));
  const tapGesture = Gesture.Tap()
    .withTestId(`phrase-tap-${id}`)
    .hitSlop(PHRASE_HIT_SLOP)
    .maxDistance(TAP_TOLERANCE)
    .onEnd((_event, isSuccess) => {
      if (isSuccess) scheduleOnRN(onHighlight);
    });
  const gesture = Gesture.Race(dragGesture, longPressGesture, tapGesture);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (move) onDrop({ x: phrase.x + move.x, y: phrase.y + move.y });
    else if (nativeEvent.actionName === "highlight") onHighlight();
    else onExpand();
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View role="listitem" style={[styles.box, { width, height }, positionStyle]}>
        <View
          accessible
          role="button"
          aria-label={text}
          aria-selected={isHighlighted}
          accessibilityHint="Opens it as a card"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityTap={() => onExpand()}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.pill, isHighlighted && styles.highlighted]}
        >
          {/* The layout has applied the system text size and the line breaks. */}
          {lines.map((line, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.text, { color, fontSize, lineHeight }]}
            >
              {line}
            </Text>
          ))}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: { position: "absolute", top: 0, left: 0 },
  pill: { flex: 1, justifyContent: "center", borderRadius: RADII.sheet },
  highlighted: { backgroundColor: HIGHLIGHT_COLOR, boxShadow: SHADOWS.card },
  text: { fontFamily: FONT_FAMILIES[CLOUD_FONT_FACE], textAlign: "center" },
});
