import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import {
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TEXT_BYTES,
  MAX_JOURNAL_TITLE_LENGTH,
} from "@/constants/journal";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useAppStore } from "@/contexts/StoreContext";
import { trimJournalText } from "@/domain/journal/journalText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { DraftEditor } from "@/hooks/useDraftEditor";
import { countGraphemes } from "@/utils/graphemes";
import { formatCount, formatNumber } from "@/utils/text";

interface Status {
  message: string;
  isError: boolean;
  isPending?: boolean;
}

function formatExcess(subject: string, excessLength: number): string {
  return `${subject} is ${formatCount(excessLength, "character")} too long. Nothing was cut. Shorten it to save.`;
}

function getErrorMessage(editor: DraftEditor, bodyLength: number): string | null {
  if (editor.isChangeRefused) {
    return `That text wasn’t added, because a draft holds up to ${MAX_JOURNAL_TEXT_BYTES / 1024} KB. Your writing is unchanged.`;
  }
  const bodyExcess = bodyLength - MAX_JOURNAL_BODY_LENGTH;
  if (bodyExcess > 0) return formatExcess("This entry", bodyExcess);
  const titleExcess = countGraphemes(editor.draft.title?.trim() ?? "") - MAX_JOURNAL_TITLE_LENGTH;
  return titleExcess > 0 ? formatExcess("The title", titleExcess) : null;
}

function getStorageStatus(editor: DraftEditor, hasWriteError: boolean): Status | null {
  if (!editor.hasChanges && !editor.hasSavedEntry) return null;
  if (hasWriteError) return { message: "Not saved yet. Your text is still here.", isError: true };
  if (editor.isSaving || (editor.hasChanges && !editor.isDraftStored)) {
    return { message: "Saving…", isError: false, isPending: true };
  }
  if (editor.hasChanges) return { message: "Draft kept", isError: false };
  // An entry whose text was cleared has no draft, and is unchanged in the journal.
  return editor.canSave ? { message: "In your journal", isError: false } : null;
}

type Props = { editor: DraftEditor };

/** Sits in the pinned footer, so a limit or a failed write is visible at any scroll position. */
export default function DraftStatus({ editor }: Props): ReactElement {
  const hasWriteError = useAppStore((state) => state.hasWriteError);
  const bodyLength = countGraphemes(trimJournalText(editor.draft).body);
  const errorMessage = getErrorMessage(editor, bodyLength);
  const status = errorMessage
    ? { message: errorMessage, isError: true }
    : getStorageStatus(editor, hasWriteError);
  // The other errors contain a count, which would be announced at every keystroke.
  useAnnouncement(editor.isChangeRefused ? errorMessage : null);
  const color = status?.isError ? "errorColor" : "secondaryText";
  return (
    <View style={styles.status}>
      {status && !status.isPending && (
        <Icon name={status.isError ? "alert-circle" : "checkmark"} size={16} color={color} />
      )}
      <AppText
        role={status?.isError ? "alert" : undefined}
        aria-live={editor.isChangeRefused ? "polite" : "off"}
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.message}
      >
        {status?.message}
      </AppText>
      {!status?.isError && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {`${formatNumber(bodyLength)} / ${formatNumber(MAX_JOURNAL_BODY_LENGTH)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 6, paddingBottom: SPACING.xs },
  message: { flex: 1 },
});
