import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING } from "@/constants/spacing";

import type { PolicyText } from "./policyTexts";

type Props = { policy: PolicyText };

export default function LegalText({ policy }: Props): ReactElement {
  return (
    <>
      <AppText variant="title">{policy.summary}</AppText>
      {policy.sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          <AppText color="secondaryText" selectable style={styles.body}>
            {body}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  body: { lineHeight: 24 },
});
