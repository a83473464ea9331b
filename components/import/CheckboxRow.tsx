import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/spacing";
import type { TextVariant } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props = {
  text: string;
  caption?: string | null;
  variant?: TextVariant;
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
};

export default function CheckboxRow({
  text,
  caption,
  variant = "userText",
  isChecked,
  isDisabled = false,
  onToggle,
}: Props): ReactElement {
  const { colors } = useTheme();
  const uncheckedIcon = isDisabled ? "checkmark" : "ellipse-outline";
  return (
    <Touchable
      role="checkbox"
      label={caption ? `${text}, ${caption}` : text}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onToggle()}
      style={[styles.row, { borderBottomColor: colors.borderColor }]}
    >
      <Icon
        name={isChecked ? "checkmark-circle" : uncheckedIcon}
        size={24}
        color={isChecked ? "primaryColor" : "iconColor"}
      />
      <View style={styles.body}>
        <AppText variant={variant} color={isChecked ? "primaryText" : "secondaryText"}>
          {text}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1, gap: 2 },
});
