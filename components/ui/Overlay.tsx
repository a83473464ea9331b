import { NavigationContext } from "@react-navigation/native";
import { Portal } from "@rn-primitives/portal";
import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent, useId } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type Props = {
  label: string;
  onClose: () => void;
  isDimmed?: boolean;
  children: ReactNode;
};

/**
 * The modal layer under a sheet or dialog. It holds screen reader focus, stays above the
 * keyboard, and closes on the Android back key. The portal passes new `children` on one render
 * late, so the state of a text field belongs in a component among them.
 */
export default function Overlay({
  label,
  onClose,
  isDimmed = true,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const overlayId = useId();
  const registerOverlay = useAppStore((state) => state.registerOverlay);
  const isTopOverlay = useAppStore((state) => state.overlayIds.at(-1) === overlayId);
  useAnnouncement(label);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(overlayId);
  }, [overlayId, registerOverlay]);

  // A widget tap can switch tabs under an open sheet.
  useEffect(() => navigation?.addListener("blur", () => requestClose()), [navigation]);

  useEffect(() => {
    if (!isTopOverlay) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopOverlay]);

  return (
    <Portal name={overlayId}>
      <View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopOverlay}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(180)}
          exiting={FadeOut.duration(150)}
          style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.backdrop }]}
        >
          <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.content}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flex: 1, pointerEvents: "box-none" },
});
