import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HUE_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";
import { getReadableTextColor } from "@/utils/contrast";

import ColorPicker from "./ColorPicker";
import GradientFill from "./GradientFill";
import Icon from "./Icon";
import Swatch from "./Swatch";

type Props = {
  label: string;
  presets: readonly { label: string; color: string }[];
  color: string;
  onChange: (color: string) => void;
};

/** Preset colors, and a last swatch that expands the color picker below them. */
export default function ColorChoices({ label, presets, color, onChange }: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = !presets.some((preset) => preset.color === color);
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {presets.map((preset) => (
          <Swatch
            key={preset.color}
            label={preset.label}
            color={preset.color}
            isSelected={preset.color === color}
            onPress={() => {
              setIsPickerOpen(false);
              onChange(preset.color);
            }}
          />
        ))}
        <Swatch
          label="Custom color"
          color={color}
          isSelected={isCustom}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          {isCustom ? (
            <Icon name="eyedrop" size={16} customColor={getReadableTextColor([color])} />
          ) : (
            <GradientFill colors={HUE_COLORS} direction="diagonal" />
          )}
        </Swatch>
      </View>
      {isPickerOpen && <ColorPicker color={color} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  swatches: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
