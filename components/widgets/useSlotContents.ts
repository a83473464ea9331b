import { addHours } from "date-fns/addHours";
import { startOfDay } from "date-fns/startOfDay";
import { useMemo } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import { resolveSlotContents, type SlotContent } from "@/domain/widgets/rotation";
import { buildWidgetSnapshot } from "@/domain/widgets/snapshotBuilder";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";
import { useIsPremium } from "@/hooks/useIsPremium";

/** Returns what each slot shows `hourOffset` hours after `now`, from a snapshot of `widgetConfigs`. */
export function useSlotContents(
  widgetConfigs: readonly WidgetConfig[],
  now: Date,
  hourOffset = 0,
): SlotContent[] {
  const { supportsLockScreen } = useServices().widgetBridge;
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const isPremium = useIsPremium();
  const dayStartMs = startOfDay(now).getTime();
  const snapshot = useMemo(
    () =>
      buildWidgetSnapshot({
        affirmations,
        categories,
        widgetConfigs,
        isPremium,
        premiumUntil: null,
        supportsLockScreen,
        now: new Date(dayStartMs),
      }),
    [affirmations, categories, widgetConfigs, isPremium, supportsLockScreen, dayStartMs],
  );
  return resolveSlotContents(snapshot, addHours(now, hourOffset).getTime() / 1000);
}
