import type { ReactElement } from "react";

import EmptyJournal from "@/components/journal/EmptyJournal";
import JournalArchive from "@/components/journal/JournalArchive";
import PageLayout from "@/components/layout/PageLayout";
import SectionGate from "@/components/layout/SectionGate";
import TabHeader from "@/components/layout/TabHeader";
import { useAppStore } from "@/contexts/StoreContext";
import { countEntriesInMonth } from "@/domain/journal/archiveRows";
import { getPendingDrafts, JOURNAL_SECTION_NAMES } from "@/domain/journal/journalChanges";
import type { JournalEntry } from "@/domain/journal/journalEntry";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { toLocalDate } from "@/utils/dates";
import { formatCount } from "@/utils/text";

function formatSubtitle(entries: readonly JournalEntry[], today: string): string {
  const monthCount = countEntriesInMonth(entries, today);
  if (monthCount > 0) return `${formatCount(monthCount, "entry", "entries")} this month`;
  if (entries.length > 0) return formatCount(entries.length, "entry", "entries");
  return "A page for your own words";
}

export default function JournalTab(): ReactElement {
  const journalEntries = useAppStore((state) => state.journalEntries);
  const journalDrafts = useAppStore((state) => state.journalDrafts);
  const subtitle = formatSubtitle(journalEntries, toLocalDate(useCurrentTime()));
  const drafts = getPendingDrafts({ journalEntries, journalDrafts });
  return (
    <PageLayout header={<TabHeader title="Journal" subtitle={subtitle} />}>
      <SectionGate sectionNames={JOURNAL_SECTION_NAMES} subject="your journal">
        {journalEntries.length === 0 && drafts.length === 0 ? (
          <EmptyJournal />
        ) : (
          <JournalArchive entries={journalEntries} drafts={drafts} />
        )}
      </SectionGate>
    </PageLayout>
  );
}
