import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onChange` when the app enters the foreground (true) or leaves it (false). */
export function useAppActivity(onChange: (isActive: boolean) => void): void {
  const notifyChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) =>
      notifyChange(status === "active"),
    );
    return () => subscription.remove();
  }, []);
}
