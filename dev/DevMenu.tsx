import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Chip from "@/components/ui/Chip";
import LabeledSection from "@/components/ui/LabeledSection";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";

import { DEV_OPTIONS, devSettings, type DevSettings } from "./devSettings";
import { DATA_SET_NAMES, type DataSetName } from "./sampleData/dataSets";

type Props = { onRelaunch: (dataSetName?: DataSetName) => void; onClose?: () => void };

export default function DevMenu({ onRelaunch, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const settings = useStore(devSettings);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.menu}>
      <AppText variant="heading">Dev menu</AppText>
      {onClose && <Button label="Close" onPress={onClose} />}
      <Button label="Relaunch the app" variant="tinted" onPress={onRelaunch} />
      <LabeledSection label="Replace all data with">
        <View style={styles.chips}>
          {DATA_SET_NAMES.map((name) => (
            <Chip key={name} label={name} onPress={() => onRelaunch(name)} />
          ))}
        </View>
      </LabeledSection>
      {Object.entries(DEV_OPTIONS).map(([name, values]) => (
        <LabeledSection key={name} label={name.replace(/[A-Z]/g, " $&")}>
          <View style={styles.chips}>
            {values.map((value) => (
              <Chip
                key={value}
                label={value}
                isSelected={settings[name as keyof DevSettings] === value}
                onPress={() => devSettings.setState({ [name]: value })}
              />
            ))}
          </View>
        </LabeledSection>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingVertical: 56 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
