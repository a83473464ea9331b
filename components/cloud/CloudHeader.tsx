import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";
import Touchable from "@/components/ui/Touchable";
import { SHADOWS } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

type Props = { sourceLabel: string; onOpenSource: () => void; onOpenSettings: () => void };

export default function CloudHeader({
  sourceLabel,
  onOpenSource,
  onOpenSettings,
}: Props): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="raised"
        onPress={() => navigation.goBack()}
      />
      <Touchable
        label={`Source: ${sourceLabel}`}
        onPress={() => onOpenSource()}
        style={[styles.source, { backgroundColor: colors.raisedBackground }]}
      >
        <AppText
          variant="detailStrong"
          color="primaryColor"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.sourceLabel}
        >
          {sourceLabel}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <IconButton
        icon="options-outline"
        label="Cloud settings"
        variant="raised"
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.lg,
  },
  source: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.control,
  },
  sourceLabel: { flexShrink: 1 },
});
