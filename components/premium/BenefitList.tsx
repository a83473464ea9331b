import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { SPACING } from "@/constants/spacing";
import { useServices } from "@/contexts/ServicesContext";

export default function BenefitList(): ReactElement {
  const { supportsLockScreen } = useServices().widgetBridge;
  const benefits = [
    "The full widget builder",
    supportsLockScreen ? "Four small Lock Screen slots" : "Gradients, glass, layouts and glyphs",
    "Every guided program",
  ];
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" size={20} />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginBottom: SPACING.xs },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
