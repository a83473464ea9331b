import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";

import AppText from "./AppText";

type Props = { title: string; leading?: ReactNode; trailing?: ReactNode };

/** A centered title between two groups of actions, for pushed screens and sheets. */
export default function TitleBar({ title, leading, trailing }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <AppText
        role="heading"
        variant="bodyStrong"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.md,
  },
  side: { flexDirection: "row", flexGrow: 1, flexBasis: 0, minWidth: 88 },
  trailing: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
