import { useEffect } from "react";

import { WIDGET_SYNC_DEBOUNCE_MS } from "@/constants/widgetLimits";
import { useAppStore } from "@/contexts/StoreContext";
import { useAppActivity } from "@/hooks/useAppActivity";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useIsPremium } from "@/hooks/useIsPremium";
import { canSyncWidgets } from "@/state/widgetSlice";
import { toLocalDate } from "@/utils/dates";

/** Syncs shortly after any input of the snapshot changes, and at once when the app leaves or returns. */
export default function WidgetSynchronizer(): null {
  const syncWidgets = useAppStore((state) => state.syncWidgets);
  const canSync = useAppStore(canSyncWidgets);
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const widgetConfigs = useAppStore((state) => state.widgetConfigs);
  const entitlement = useAppStore((state) => state.entitlement);
  const isPremium = useIsPremium();
  const localDate = toLocalDate(useCurrentTime());

  useEffect(() => {
    if (!canSync) return;
    const timeoutId = setTimeout(() => void syncWidgets(), WIDGET_SYNC_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [
    syncWidgets,
    canSync,
    affirmations,
    categories,
    widgetConfigs,
    entitlement,
    isPremium,
    localDate,
  ]);

  useAppActivity(() => void syncWidgets());

  return null;
}
