import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import BackupReminder from "@/components/backup/BackupReminder";
import { SPACING } from "@/constants/spacing";
import type { JournalDraft } from "@/domain/journal/journalDraft";
import { formatCount } from "@/utils/text";

import ArchiveHeading from "./ArchiveHeading";
import RecordRow from "./RecordRow";

type Props = { drafts: readonly JournalDraft[]; query: string };

/** The backup reminder and the drafts, which scroll above the entries. */
export default function ArchiveHeader({ drafts, query }: Props): ReactElement {
  return (
    <View>
      <View style={styles.reminder}>{query === "" && <BackupReminder />}</View>
      {drafts.length > 0 && (
        <ArchiveHeading title="Drafts" detail={formatCount(drafts.length, "draft")} />
      )}
      {drafts.map((draft) => (
        <RecordRow key={draft.id} record={draft} query={query} isDraft />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { paddingHorizontal: SPACING.screen },
});
