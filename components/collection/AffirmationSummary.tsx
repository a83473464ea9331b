import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import HighlightedText from "@/components/search/HighlightedText";
import AppText from "@/components/ui/AppText";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { getCategoryLabel } from "@/domain/collection/category";

type Props = { affirmation: Affirmation; query?: string; numberOfLines?: number };

/** The text of an affirmation, with the matches of `query` highlighted, above its category. */
export default function AffirmationSummary({
  affirmation,
  query = "",
  numberOfLines,
}: Props): ReactElement {
  const categoryLabel = useAppStore((state) =>
    getCategoryLabel(state.categories, affirmation.categoryId),
  );
  return (
    <View style={styles.summary}>
      <HighlightedText
        variant="userText"
        text={affirmation.text}
        query={query}
        numberOfLines={numberOfLines}
      />
      <AppText variant="caption" color="secondaryText">
        {categoryLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
