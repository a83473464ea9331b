import { useFocusEffect } from "@react-navigation/native";
import { setStatusBarStyle } from "expo-status-bar";
import { useCallback } from "react";

/** Keeps the status bar readable over the focused screen's background. */
export function useStatusBarStyle(isBackgroundDark: boolean): void {
  useFocusEffect(
    useCallback(() => setStatusBarStyle(isBackgroundDark ? "light" : "dark"), [isBackgroundDark]),
  );
}
