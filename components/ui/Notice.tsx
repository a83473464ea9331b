import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import AppText from "./AppText";
import Button from "./Button";
import Icon, { type IconName } from "./Icon";
import IconButton from "./IconButton";

const TONES = {
  info: { icon: "information-circle", background: "accentBackground", content: "primaryColor" },
  success: { icon: "checkmark-circle", background: "accentBackground", content: "primaryColor" },
  warning: { icon: "warning", background: "searchHighlight", content: "primaryText" },
  error: { icon: "alert-circle", background: "errorBackground", content: "errorColor" },
} satisfies Record<string, { icon: IconName; background: ColorToken; content: ColorToken }>;

type Props = {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export default function Notice({
  message,
  title,
  tone = "info",
  action,
  onDismiss,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, background, content } = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join(". "));
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={content} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="detailStrong" color={content}>
            {title}
          </AppText>
        ) : null}
        <AppText role={tone === "error" ? "alert" : undefined} variant="detail" color={content}>
          {message}
        </AppText>
        {action && <Button {...action} variant="raised" isCompact style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" color={content} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 10,
    minHeight: SIZES.touchTarget,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  body: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: SPACING.sm },
  dismiss: { margin: -SPACING.md, marginLeft: 0 },
});
