import { type ReactElement, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import AppText from "@/components/ui/AppText";
import { SHADOWS, WHITE } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";
import { RADII } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { CARD_LABEL_HEIGHT, type CardLayout } from "@/domain/card/cardLayout";
import type { CardAppearance } from "@/domain/card/cardStyle";
import { mixColors } from "@/utils/color";
import { getReadableTextColor } from "@/utils/contrast";

type Props = {
  text: string;
  categoryName: string | null;
  caption: string;
  appearance: CardAppearance;
  layout: CardLayout;
};

export default function CardFace({
  text,
  categoryName,
  caption,
  appearance,
  layout,
}: Props): ReactElement {
  const { cardColor } = appearance;
  const color = getReadableTextColor([cardColor]);
  const outlineColor = mixColors(cardColor, WHITE, 0.14);
  const { width, height, horizontalPadding, fontSize, lineHeight, textWidth } = layout;
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > height - 2 * CARD_LABEL_HEIGHT;
  const labelProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };
  const padding = { paddingHorizontal: horizontalPadding };
  return (
    <View style={[styles.card, { width, height, backgroundColor: cardColor, outlineColor }]}>
      <View style={[styles.labelStrip, padding]}>
        <AppText {...labelProps} variant="overline" isCentered style={{ color }}>
          {categoryName}
        </AppText>
      </View>
      <ScrollView
        key={text}
        persistentScrollbar
        onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.textArea, padding]}
      >
        <View style={{ flexGrow: appearance.textPosition }} />
        {/* The user sets this size, and the fit depends on it, so system scaling is off. */}
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            {
              width: textWidth,
              color,
              fontSize,
              lineHeight,
              fontFamily: FONT_FAMILIES[appearance.font],
            },
          ]}
        >
          {text}
        </Text>
        <View style={{ flexGrow: 1 - appearance.textPosition }} />
      </ScrollView>
      <View style={[styles.labelStrip, padding]}>
        <AppText {...labelProps} variant="caption" isCentered style={{ color }}>
          {isScrollable ? "Scroll to read it all" : caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  labelStrip: { height: CARD_LABEL_HEIGHT, justifyContent: "center" },
  textArea: { flexGrow: 1 },
  text: { alignSelf: "center", textAlign: "center" },
});
