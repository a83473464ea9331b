import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { SHADOWS } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

/** Six labels fit the narrowest phone up to this scale. */
const MAX_LABEL_SCALE = 1.15;

interface Tool {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

type Props = { tools: readonly Tool[] };

export default function Toolbar({ tools }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.raisedBackground }]}>
      {tools.map(({ label, accessibilityLabel, icon, onPress, isDisabled, isDestructive }) => (
        <Touchable
          key={label}
          label={accessibilityLabel ?? label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.tool, isDisabled && styles.disabled]}
        >
          <Icon name={icon} size={23} color={isDestructive ? "errorColor" : "primaryColor"} />
          <AppText
            variant="caption"
            color={isDestructive ? "errorColor" : "primaryText"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.control,
  },
  tool: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    minHeight: 68,
  },
  disabled: { opacity: 0.4 },
});
