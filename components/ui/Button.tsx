import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorToken, SHADOWS } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "primaryColor", content: "onPrimaryColor" },
  tinted: { background: "accentBackground", content: "primaryColor" },
  raised: { background: "raisedBackground", content: "primaryColor" },
  destructive: { background: "errorBackground", content: "errorColor" },
  plain: { background: null, content: "primaryColor" },
  quiet: { background: null, content: "secondaryText" },
} satisfies Record<string, { background: ColorToken | null; content: ColorToken }>;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill of 44 points, for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        variant === "raised" && styles.raised,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={content} />}
      <AppText
        variant={isCompact && background ? "detailStrong" : "bodyStrong"}
        color={content}
        isCentered
        maxFontSizeMultiplier={isCompact ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: SIZES.control,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill },
  unfilled: { paddingHorizontal: SPACING.sm },
  raised: { boxShadow: SHADOWS.control },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
