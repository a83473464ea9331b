import type { ReactElement } from "react";

import BoardShelf from "@/components/boards/BoardShelf";
import CloudPreviewCard from "@/components/cloud/CloudPreviewCard";
import PageLayout from "@/components/layout/PageLayout";
import TabHeader from "@/components/layout/TabHeader";
import ProgramList from "@/components/programs/ProgramList";
import LabeledSection from "@/components/ui/LabeledSection";

export default function PracticeTab(): ReactElement {
  return (
    <PageLayout
      header={<TabHeader title="Practice" subtitle="A few quiet minutes" />}
      isGrouped
      isScrollable
    >
      <CloudPreviewCard />
      <LabeledSection label="Vision boards">
        <BoardShelf />
      </LabeledSection>
      <LabeledSection label="Guided programs">
        <ProgramList />
      </LabeledSection>
    </PageLayout>
  );
}
