import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "@/constants/colors";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from "@/constants/typography";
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
  /** For a notice that does not scroll: its text grows less, and its action is beside it. */
  isPinned?: boolean;
};

export default function Notice({
  message,
  title,
  tone = "info",
  action,
  onDismiss,
  isPinned = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, background, content } = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join(". "));
  const textProps = {
    color: content,
    maxFontSizeMultiplier: isPinned ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE,
  };
  const button = action && (
    <Button
      {...action}
      variant="raised"
      isCompact
      style={isPinned ? styles.sideAction : styles.action}
    />
  );
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={content} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="detailStrong" {...textProps}>
            {title}
          </AppText>
        ) : null}
        <AppText role={tone === "error" ? "alert" : undefined} variant="detail" {...textProps}>
          {message}
        </AppText>
        {!isPinned && button}
      </View>
      {isPinned && button}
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
  sideAction: { alignSelf: "center" },
  dismiss: { margin: -SPACING.md, marginLeft: 0 },
});
