import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/spacing";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type Props = {
  label: string;
  description?: string;
  icon?: IconName;
  /** Short text at the trailing edge, such as a count. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row one choice of several, with a check mark when true. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export default function Row({
  label,
  description,
  icon,
  value,
  trailing,
  onPress,
  hasChevron = false,
  isSelected,
  isDestructive = false,
  isDisabled = false,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "errorColor" : "primaryColor"} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={isDestructive ? "errorColor" : "primaryText"}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="detail" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isSelected && <Icon name="checkmark" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="iconColor" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      label={[label, description, value].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  value: { maxWidth: "45%", textAlign: "right" },
  disabled: { opacity: 0.4 },
});
