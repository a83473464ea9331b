import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING } from "@/constants/spacing";

import type { LegalDocument } from "./legalDocuments";

type Props = { document: LegalDocument };

export default function LegalText({ document }: Props): ReactElement {
  return (
    <>
      <AppText variant="title">{document.summary}</AppText>
      {document.sections.map(({ heading, body }) => (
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
