import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import GradientFill from "@/components/ui/GradientFill";
import LabeledSection from "@/components/ui/LabeledSection";
import Swatch from "@/components/ui/Swatch";
import { SPACING } from "@/constants/spacing";
import { WIDGET_PALETTES } from "@/constants/widgetPalettes";

type Props = {
  selectedColors: readonly string[];
  /** Shows only the first color of each palette. */
  isSolid: boolean;
  onSelect: (colors: readonly string[]) => void;
};

export default function PaletteChoices({ selectedColors, isSolid, onSelect }: Props): ReactElement {
  return (
    <LabeledSection label="Palette">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
      >
        <View role="radiogroup" aria-label="Palette" style={styles.content}>
          {Object.values(WIDGET_PALETTES).map(({ name, colors }) => (
            <Swatch
              key={name}
              label={name}
              color={colors[0]}
              isSelected={colors.join() === selectedColors.join()}
              onPress={() => onSelect(colors)}
              style={styles.swatch}
            >
              {!isSolid && <GradientFill colors={colors} direction="diagonal" />}
            </Swatch>
          ))}
        </View>
      </ScrollView>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.screen },
  content: { flexDirection: "row", gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  swatch: { width: 52, height: 52 },
});
