import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import type { ColorToken } from "@/constants/colors";
import { useTheme } from "@/contexts/ThemeContext";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Overrides `color` on a surface that does not follow the theme. */
  customColor?: string;
};

/** Decorative: the control or text beside an icon carries the label. */
export default function Icon({
  name,
  size = 22,
  color = "primaryColor",
  customColor,
}: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />;
}
