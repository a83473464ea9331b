import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { formatNumber } from "@/utils/text";

import AppText from "./AppText";

type Props = Omit<TextInputProps, "maxLength"> & {
  label: string;
  variant?: TextVariant;
  errorMessage?: string | null;
  /** Shown as "length / limit". Text past the limit stays in the field. */
  counter?: { length: number; limit: number };
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  variant = "body",
  errorMessage,
  counter,
  style,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  const idleBorderColor = isFocused ? colors.primaryColor : colors.borderColor;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="overline" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {counter && (
          <AppText
            variant="caption"
            color={counter.length > counter.limit ? "errorColor" : "secondaryText"}
          >
            {`${formatNumber(counter.length)} / ${formatNumber(counter.limit)}`}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primaryColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          // A line height moves the text of a single-line input off center on iOS.
          inputProps.multiline ? TEXT_VARIANTS[variant] : { fontFamily, fontSize },
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.primaryText,
            backgroundColor: colors.controlBackground,
            borderColor: errorMessage ? colors.errorColor : idleBorderColor,
          },
          style,
        ]}
      />
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" variant="detail" color="errorColor">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
});
