import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import CardBackground from "@/components/card/CardBackground";
import CurrentCard from "@/components/card/CurrentCard";
import EmptyCard from "@/components/card/EmptyCard";
import TodayHeader from "@/components/card/TodayHeader";
import SectionGate from "@/components/layout/SectionGate";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";
import { useCurrentTime } from "@/hooks/useCurrentTime";

export default function TodayTab(): ReactElement {
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const now = useCurrentTime();
  const background = useAppStore((state) => state.cardStyle.background);
  const isEmpty = useAppStore((state) => state.affirmations.length === 0);
  const [isCustomizing, setIsCustomizing] = useState(false);
  return (
    <SectionGate sectionNames={COLLECTION_SECTION_NAMES} subject="your collection">
      <CardBackground background={background} isShaded={isDark} />
      {/* Customize draws its preview over the same background. */}
      <View style={[styles.content, isCustomizing && styles.hidden]}>
        <TodayHeader
          now={now}
          background={background}
          actions={
            <IconButton
              icon="settings-outline"
              label="Settings"
              variant="raised"
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
        {isEmpty ? (
          <View style={styles.emptyStage}>
            <EmptyCard>
              <Button
                label="Add an affirmation"
                onPress={() => navigation.navigate("AffirmationEditor")}
              />
              <Button
                label="Browse starter packs"
                variant="tinted"
                onPress={() => navigation.navigate("StarterPacks")}
              />
            </EmptyCard>
          </View>
        ) : (
          <CurrentCard
            now={now}
            isCustomizing={isCustomizing}
            onCustomizingChange={setIsCustomizing}
          />
        )}
      </View>
    </SectionGate>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
  emptyStage: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACING.screen },
});
