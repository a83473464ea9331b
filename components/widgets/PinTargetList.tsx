import type { ReactElement } from "react";
import { View } from "react-native";

import AffirmationSummary from "@/components/collection/AffirmationSummary";
import Row from "@/components/ui/Row";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import { getConfigFitter } from "@/domain/widgets/slotSource";
import {
  changeWidgetConfig,
  getEffectiveConfig,
  getSavedConfig,
  type WidgetConfig,
} from "@/domain/widgets/widgetConfig";
import {
  getSourceSlotId,
  HOME_SLOT_IDS,
  isHomeKind,
  LOCK_SLOT_IDS,
} from "@/domain/widgets/widgetSlots";
import { useIsPremium } from "@/hooks/useIsPremium";

type Props = { affirmationId: string; onDone: () => void };

/** One row for each slot that has its own source. A press pins the affirmation, or unpins it. */
export default function PinTargetList({ affirmationId, onDone }: Props): ReactElement | null {
  const { supportsLockScreen } = useServices().widgetBridge;
  const affirmation = useAppStore((state) =>
    state.affirmations.find(({ id }) => id === affirmationId),
  );
  const widgetConfigs = useAppStore((state) => state.widgetConfigs);
  const saveWidgetConfigs = useAppStore((state) => state.saveWidgetConfigs);
  const showToast = useAppStore((state) => state.showToast);
  const isPremium = useIsPremium();
  if (!affirmation) return null;

  const configs = [...HOME_SLOT_IDS, ...(supportsLockScreen ? LOCK_SLOT_IDS : [])]
    .filter((slotId) => getSourceSlotId(slotId, isPremium) === slotId)
    .flatMap((slotId) => getEffectiveConfig(widgetConfigs, slotId, isPremium) ?? []);

  function getLabel({ id, kind }: WidgetConfig): string {
    const screenName = isHomeKind(kind) ? "Home Screen" : "Lock Screen";
    return isPremium ? `${screenName} · ${SLOT_LABELS[id]}` : screenName;
  }

  async function togglePin(config: WidgetConfig): Promise<void> {
    const isPinned = config.affirmationId === affirmationId;
    const changes = { affirmationId: isPinned ? null : affirmationId };
    onDone();
    const nextConfig = changeWidgetConfig(getSavedConfig(widgetConfigs, config.id), changes);
    if (await saveWidgetConfigs([nextConfig])) {
      showToast({ message: `${isPinned ? "Unpinned from" : "Pinned to"} ${getLabel(config)}` });
    }
  }

  const getDescription = (config: WidgetConfig): string => {
    if (config.affirmationId === affirmationId) return "Pinned here. Tap to unpin.";
    const fitText = getConfigFitter(config).canFit(affirmation)
      ? "Fits in full"
      : "Shrunk or shortened to fit";
    return config.affirmationId === null ? fitText : `${fitText} · replaces the pinned one`;
  };

  return (
    <>
      <AffirmationSummary affirmation={affirmation} numberOfLines={3} />
      <View>
        {configs.map((config) => (
          <Row
            key={config.id}
            icon={isHomeKind(config.kind) ? "grid-outline" : "phone-portrait-outline"}
            label={getLabel(config)}
            description={getDescription(config)}
            isSelected={config.affirmationId === affirmationId}
            onPress={() => void togglePin(config)}
          />
        ))}
      </View>
    </>
  );
}
