import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props = Omit<TextInputProps, "maxLength"> & { label: string; ref?: Ref<TextInput> };

/**
 * A borderless field that grows with its text. It leaves scrolling to `EditorLayout`, which keeps
 * the caret above the keyboard.
 */
export default function PageInput({ label, style, ...inputProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primaryColor}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.primaryText }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, textAlignVertical: "top", outlineStyle: "solid", outlineWidth: 0 },
});
