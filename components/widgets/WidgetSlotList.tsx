import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import LabeledSection from "@/components/ui/LabeledSection";
import { SPACING } from "@/constants/spacing";
import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import { getEffectiveConfig, type WidgetConfig } from "@/domain/widgets/widgetConfig";
import { HOME_SLOT_IDS, type WidgetSlotId } from "@/domain/widgets/widgetSlots";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useElementSize } from "@/hooks/useElementSize";
import { useIsPremium } from "@/hooks/useIsPremium";

import BuilderShowcase from "./BuilderShowcase";
import HomeSlotCard from "./HomeSlotCard";
import LockScreenSection from "./LockScreenSection";
import SourceSheet from "./SourceSheet";
import { useSlotContents } from "./useSlotContents";

/** Every slot with the text that it shows in this hour. */
export default function WidgetSlotList(): ReactElement {
  const { supportsLockScreen } = useServices().widgetBridge;
  const widgetConfigs = useAppStore((state) => state.widgetConfigs);
  const isPremium = useIsPremium();
  const now = useCurrentTime();
  const contents = useSlotContents(widgetConfigs, now);
  const [size, handleLayout] = useElementSize();
  const [sourceSlotId, setSourceSlotId] = useState<WidgetSlotId | null>(null);

  function getConfig(slotId: WidgetSlotId): WidgetConfig | null {
    return getEffectiveConfig(widgetConfigs, slotId, isPremium);
  }

  function renderHomeSlot(slotId: WidgetSlotId): ReactElement | null {
    const config = getConfig(slotId);
    const content = contents.find((candidate) => candidate.slotId === slotId);
    if (!config || !content || !size) return null;
    return (
      <HomeSlotCard
        key={slotId}
        config={config}
        content={content}
        width={size.width}
        onPressSource={() => setSourceSlotId(slotId)}
      />
    );
  }

  const sourceConfig = sourceSlotId && getConfig(sourceSlotId);
  // A lapse closes the sheet of a slot that it locks, and a renewal must not open it again.
  if (sourceSlotId && !sourceConfig) setSourceSlotId(null);
  return (
    <View onLayout={handleLayout} style={styles.list}>
      <LabeledSection label="Home Screen">
        {HOME_SLOT_IDS.map(renderHomeSlot)}
        {!isPremium && size && <BuilderShowcase width={size.width} />}
      </LabeledSection>
      {supportsLockScreen && size && (
        <LockScreenSection
          contents={contents}
          now={now}
          width={size.width}
          getConfig={getConfig}
          onPressSource={setSourceSlotId}
        />
      )}
      {sourceConfig && <SourceSheet config={sourceConfig} onClose={() => setSourceSlotId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xl },
});
