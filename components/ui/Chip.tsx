import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { formatNumber } from "@/utils/text";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  /** Omit for a chip that is an action rather than one of several choices. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
};

export default function Chip({ label, onPress, isSelected, count, icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      label={count === undefined ? label : `${label}, ${formatNumber(count)}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      hitSlop={(SIZES.touchTarget - SIZES.chip) / 2}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.primaryColor : colors.controlBackground },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? "onPrimaryColor" : undefined} />}
      <AppText
        variant="detailStrong"
        color={isSelected ? "onPrimaryColor" : "primaryText"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="detail" color={isSelected ? "onPrimaryColor" : "secondaryText"}>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
