import { useState } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import {
  changeWidgetConfig,
  getSavedConfig,
  isSameConfig,
  replaceWidgetConfigs,
  type WidgetConfig,
  type WidgetConfigChanges,
} from "@/domain/widgets/widgetConfig";
import type { WidgetSlotId } from "@/domain/widgets/widgetSlots";

export interface WidgetDrafts {
  /** The stored configs with the drafts in their place. */
  configs: readonly WidgetConfig[];
  changedConfigs: readonly WidgetConfig[];
  changeDrafts(slotIds: readonly WidgetSlotId[], changes: WidgetConfigChanges): void;
}

/** Holds the Builder's unsaved changes, of any number of slots, in memory only. */
export function useWidgetDrafts(): WidgetDrafts {
  const savedConfigs = useAppStore((state) => state.widgetConfigs);
  const [drafts, setDrafts] = useState<readonly WidgetConfig[]>([]);

  function changeDrafts(slotIds: readonly WidgetSlotId[], changes: WidgetConfigChanges): void {
    setDrafts((currentDrafts) => {
      const configs = replaceWidgetConfigs(savedConfigs, currentDrafts);
      const nextDrafts = slotIds.map((id) =>
        changeWidgetConfig(getSavedConfig(configs, id), changes),
      );
      return replaceWidgetConfigs(currentDrafts, nextDrafts);
    });
  }

  return {
    configs: replaceWidgetConfigs(savedConfigs, drafts),
    changedConfigs: drafts.filter(
      (draft) => !isSameConfig(draft, getSavedConfig(savedConfigs, draft.id)),
    ),
    changeDrafts,
  };
}
