import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import { SIZES, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";

const MIN_COUNT_WITHOUT_STARTER_PACKS = 5;

type Props = { isDailyCard: boolean };

/** The strip above the card: a way back to the daily card, or starter packs for a small collection. */
export default function CardShortcut({ isDailyCard }: Props): ReactElement {
  const navigation = useNavigation();
  const showDailyCard = useAppStore((state) => state.showDailyCard);
  const isCollectionSmall = useAppStore(
    (state) => state.affirmations.length < MIN_COUNT_WITHOUT_STARTER_PACKS,
  );
  return (
    <View style={styles.strip}>
      {!isDailyCard && (
        <Button
          label="Today’s card"
          accessibilityLabel="Back to today’s card"
          icon="return-up-back"
          variant="raised"
          isCompact
          onPress={showDailyCard}
        />
      )}
      {isCollectionSmall && (
        <Button
          label="Starter packs"
          icon={isDailyCard ? "sparkles-outline" : undefined}
          variant="raised"
          isCompact
          onPress={() => navigation.navigate("StarterPacks")}
          style={styles.shrinking}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: SIZES.header + SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
});
