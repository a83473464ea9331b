import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/spacing";

import AppText from "./AppText";

type Props = { label: string; children: ReactNode };

export default function LabeledSection({ label, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="secondaryText" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
