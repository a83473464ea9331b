import { useAppStore } from "@/contexts/StoreContext";
import { resolveSlotSource, type SlotSource } from "@/domain/widgets/slotSource";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";

export function useSlotSource({ affirmationId, rotateFrom }: WidgetConfig): SlotSource {
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  return resolveSlotSource({ affirmationId, rotateFrom }, { affirmations, categories });
}
