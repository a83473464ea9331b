import type { ReactElement } from "react";

import CollectionBrowser from "@/components/collection/CollectionBrowser";
import EmptyCollection from "@/components/collection/EmptyCollection";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import TabHeader from "@/components/layout/TabHeader";
import { useAppStore } from "@/contexts/StoreContext";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";
import { getLoadStatus } from "@/state/storageSlice";

export default function CollectionTab(): ReactElement {
  const isLoaded = useAppStore(
    (state) => getLoadStatus(state, COLLECTION_SECTION_NAMES) === "loaded",
  );
  const isEmpty = useAppStore((state) => state.affirmations.length === 0);
  return (
    <PageLayout header={!isLoaded && <TabHeader title="Collection" />}>
      <SectionGate sectionNames={COLLECTION_SECTION_NAMES} subject="your collection">
        {isEmpty ? <EmptyCollection /> : <CollectionBrowser />}
      </SectionGate>
    </PageLayout>
  );
}
