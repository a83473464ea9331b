import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { SHADOWS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import Button from "./Button";
import Overlay from "./Overlay";
import TitleBar from "./TitleBar";

const CLOSE_DISTANCE = 90;

type Props = {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  leadingAction?: { label: string; onPress: () => void };
  /** Fills the screen above the sheet, undimmed, for controls that need a live preview. */
  preview?: ReactNode;
  /** "fit" and "preview" scroll their content. "full" leaves scrolling to a list in `children`. */
  size?: "fit" | "preview" | "full";
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet, open for as long as it is mounted. */
export default function Sheet({
  title,
  onClose,
  closeLabel = "Done",
  leadingAction,
  preview,
  size = "fit",
  footer,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(useSafeAreaFrame().height);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  // A transform follows layout changes, such as the keyboard opening; an entering animation does not.
  useEffect(() => {
    dragOffset.set(withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }));
  }, [dragOffset]);

  return (
    <Overlay label={title} onClose={onClose} isDimmed={size !== "preview"}>
      <View
        style={[
          styles.space,
          size === "full" && styles.collapsed,
          { minHeight: insets.top + SPACING.md },
        ]}
      >
        {preview}
      </View>
      <Animated.View
        exiting={SlideOutDown.duration(180)}
        style={[styles.frame, size === "full" && styles.fill, size === "preview" && styles.limited]}
      >
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: colors.raisedBackground, paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.borderColor }]} />
              <TitleBar
                title={title}
                leading={leadingAction && <Button {...leadingAction} variant="quiet" isCompact />}
                trailing={<Button label={closeLabel} onPress={onClose} variant="plain" isCompact />}
              />
            </View>
          </GestureDetector>
          {size === "full" ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, pointerEvents: "none" },
  collapsed: { flexGrow: 0 },
  fill: { flex: 1 },
  frame: { flexShrink: 1 },
  limited: { maxHeight: "60%" },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
  handle: { alignSelf: "center", width: 40, height: 4, marginTop: SPACING.sm, borderRadius: 2 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
});
