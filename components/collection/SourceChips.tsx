import { type ReactElement, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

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
  const listRef = useRef<FlatList<SourceFilter>>(null);
  const isAllSelected = source.type === "all";

  // "Search All" and a deleted category select the first chip while it can be out of view.
  useEffect(() => {
    if (isAllSelected) listRef.current?.scrollToOffset({ offset: 0 });
  }, [isAllSelected]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      accessibilityLabel="Filter"
      data={listSources(categories)}
      keyExtractor={getSourceKey}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <Chip
            label={item.type === "all" ? "All" : getSourceLabel(item, categories)}
            count={counts.get(getSourceKey(item)) ?? 0}
            isSelected={getSourceKey(item) === getSourceKey(source)}
            onPress={() => onChange(item)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  chips: { paddingLeft: SPACING.screen, paddingRight: SPACING.screen - SPACING.sm },
  // A chip's hit slop ends at the bounds of its parent, so the vertical padding is on the cell.
  cell: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingRight: SPACING.sm },
});
