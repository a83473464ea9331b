import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Follows the system setting live, which Reanimated's hook reads once. True until it is known. */
export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
