import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props = { title: string; detail: string };

export default function ArchiveHeading({ title, detail }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="overline"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.rule, { backgroundColor: colors.borderColor }]} />
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: 2,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
});
