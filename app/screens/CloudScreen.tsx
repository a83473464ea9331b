import type { ReactElement } from "react";

import CloudView from "@/components/cloud/CloudView";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import { useAppStore } from "@/contexts/StoreContext";

export default function CloudScreen(): ReactElement {
  const isLoaded = useAppStore((state) => state.loadStatuses.cloudSettings === "loaded");
  if (isLoaded) return <CloudView />;
  return (
    <PageLayout header={<BackHeader title="Affirmation cloud" />}>
      <SectionGate sectionNames={["cloudSettings"]} subject="your cloud">
        {null}
      </SectionGate>
    </PageLayout>
  );
}
