import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import BrandMark from "@/components/icons/BrandMark";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

type Props = {
  title: string;
  message: string;
  /** Defaults to the Mornleaf mark. */
  icon?: IconName;
  /** The next actions, usually buttons. */
  children?: ReactNode;
};

/** Fills its parent and scrolls. It also serves the error, locked and completion states. */
export default function EmptyState({ title, message, icon, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={[styles.badge, { backgroundColor: colors.accentBackground }]}>
        {icon ? (
          <Icon name={icon} size={48} />
        ) : (
          <BrandMark size={72} color={colors.primaryColor} />
        )}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: 28,
    paddingVertical: SPACING.xl,
  },
  badge: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 124,
    height: 124,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
