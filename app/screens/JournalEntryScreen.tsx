import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import EntryEditor from "@/components/journal/EntryEditor";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import { useAppStore } from "@/contexts/StoreContext";
import { JOURNAL_SECTION_NAMES } from "@/domain/journal/journalChanges";
import { getLoadStatus } from "@/state/storageSlice";

export default function JournalEntryScreen({
  route: { params = {} },
}: RootScreenProps<"JournalEntry">): ReactElement {
  const loadStatus = useAppStore((state) => getLoadStatus(state, JOURNAL_SECTION_NAMES));
  const title = (params.entryId ?? params.draftId) ? "Journal entry" : "New entry";
  if (loadStatus === "loaded") return <EntryEditor title={title} request={params} />;
  return (
    <PageLayout header={<BackHeader title={title} />}>
      <SectionGate sectionNames={JOURNAL_SECTION_NAMES} subject="your journal">
        {null}
      </SectionGate>
    </PageLayout>
  );
}
