import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, SIZES } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import Touchable from "./Touchable";

const RING_WIDTH = 2;
const RING_GAP = 2;

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  color?: string;
  shape?: "circle" | "tile";
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** One visual choice of several: a color, or any drawing passed as `children`. */
export default function Swatch({
  label,
  isSelected,
  onPress,
  color,
  shape = "circle",
  style,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const borderRadius = shape === "circle" ? RADII.pill : RADII.control;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.ring,
        {
          borderRadius: borderRadius + RING_WIDTH + RING_GAP,
          borderColor: isSelected ? colors.primaryColor : "transparent",
        },
        style,
      ]}
    >
      <View
        style={[
          styles.content,
          {
            borderRadius,
            borderColor: colors.borderColor,
            backgroundColor: color ?? colors.controlBackground,
          },
        ]}
      >
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
  },
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: StyleSheet.hairlineWidth,
  },
});
