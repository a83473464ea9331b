import { Platform } from "react-native";

import type { WidgetBridge } from "@/services/widgetBridge";

export function createDeviceWidgetBridge(): WidgetBridge {
  return {
    supportsLockScreen: Platform.OS === "ios",
    writeSnapshot: () => Promise.reject(new Error("The native module WidgetBridge is not linked")),
  };
}
