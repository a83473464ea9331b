import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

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
        role="radiogroup"
        aria-label="Palette"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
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
      </ScrollView>
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.screen },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  swatch: { width: 52, height: 52 },
});
