import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import { RADII, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

import CollageIllustration from "./CollageIllustration";

type Props = { onCreate: () => void };

export default function EmptyShelf({ onCreate }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.raisedBackground }]}>
      <CollageIllustration width={104} />
      <View style={styles.text}>
        <AppText
          variant="detail"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          Gather photos and words for the life you want.
        </AppText>
        <Button label="New board" icon="add" variant="tinted" isCompact onPress={onCreate} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.screen,
    padding: SPACING.lg,
    paddingLeft: SPACING.screen,
    borderRadius: RADII.group,
  },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.md },
});
