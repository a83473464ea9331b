import { WIDGET_SYNC_DEBOUNCE_MS } from "@/constants/widgetLimits";

import { flushEffects } from "./renderApp";
import { getSlotContent } from "./widgets";

export function waitForWidgetSync() {
  return flushEffects(WIDGET_SYNC_DEBOUNCE_MS);
}

/** Returns what the phone would draw for `slotId` once any pending sync has run. */
export async function getSyncedContent(services, slotId) {
  await waitForWidgetSync();
  return getSlotContent(services.widgetBridge.snapshots.at(-1), slotId, services.clock.getNow());
}
