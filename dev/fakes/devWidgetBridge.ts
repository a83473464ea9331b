import { devSettings } from "@/dev/devSettings";
import type { WidgetBridge } from "@/services/widgetBridge";

import { waitFor } from "./delay";

const SLOW_SYNC_MS = 5000;

/** Stands in where the native module is absent: in the browser and in Expo Go. */
export function createDevWidgetBridge(): WidgetBridge {
  return {
    get supportsLockScreen() {
      return devSettings.getState().platform === "ios";
    },
    async writeSnapshot() {
      const { widgetSync } = devSettings.getState();
      if (widgetSync === "slow") await waitFor(SLOW_SYNC_MS);
      if (widgetSync === "fail") {
        throw Object.assign(new Error('Dev setting widgetSync is "fail"'), {
          code: "ERR_SNAPSHOT_WRITE",
        });
      }
    },
  };
}
