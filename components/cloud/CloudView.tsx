import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SourceOptions from "@/components/collection/SourceOptions";
import Sheet from "@/components/ui/Sheet";
import { CLOUD_SKIES } from "@/constants/cloudSkies";
import { useAppStore } from "@/contexts/StoreContext";
import { getDefaultTextColor } from "@/domain/cloud/cloudSky";
import {
  filterBySource,
  getSourceKey,
  getSourceLabel,
  resolveSource,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";
import { useCloudAnimation } from "@/hooks/useCloudAnimation";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useStatusBarStyle } from "@/hooks/useStatusBarStyle";
import { isDarkColor } from "@/utils/color";

import CloudHeader from "./CloudHeader";
import CloudScene from "./CloudScene";
import CloudSettingsSheet from "./CloudSettingsSheet";
import EmptyCloud from "./EmptyCloud";
import ExpandedCard from "./ExpandedCard";
import Sky from "./Sky";

export default function CloudView(): ReactElement {
  const insets = useSafeAreaInsets();
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const settings = useAppStore((state) => state.cloudSettings);
  const updateSettings = useAppStore((state) => state.updateCloudSettings);
  const [openSheet, setOpenSheet] = useState<"source" | "settings" | null>(null);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isFocused = useIsFocused();
  const isMotionReduced = useReduceMotion();
  const animation = useCloudAnimation(settings, {
    isMotionReduced,
    isVisible: isFocused && expandedId === null,
  });
  useStatusBarStyle(isDarkColor(CLOUD_SKIES[settings.theme].gradientColors[0]));

  const source = resolveSource(settings.sourceFilter, categories);
  const sourceAffirmations = filterBySource(affirmations, source);
  const expandedAffirmation = affirmations.find(({ id }) => id === expandedId);

  function selectSource(sourceFilter: SourceFilter): void {
    updateSettings({ sourceFilter });
    setOpenSheet(null);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Sky theme={settings.theme} />
      <CloudHeader
        sourceLabel={getSourceLabel(source, categories)}
        onOpenSource={() => setOpenSheet("source")}
        onOpenSettings={() => setOpenSheet("settings")}
      />
      {sourceAffirmations.length === 0 ? (
        <EmptyCloud source={source} color={getDefaultTextColor(settings.theme)} />
      ) : (
        <CloudScene
          key={`${getSourceKey(source)}:${sourceAffirmations.length}`}
          initialAffirmations={sourceAffirmations}
          settings={settings}
          animation={animation}
          onExpand={setExpandedId}
        />
      )}
      {expandedAffirmation && (
        <ExpandedCard
          affirmation={expandedAffirmation}
          theme={settings.theme}
          onClose={() => setExpandedId(null)}
        />
      )}
      {openSheet === "source" && (
        <Sheet title="Show in the cloud" onClose={() => setOpenSheet(null)}>
          <SourceOptions source={source} onChange={selectSource} />
        </Sheet>
      )}
      {openSheet === "settings" && (
        <CloudSettingsSheet isMotionReduced={isMotionReduced} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
