import { useIsFocused } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { RADII } from "@/constants/spacing";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { playLightHaptic } from "@/utils/haptics";

import CardFace from "./CardFace";

const SWIPE_DISTANCE = 48;
const TAP_TOLERANCE = 10;
const DEGREES_PER_POINT = 0.025;
const ACCESSIBILITY_ACTIONS = [
  { name: "activate", label: "Next card" },
  { name: "previous", label: "Previous card" },
];

type Props = ComponentProps<typeof CardFace> & { onStep: (offset: 1 | -1) => void };

/** The current card. A tap or a swipe left shows the next one, and a swipe right the previous. */
export default function CardDeck({ onStep, ...faceProps }: Props): ReactElement {
  const { text, caption, appearance } = faceProps;
  useAnnouncement(useIsFocused() ? text : null);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragOffset.get() },
      { rotate: `${dragOffset.get() * DEGREES_PER_POINT}deg` },
    ],
  }));

  function stepCard(offset: 1 | -1): void {
    playLightHaptic();
    onStep(offset);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId("card-swipe")
    .activeOffsetX([-TAP_TOLERANCE, TAP_TOLERANCE])
    .onUpdate((event) => dragOffset.set(event.translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(stepCard, translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => dragOffset.set(withTiming(0, { duration: 220 })));
  const tapGesture = Gesture.Tap()
    .withTestId("card-tap")
    .maxDistance(TAP_TOLERANCE)
    .onEnd((_event, isSuccess) => {
      if (isSuccess) scheduleOnRN(stepCard, 1);
    });

  return (
    <View>
      <View style={[styles.nextCard, { backgroundColor: appearance.cardColor }]} />
      <GestureDetector gesture={Gesture.Race(swipeGesture, tapGesture)}>
        <Animated.View
          accessible
          role="button"
          aria-label={`${text}, ${caption}`}
          aria-live="polite"
          accessibilityHint="Shows the next card"
          onAccessibilityTap={() => stepCard(1)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepCard(nativeEvent.actionName === "previous" ? -1 : 1)
          }
          style={dragStyle}
        >
          <Animated.View key={caption} entering={FadeIn.duration(220)}>
            <CardFace {...faceProps} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  nextCard: {
    position: "absolute",
    top: 24,
    bottom: -12,
    left: 20,
    right: 20,
    borderRadius: RADII.card,
    opacity: 0.5,
  },
});
