import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorToken } from "@/constants/colors";
import {
  MAX_CHROME_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
};

export default function AppText({
  variant = "body",
  color = "primaryText",
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const isDisplayText = variant === "title" || variant === "heading";
  return (
    <Text
      maxFontSizeMultiplier={isDisplayText ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
