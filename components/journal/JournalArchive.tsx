import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import FloatingButton from "@/components/ui/FloatingButton";
import SearchBar from "@/components/ui/SearchBar";
import { FLOATING_BUTTON_CLEARANCE, SPACING } from "@/constants/spacing";
import { type ArchiveRow, buildArchiveRows } from "@/domain/journal/archiveRows";
import type { JournalDraft } from "@/domain/journal/journalDraft";
import type { JournalEntry } from "@/domain/journal/journalEntry";
import { draftSearch, entrySearch } from "@/domain/journal/journalSearch";
import { useJournalDateFormatter } from "@/hooks/useJournalDateFormatter";
import { useSearchMatches } from "@/hooks/useSearchMatches";
import { formatCount } from "@/utils/text";

import ArchiveHeader from "./ArchiveHeader";
import ArchiveHeading from "./ArchiveHeading";
import RecordRow from "./RecordRow";

/** By default FlashList holds the visible row still, which hides a row added above it. */
const UNANCHORED_SCROLL = { disabled: true };

type Props = { entries: readonly JournalEntry[]; drafts: readonly JournalDraft[] };

export default function JournalArchive({ entries, drafts }: Props): ReactElement {
  const navigation = useNavigation();
  const formatMonth = useJournalDateFormatter("month");
  const listRef = useRef<FlashListRef<ArchiveRow>>(null);
  const [typedQuery, setTypedQuery] = useState("");
  const query = useDeferredValue(typedQuery.trim());
  const matchingDrafts = useSearchMatches(draftSearch, drafts, query);
  const rows = buildArchiveRows(useSearchMatches(entrySearch, entries, query));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function openNewEntry(): void {
    // A search or a scroll position would hide the new entry after Save.
    setTypedQuery("");
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate("JournalEntry");
  }

  function renderRow({ item }: { item: ArchiveRow }): ReactElement {
    if (item.type === "entry") {
      return <RecordRow record={item.entry} query={query} isDateVisible={item.isFirstOfDate} />;
    }
    const detail = formatCount(item.entryCount, "entry", "entries");
    return <ArchiveHeading title={formatMonth(item.date)} detail={detail} />;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBar label="Search your journal" query={typedQuery} onChangeQuery={setTypedQuery} />
      </View>
      {rows.length === 0 && matchingDrafts.length === 0 ? (
        <EmptyState
          icon="search"
          title="No entries match"
          message="Search looks through every title and everything you wrote. Try a shorter word."
        >
          <Button label="Show all entries" variant="tinted" onPress={() => setTypedQuery("")} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            ListHeaderComponent={<ArchiveHeader drafts={matchingDrafts} query={query} />}
            maintainVisibleContentPosition={UNANCHORED_SCROLL}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
          <FloatingButton icon="create-outline" label="New entry" onPress={openNewEntry} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
