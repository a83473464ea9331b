import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import HsvPicker, { HueSlider, Panel1 } from "reanimated-color-picker";

import { RADII, SPACING } from "@/constants/spacing";
import { parseHexColor } from "@/utils/color";

import TextField from "./TextField";

const FULL_HEX_PATTERN = /[0-9a-f]{6}/i;

type Props = { color: string; onChange: (color: string) => void };

/** Picks an opaque "#RRGGBB" color by dragging or by typing its hex code. */
export default function ColorPicker({ color, onChange }: Props): ReactElement {
  const [typedHex, setTypedHex] = useState<string | null>(null);
  // Passing a dragged color back would round the hue and move the thumbs under the finger.
  const [drag, setDrag] = useState<{ startColor: string; color: string } | null>(null);
  const pickerColor = drag?.color === color ? drag.startColor : color;

  function handleDrag({ hex }: { hex: string }): void {
    const draggedColor = hex.slice(0, 7).toUpperCase();
    setTypedHex(null);
    setDrag({ startColor: pickerColor, color: draggedColor });
    onChange(draggedColor);
  }

  function applyHex(text: string): void {
    const parsedColor = parseHexColor(text);
    if (parsedColor) onChange(parsedColor);
  }

  function handleTyping(text: string): void {
    setTypedHex(text);
    if (FULL_HEX_PATTERN.test(text)) applyHex(text);
  }

  const isInvalid = typedHex !== null && !/^\s*#?[0-9a-f]{0,6}\s*$/i.test(typedHex);
  return (
    <HsvPicker
      value={pickerColor}
      onChangeJS={handleDrag}
      sliderThickness={28}
      thumbSize={28}
      boundedThumb
      style={styles.picker}
    >
      <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
      <HueSlider accessibilityLabel="Hue" style={styles.hue} />
      <TextField
        label="Hex color"
        value={typedHex ?? color}
        onChangeText={handleTyping}
        onEndEditing={() => {
          applyHex(typedHex ?? color);
          setTypedHex(null);
        }}
        errorMessage={isInvalid ? "Use six digits from 0–9 and A–F, like #1D4045." : null}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </HsvPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  panel: { height: 120, borderRadius: RADII.control },
  hue: { borderRadius: RADII.pill },
});
