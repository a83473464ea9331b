import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import BrandMark from "@/components/icons/BrandMark";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { ALL_SOURCE, type SourceFilter } from "@/domain/collection/sourceFilter";

const MESSAGES: Record<SourceFilter["type"], string> = {
  all: "Add an affirmation and it will float here.",
  favorites: "Star an affirmation and it will float here.",
  category: "Nothing is in this category yet.",
};

type Props = { source: SourceFilter; color: string };

/** Drawn on the sky in its own text color, which the app theme's `EmptyState` cannot be. */
export default function EmptyCloud({ source, color }: Props): ReactElement {
  const navigation = useNavigation();
  const isCollectionEmpty = useAppStore((state) => state.affirmations.length === 0);
  const updateCloudSettings = useAppStore((state) => state.updateCloudSettings);

  function openScreen(name: "AffirmationEditor" | "StarterPacks"): void {
    updateCloudSettings({ sourceFilter: ALL_SOURCE });
    navigation.navigate(name);
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <BrandMark size={72} color={color} />
      <AppText role="heading" variant="heading" isCentered style={{ color }}>
        A clear sky, for now
      </AppText>
      <AppText isCentered style={{ color }}>
        {MESSAGES[isCollectionEmpty ? "all" : source.type]}
      </AppText>
      <View style={styles.actions}>
        {isCollectionEmpty ? (
          <>
            <Button
              label="Write an affirmation"
              variant="raised"
              icon="create-outline"
              onPress={() => openScreen("AffirmationEditor")}
            />
            <Button
              label="Browse starter packs"
              variant="raised"
              icon="sparkles-outline"
              onPress={() => openScreen("StarterPacks")}
            />
          </>
        ) : (
          <Button
            label="Show all affirmations"
            variant="raised"
            onPress={() => updateCloudSettings({ sourceFilter: ALL_SOURCE })}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: 28,
  },
  actions: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.lg },
});
