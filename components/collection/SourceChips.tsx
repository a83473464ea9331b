import { type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import Chip from "@/components/ui/Chip";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import {
  countBySource,
  getSourceKey,
  getSourceLabel,
  listSources,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";

type Props = {
  /** The affirmations that the chips count. */
  matches: readonly Affirmation[];
  source: SourceFilter;
  onChange: (source: SourceFilter) => void;
};

export default function SourceChips({ matches, source, onChange }: Props): ReactElement {
  const categories = useAppStore((state) => state.categories);
  const counts = countBySource(matches);
  const scrollRef = useRef<ScrollView>(null);
  const isAllSelected = source.type === "all";

  // "Search All" and a deleted category select the first chip while it can be out of view.
  useEffect(() => {
    if (isAllSelected) scrollRef.current?.scrollTo({ x: 0 });
  }, [isAllSelected]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {listSources(categories).map((option) => {
        const sourceKey = getSourceKey(option);
        return (
          <Chip
            key={sourceKey}
            label={option.type === "all" ? "All" : getSourceLabel(option, categories)}
            count={counts.get(sourceKey) ?? 0}
            isSelected={sourceKey === getSourceKey(source)}
            onPress={() => onChange(option)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
