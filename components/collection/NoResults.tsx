import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { ALL_SOURCE, getSourceCategoryId, getSourceLabel } from "@/domain/collection/sourceFilter";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { CollectionFilter } from "@/hooks/useCollectionFilter";
import { formatCount } from "@/utils/text";

type Props = { filter: CollectionFilter };

/** It has no illustration and starts under the chips, so that its buttons clear the keyboard. */
export default function NoResults({ filter }: Props): ReactElement {
  const navigation = useNavigation();
  const { source, matches, setSource } = filter;
  const sourceLabel = useAppStore((state) => getSourceLabel(source, state.categories));
  const query = filter.query.trim();
  const categoryId = getSourceCategoryId(source);

  function getExplanation(): { title: string; message: string } {
    if (query === "" && source.type === "favorites") {
      return {
        title: "No favorites yet",
        message: "Tap the star on an affirmation to keep it here.",
      };
    }
    if (query === "") {
      return {
        title: `Nothing in ${sourceLabel} yet`,
        message: "Write one for it, or move some here from All.",
      };
    }
    if (matches.length > 0) {
      return {
        title: `No matches in ${sourceLabel}`,
        message: `The rest of your collection has ${formatCount(matches.length, "match", "matches")}.`,
      };
    }
    return { title: "No matches", message: `None of your affirmations says “${query}”.` };
  }

  const { title, message } = getExplanation();
  useAnnouncement(title);
  const offersAll = matches.length > 0;
  return (
    <View style={styles.content}>
      <AppText role="heading" aria-live="polite" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {offersAll && (
        <Button
          label={query === "" ? "Show All" : "Search All"}
          onPress={() => setSource(ALL_SOURCE)}
        />
      )}
      {(query !== "" || categoryId !== undefined) && (
        <Button
          label={query === "" ? "Write an affirmation" : "Add it as an affirmation"}
          variant={offersAll ? "tinted" : "primary"}
          onPress={() =>
            navigation.navigate("AffirmationEditor", { categoryId, initialText: query })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: 28, paddingTop: SPACING.xl },
  message: { marginBottom: SPACING.md },
});
