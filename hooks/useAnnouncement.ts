import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks each new `message` on iOS, which ignores `aria-live`. Use both together. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== "ios") return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
