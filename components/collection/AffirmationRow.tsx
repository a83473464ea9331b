import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { Affirmation } from "@/domain/collection/affirmation";

import FavoriteButton from "./FavoriteButton";

type Props = { affirmation: Affirmation; categoryName: string | null; onPress: () => void };

export default function AffirmationRow({
  affirmation,
  categoryName,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderBottomColor: colors.borderColor }]}>
      <Touchable label={affirmation.text} onPress={onPress} style={styles.body}>
        <AppText variant="userText">{affirmation.text}</AppText>
        <AppText variant="caption" color="secondaryText">
          {categoryName ?? "Uncategorized"}
        </AppText>
      </Touchable>
      <FavoriteButton affirmation={affirmation} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.screen, paddingVertical: 14 },
});
