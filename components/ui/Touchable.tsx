import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "style" | "role" | "aria-label" | "accessibilityLabel"> & {
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
};

/** The base of every pressable: it has a role and a label, and shows when it is pressed. */
export default function Touchable({
  label,
  role = "button",
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
