import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { getReadableTextColor } from "@/utils/contrast";

import CollageIllustration from "./CollageIllustration";

type Props = { backgroundColor: string };

export default function EmptyBoard({ backgroundColor }: Props): ReactElement {
  const color = getReadableTextColor([backgroundColor]);
  return (
    <View style={styles.emptyBoard}>
      <CollageIllustration width={140} />
      <AppText role="heading" variant="heading" isCentered style={[styles.title, { color }]}>
        What are you moving toward?
      </AppText>
      <AppText
        variant="detail"
        isCentered
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.message, { color }]}
      >
        Begin with a photo, a few words or one of your affirmations.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyBoard: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { maxWidth: 260, marginTop: SPACING.lg },
  message: { maxWidth: 240 },
});
