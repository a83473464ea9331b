import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SHADOWS } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type Props = { icon: IconName; label: string; onPress: () => void };

/** The main action of a tab. The list under it needs `FLOATING_BUTTON_CLEARANCE` as padding. */
export default function FloatingButton({ icon, label, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primaryColor }]}
    >
      <Icon name={icon} size={26} color="onPrimaryColor" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.screen,
    bottom: SPACING.screen,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
