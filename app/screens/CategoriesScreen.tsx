import { type ReactElement, useState } from "react";

import CategoryList from "@/components/collection/CategoryList";
import CategoryNameDialog from "@/components/collection/CategoryNameDialog";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useAppStore } from "@/contexts/StoreContext";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";

export default function CategoriesScreen(): ReactElement {
  const hasCategories = useAppStore((state) => state.categories.length > 0);
  const showToast = useAppStore((state) => state.showToast);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <PageLayout header={<BackHeader title="Categories" />} isGrouped>
      <SectionGate sectionNames={COLLECTION_SECTION_NAMES} subject="your categories">
        {hasCategories ? (
          <CategoryList onCreate={() => setIsCreating(true)} />
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title="Sort them your way"
            message="A category gathers affirmations for one part of your life, such as Health or Work."
          >
            <Button label="New category" onPress={() => setIsCreating(true)} />
          </EmptyState>
        )}
        {isCreating && (
          <CategoryNameDialog
            onCreate={() => showToast({ message: "Category added" })}
            onClose={() => setIsCreating(false)}
          />
        )}
      </SectionGate>
    </PageLayout>
  );
}
