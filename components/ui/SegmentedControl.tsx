import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SHADOWS } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

import AppText from "./AppText";
import Touchable from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; fontFamily?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlBackground }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={[
              styles.segment,
              isSelected && [styles.selected, { backgroundColor: colors.selectedSegment }],
            ]}
          >
            <AppText
              variant={isSelected ? "detailStrong" : "detailMedium"}
              color={isSelected ? "primaryColor" : "secondaryText"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={option.fontFamily ? { fontFamily: option.fontFamily, fontSize: 15 } : null}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: SPACING.xs, borderRadius: RADII.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZES.chip,
    paddingHorizontal: 2,
    borderRadius: RADII.control - 3,
  },
  selected: { boxShadow: SHADOWS.control },
});
