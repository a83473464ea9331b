import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";

import { SHADOWS } from "@/constants/colors";
import { FONT_FAMILIES, type FontFace } from "@/constants/fonts";
import { SPACING } from "@/constants/spacing";
import { getReadableTextColor } from "@/utils/contrast";

type Props = {
  text?: string;
  color: string;
  fontFace?: FontFace;
  fontSize?: number;
  style: StyleProp<ViewStyle>;
};

/** A card in an illustration. `style` sets its position and size. */
export default function MiniCard({
  text,
  color,
  fontFace = "serifA",
  fontSize = 18,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: color }, style]}>
      <Text
        allowFontScaling={false}
        style={{
          color: getReadableTextColor([color]),
          fontFamily: FONT_FAMILIES[fontFace],
          fontSize,
          lineHeight: fontSize * 1.3,
          textAlign: "center",
        }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    justifyContent: "center",
    padding: SPACING.md,
    borderRadius: 22,
    boxShadow: SHADOWS.card,
  },
});
