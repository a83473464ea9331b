import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { clampNumber } from "@/utils/numbers";

import AppText from "./AppText";

type Props = {
  label: string;
  value: number;
  valueLabel: string;
  minimum: number;
  maximum: number;
  step: number;
  /** Called on every move. */
  onChange: (value: number) => void;
};

export default function SliderField({
  label,
  value,
  valueLabel,
  minimum,
  maximum,
  step,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();

  // The native sliders report 32-bit floats, such as 0.699999988 for a minimum of 0.7.
  function handleChange(sliderValue: number): void {
    onChange(clampNumber(Number(sliderValue.toFixed(3)), minimum, maximum));
  }

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="detailMedium"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <Slider
        // The slider passes its props to a native view, which does not map the aria-* names.
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityValue={{ text: valueLabel }}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        onValueChange={handleChange}
        minimumTrackTintColor={colors.primaryColor}
        maximumTrackTintColor={colors.borderColor}
        thumbTintColor={colors.primaryColor}
        style={styles.slider}
      />
      <AppText
        aria-hidden
        variant="detail"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.value}
      >
        {valueLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { minWidth: 84 },
  slider: { flex: 1, height: SIZES.touchTarget },
  value: { minWidth: 64, textAlign: "right" },
});
