import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

const ICON_SIZE = 26;

type Props = {
  icon: IconName;
  label: string;
  description: string;
  isBusy: boolean;
  onPress: () => void;
};

export default function ImportSourceButton({
  icon,
  label,
  description,
  isBusy,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const textProps = { isCentered: true, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.accentBackground }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primaryColor} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} />
      )}
      <AppText {...textProps} variant="detailStrong" color="primaryColor">
        {label}
      </AppText>
      <AppText {...textProps} variant="caption" color="secondaryText">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.group,
  },
  spinner: { height: ICON_SIZE },
});
