import { useMemo } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import { resolveSlotSource, type SlotSource } from "@/domain/widgets/slotSource";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";

/** The result keeps its identity while the source and the collection are unchanged. */
export function useSlotSource({ affirmationId, rotateFrom }: WidgetConfig): SlotSource {
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  return useMemo(
    () => resolveSlotSource({ affirmationId, rotateFrom }, { affirmations, categories }),
    [affirmationId, rotateFrom, affirmations, categories],
  );
}
