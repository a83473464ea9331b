import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import type { ColorToken } from "@/constants/colors";
import { SIZES } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  background?: ColorToken;
  isDisabled?: boolean;
};

/** An icon above its label, which shares the width of a row with its siblings. */
export default function ActionTile({
  icon,
  label,
  onPress,
  color = "onPrimaryColor",
  background,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.tile,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: SIZES.header,
  },
  disabled: { opacity: 0.4 },
});
