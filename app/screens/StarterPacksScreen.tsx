import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import StarterPackBanner from "@/components/starterPacks/StarterPackBanner";
import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import {
  findAvailableTexts,
  STARTER_PACKS,
  type StarterPack,
} from "@/domain/starterPacks/starterPack";
import { formatCount } from "@/utils/text";

function getPackCaption({ texts }: StarterPack, availableTexts: ReadonlySet<string>): string {
  const addedCount = texts.filter((text) => !availableTexts.has(text)).length;
  if (addedCount === 0) return formatCount(texts.length, "affirmation");
  return `${addedCount} of ${texts.length} in your collection`;
}

export default function StarterPacksScreen({
  navigation,
}: RootScreenProps<"StarterPacks">): ReactElement {
  const affirmations = useAppStore((state) => state.affirmations);
  const availableTexts = findAvailableTexts(affirmations);
  return (
    <PageLayout header={<BackHeader title="Starter packs" />} isScrollable>
      <View style={styles.list}>
        <AppText color="secondaryText" style={styles.introduction}>
          Borrow a few words until you find your own. Keep only the ones that ring true.
        </AppText>
        {STARTER_PACKS.map((pack) => {
          const caption = getPackCaption(pack, availableTexts);
          return (
            <Touchable
              key={pack.id}
              label={`${pack.title}, ${caption}`}
              accessibilityHint={pack.description}
              onPress={() => navigation.navigate("StarterPack", { packId: pack.id })}
            >
              <StarterPackBanner pack={pack} caption={caption} />
            </Touchable>
          );
        })}
      </View>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  introduction: { marginBottom: SPACING.xs },
});
