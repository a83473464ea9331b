import { Platform } from "react-native";

import { widgetBridgeModule } from "@/modules/widget-bridge";
import type { WidgetBridge } from "@/services/widgetBridge";

export function createDeviceWidgetBridge(): WidgetBridge {
  return {
    supportsLockScreen: Platform.OS === "ios",
    writeSnapshot: async (snapshotJson) => {
      if (!widgetBridgeModule) {
        throw Object.assign(new Error("The native module WidgetBridge is not linked"), {
          code: "ERR_BRIDGE_UNAVAILABLE",
        });
      }
      await widgetBridgeModule.writeSnapshot(snapshotJson);
    },
  };
}
