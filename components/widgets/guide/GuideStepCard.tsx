import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import GuideIllustration from "./GuideIllustration";
import type { GuideStep } from "./guideSteps";

type Props = { step: GuideStep; stepNumber: number };

export default function GuideStepCard({ step, stepNumber }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.raisedBackground }]}>
      <GuideIllustration name={step.illustration} />
      <View style={styles.text}>
        <AppText variant="overline" color="primaryColor">{`Step ${stepNumber}`}</AppText>
        <AppText variant="bodyStrong">{step.title}</AppText>
        <AppText variant="detail" color="secondaryText">
          {step.description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: 10,
    borderRadius: RADII.sheet,
  },
  text: { flex: 1, gap: 2 },
});
