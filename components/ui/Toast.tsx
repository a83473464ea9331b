import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHADOWS } from "@/constants/colors";
import { FLOATING_BUTTON_CLEARANCE, RADII, SIZES, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";

import AppText from "./AppText";
import Touchable from "./Touchable";

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

/** Above the tab bar and the floating button, and so also above a pinned footer. */
const BOTTOM_OFFSET = SIZES.header + FLOATING_BUTTON_CLEARANCE;

/** Shows the message passed to `showToast`. */
export default function Toast(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useAppStore((state) => state.toast);
  const dismissToast = useAppStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeoutId = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        key={message}
        entering={FadeInDown.duration(200)}
        style={[styles.toast, { backgroundColor: colors.primaryText }, !action && styles.passive]}
      >
        <AppText variant="detailMedium" color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="detailStrong" color="background" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { justifyContent: "center", minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  actionLabel: { textDecorationLine: "underline" },
});
