import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import AffirmationPickerSheet from "@/components/collection/AffirmationPickerSheet";
import SourceOptions from "@/components/collection/SourceOptions";
import AppText from "@/components/ui/AppText";
import LabeledSection from "@/components/ui/LabeledSection";
import Row from "@/components/ui/Row";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { countBySource, getSourceKey, type SourceFilter } from "@/domain/collection/sourceFilter";
import type { WidgetConfig, WidgetConfigChanges } from "@/domain/widgets/widgetConfig";
import { getFitSummary } from "@/domain/widgets/widgetMessages";

import { useFittingAffirmations } from "./useFittingAffirmations";
import { useSlotSource } from "./useSlotSource";

type Props = { config: WidgetConfig; onChange: (changes: WidgetConfigChanges) => void };

/** Chooses between one pinned affirmation and the rotation sources, with how many of each fit. */
export default function SourceChooser({ config, onChange }: Props): ReactElement {
  const affirmations = useAppStore((state) => state.affirmations);
  const { pinnedAffirmation, filter } = useSlotSource(config);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fittingAffirmations, isMeasuring } = useFittingAffirmations(affirmations, config);
  const totalCounts = countBySource(affirmations);
  const fittingCounts = countBySource(fittingAffirmations);

  function getDescription(source: SourceFilter): string | undefined {
    if (affirmations.length === 0) return undefined;
    if (isMeasuring) return "Counting…";
    const sourceKey = getSourceKey(source);
    return getFitSummary(fittingCounts.get(sourceKey) ?? 0, totalCounts.get(sourceKey) ?? 0);
  }

  return (
    <View style={styles.chooser}>
      <LabeledSection label="Keep one in view">
        <View>
          <Row
            icon="pin-outline"
            label={pinnedAffirmation ? "Pinned affirmation" : "Pin an affirmation"}
            isSelected={pinnedAffirmation !== null}
            hasChevron={pinnedAffirmation === null}
            onPress={() => setIsPickerOpen(true)}
          />
          {pinnedAffirmation && (
            <AppText
              variant="userText"
              color="secondaryText"
              numberOfLines={2}
              style={styles.pinnedText}
            >
              {pinnedAffirmation.text}
            </AppText>
          )}
        </View>
      </LabeledSection>
      <LabeledSection label="Or change every hour">
        <SourceOptions
          source={pinnedAffirmation ? null : filter}
          getDescription={getDescription}
          onChange={(source) => onChange({ affirmationId: null, rotateFrom: getSourceKey(source) })}
        />
      </LabeledSection>
      {isPickerOpen && (
        <AffirmationPickerSheet
          title="Pin an affirmation"
          selectedId={pinnedAffirmation?.id}
          onPick={({ id }) => onChange({ affirmationId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACING.lg },
  pinnedText: { marginTop: -SPACING.sm, marginLeft: 34 },
});
