import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import AffirmationRow from "@/components/collection/AffirmationRow";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import TabHeader from "@/components/layout/TabHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import FloatingButton from "@/components/ui/FloatingButton";
import { FLOATING_BUTTON_CLEARANCE } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";
import { findCategoryName } from "@/domain/collection/category";
import { formatCount } from "@/utils/text";

export default function CollectionTab(): ReactElement {
  const navigation = useNavigation();
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const isEmpty = affirmations.length === 0;
  const subtitle = isEmpty ? "Nothing here yet" : formatCount(affirmations.length, "affirmation");

  function openEditor(affirmationId?: string): void {
    navigation.navigate("AffirmationEditor", { affirmationId });
  }

  return (
    <PageLayout header={<TabHeader title="Collection" subtitle={subtitle} />}>
      <SectionGate sectionNames={COLLECTION_SECTION_NAMES} subject="your collection">
        {isEmpty ? (
          <EmptyState
            title="Start with one true sentence"
            message="Write something you need to hear. It becomes today’s card."
          >
            <Button label="Write an affirmation" onPress={openEditor} />
          </EmptyState>
        ) : (
          <>
            <FlashList
              data={affirmations}
              keyExtractor={(affirmation) => affirmation.id}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <AffirmationRow
                  affirmation={item}
                  categoryName={findCategoryName(categories, item.categoryId)}
                  onPress={() => openEditor(item.id)}
                />
              )}
            />
            <FloatingButton icon="add" label="Add affirmation" onPress={openEditor} />
          </>
        )}
      </SectionGate>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
