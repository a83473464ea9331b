import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import EmptyState from "@/components/ui/EmptyState";
import Icon from "@/components/ui/Icon";
import SearchBar from "@/components/ui/SearchBar";
import Touchable from "@/components/ui/Touchable";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { affirmationSearch } from "@/domain/collection/affirmationSearch";
import { useSearchMatches } from "@/hooks/useSearchMatches";

import AffirmationSummary from "./AffirmationSummary";

type Props = { selectedId?: string | null; onPick: (affirmation: Affirmation) => void };

export default function AffirmationPickerList({ selectedId, onPick }: Props): ReactElement {
  const { colors } = useTheme();
  const affirmations = useAppStore((state) => state.affirmations);
  const [query, setQuery] = useState("");
  const matches = useSearchMatches(affirmationSearch, affirmations, query);
  const listRef = useRef<FlashListRef<Affirmation>>(null);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  if (affirmations.length === 0) {
    return (
      <EmptyState
        title="Your collection is empty"
        message="Add an affirmation in the Collection tab, then choose it here."
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchBar label="Search affirmations" query={query} onChangeQuery={changeQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState icon="search" title="No matches" message="Try a shorter word." />
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Touchable
              label={item.text}
              aria-selected={item.id === selectedId}
              onPress={() => onPick(item)}
              style={[styles.row, { borderBottomColor: colors.borderColor }]}
            >
              <AffirmationSummary affirmation={item} query={query} />
              {item.id === selectedId && <Icon name="checkmark" />}
            </Touchable>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
