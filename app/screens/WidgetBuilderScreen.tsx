import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import PremiumGate from "@/components/premium/PremiumGate";
import Button from "@/components/ui/Button";
import BuilderMenu from "@/components/widgets/builder/BuilderMenu";
import BuilderWorkspace from "@/components/widgets/builder/BuilderWorkspace";
import { useWidgetDrafts } from "@/components/widgets/builder/useWidgetDrafts";
import { useAppStore } from "@/contexts/StoreContext";
import type { SectionName } from "@/domain/appData";
import { isHomeKind, WIDGET_SLOTS } from "@/domain/widgets/widgetSlots";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useElementSize } from "@/hooks/useElementSize";
import { useIsPremium } from "@/hooks/useIsPremium";
import { getLoadStatus } from "@/state/storageSlice";
import { WIDGET_SECTION_NAMES } from "@/state/widgetSlice";

const SECTION_NAMES: readonly SectionName[] = [...WIDGET_SECTION_NAMES, "widgetPresets"];

export default function WidgetBuilderScreen({
  route,
}: RootScreenProps<"WidgetBuilder">): ReactElement {
  const saveWidgetConfigs = useAppStore((state) => state.saveWidgetConfigs);
  const showToast = useAppStore((state) => state.showToast);
  const isLoaded = useAppStore((state) => getLoadStatus(state, SECTION_NAMES) === "loaded");
  const isPremium = useIsPremium();
  const drafts = useWidgetDrafts();
  const [slotId, setSlotId] = useState(route.params.slotId);
  const [size, handleLayout] = useElementSize();
  const hasChanges = drafts.changedConfigs.length > 0;
  const closeScreen = useDiscardGuard(hasChanges);

  async function saveDrafts(): Promise<void> {
    closeScreen();
    if (hasChanges && (await saveWidgetConfigs(drafts.changedConfigs))) {
      showToast({ message: "Design saved" });
    }
  }

  const actions = isPremium && isLoaded && (
    <>
      <BuilderMenu slotId={slotId} drafts={drafts} />
      <Button label="Save" variant="plain" isCompact onPress={() => void saveDrafts()} />
    </>
  );
  const title = isHomeKind(WIDGET_SLOTS[slotId].kind) ? "Widget builder" : "Lock Screen";
  return (
    <PageLayout header={<BackHeader title={title} actions={actions} />}>
      <PremiumGate
        title="The builder is part of Premium"
        message="Design each widget with its own colors, layout, glyph and text."
      >
        <SectionGate sectionNames={SECTION_NAMES} subject="your widgets">
          <View onLayout={handleLayout} style={styles.workspace}>
            {size && (
              <BuilderWorkspace
                slotId={slotId}
                drafts={drafts}
                size={size}
                onSelectSlot={setSlotId}
              />
            )}
          </View>
        </SectionGate>
      </PremiumGate>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
});
