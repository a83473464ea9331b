import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { useAppStore } from "@/contexts/StoreContext";

/** Mounts with the first screen: hides the splash, then loads what that screen did not need. */
export default function DeferredLoader(): null {
  const loadDeferredSections = useAppStore((state) => state.loadDeferredSections);
  useEffect(() => {
    hideSplashScreen();
    void loadDeferredSections();
  }, [loadDeferredSections]);
  return null;
}
