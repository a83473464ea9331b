import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Notice from "@/components/ui/Notice";
import SearchBar from "@/components/ui/SearchBar";
import { SPACING } from "@/constants/spacing";
import type { CollectionFilter } from "@/hooks/useCollectionFilter";
import { formatNumber } from "@/utils/text";

import SourceChips from "./SourceChips";

type Props = { filter: CollectionFilter };

export default function FilterControls({ filter }: Props): ReactElement {
  const { query, source, matches, hiddenCount } = filter;
  return (
    <>
      <View style={styles.search}>
        <SearchBar label="Search affirmations" query={query} onChangeQuery={filter.setQuery} />
      </View>
      <SourceChips matches={matches} source={source} onChange={filter.setSource} />
      {hiddenCount > 0 && (
        <View style={styles.notice}>
          <Notice
            message={
              hiddenCount === 1
                ? "Saved, but this filter hides it."
                : `Saved, but this filter hides ${formatNumber(hiddenCount)} of them.`
            }
            action={{
              label: hiddenCount === 1 ? "Show it" : "Show them",
              onPress: filter.revealHidden,
            }}
            onDismiss={filter.dismissHidden}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen },
  notice: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
