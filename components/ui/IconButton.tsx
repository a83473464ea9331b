import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorToken, SHADOWS } from "@/constants/colors";
import { RADII, SIZES } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const ICON_SIZE = 22;
const ICON_RATIO = 0.6;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** "raised" is for scenery and grouped backgrounds. */
  variant?: "plain" | "filled" | "raised";
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  size = SIZES.touchTarget,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size },
        variant === "filled" && { backgroundColor: colors.controlBackground },
        variant === "raised" && [styles.raised, { backgroundColor: colors.raisedBackground }],
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={Math.min(ICON_SIZE, size * ICON_RATIO)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  raised: { boxShadow: SHADOWS.control },
  disabled: { opacity: 0.4 },
});
