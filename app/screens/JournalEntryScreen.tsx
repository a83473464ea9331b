import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import EntryEditor from "@/components/journal/EntryEditor";
import SectionGate from "@/components/layout/SectionGate";
import { JOURNAL_SECTION_NAMES } from "@/domain/journal/journalChanges";

export default function JournalEntryScreen({
  route,
}: RootScreenProps<"JournalEntry">): ReactElement {
  const request = route.params ?? {};
  const title = (request.entryId ?? request.draftId) ? "Journal entry" : "New entry";
  return (
    <SectionGate sectionNames={JOURNAL_SECTION_NAMES} subject="your journal" pageTitle={title}>
      <EntryEditor title={title} request={request} />
    </SectionGate>
  );
}
