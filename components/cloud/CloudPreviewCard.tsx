import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextStyle, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { FONT_FAMILIES } from "@/constants/fonts";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import { selectPreviewTexts } from "@/domain/cloud/cloudOrder";
import { getDefaultTextColor } from "@/domain/cloud/cloudSky";
import { CLOUD_FONT_FACE } from "@/domain/cloud/phraseText";
import { filterBySource, resolveSource } from "@/domain/collection/sourceFilter";

import Sky from "./Sky";

const EMPTY_TEXTS = ["Your own words,", "afloat", "on a quiet sky"];
const PHRASE_STYLES: readonly TextStyle[] = [
  { fontSize: 22, lineHeight: 28 },
  { fontSize: 16, lineHeight: 22, alignSelf: "flex-end" },
  { fontSize: 18, lineHeight: 24, alignSelf: "center" },
];

/** A still picture of the user's cloud, which opens it. */
export default function CloudPreviewCard(): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const { theme, color, sourceFilter } = useAppStore((state) => state.cloudSettings);
  const sourceAffirmations = filterBySource(affirmations, resolveSource(sourceFilter, categories));
  const texts = selectPreviewTexts(sourceAffirmations.map(({ text }) => text));
  return (
    <Touchable
      label="Affirmation cloud"
      onPress={() => navigation.navigate("Cloud")}
      style={styles.card}
    >
      <Sky theme={theme} maxStarCount={16} />
      <View style={styles.phrases}>
        {(texts.length > 0 ? texts : EMPTY_TEXTS).map((text, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.phrase, PHRASE_STYLES[index], { color }]}
          >
            {text}
          </Text>
        ))}
      </View>
      <View style={styles.footer}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={[styles.title, { color: getDefaultTextColor(theme) }]}
        >
          Affirmation cloud
        </AppText>
        <View style={[styles.arrow, { backgroundColor: colors.raisedBackground }]}>
          <Icon name="arrow-forward" size={20} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: RADII.group },
  phrases: {
    alignItems: "flex-start",
    justifyContent: "center",
    gap: 2,
    height: 112,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
  },
  phrase: { maxWidth: "88%", fontFamily: FONT_FAMILIES[CLOUD_FONT_FACE] },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  arrow: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.chip,
    height: SIZES.chip,
    borderRadius: RADII.pill,
  },
});
