import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { useElementSize } from "@/hooks/useElementSize";

import PageLayout from "./PageLayout";

type Props = {
  header: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer: ReactNode;
  children: ReactNode;
};

/** A form. Its scroll view keeps the caret above the keyboard and the footer. */
export default function EditorLayout({ header, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useElementSize();
  return (
    <PageLayout header={header}>
      <KeyboardAwareScrollView
        bottomOffset={(footerSize?.height ?? 0) + SPACING.xl}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={handleFooterLayout}
          style={[
            styles.footer,
            { backgroundColor: colors.background, borderTopColor: colors.borderColor },
          ]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.screen, padding: SPACING.screen, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
