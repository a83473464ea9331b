import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import Chip from "@/components/ui/Chip";
import { SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import type { DraftEditor } from "@/hooks/useDraftEditor";
import { useJournalDateFormatter } from "@/hooks/useJournalDateFormatter";

import CalendarSheet from "./CalendarSheet";
import EntrySource from "./EntrySource";
import PageInput from "./PageInput";

type Props = { editor: DraftEditor };

export default function EntryFields({ editor }: Props): ReactElement {
  const { draft, changeDraft } = editor;
  const formatDate = useJournalDateFormatter("medium");
  const bodyRef = useRef<TextInput>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <>
      <View style={styles.date}>
        <Chip
          icon="calendar-outline"
          label={formatDate(draft.date)}
          onPress={() => setIsCalendarOpen(true)}
        />
      </View>
      <EntrySource record={draft} />
      <View style={styles.page}>
        <PageInput
          label="Title"
          placeholder="Title (optional)"
          value={draft.title ?? ""}
          onChangeText={(title) => changeDraft({ title })}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        />
        <PageInput
          ref={bodyRef}
          label="Entry"
          placeholder="Write what’s on your mind…"
          autoFocus={!editor.hasSavedEntry}
          value={draft.body}
          onChangeText={(body) => changeDraft({ body })}
          style={styles.body}
        />
      </View>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={draft.date}
          onSelectDate={(date) => changeDraft({ date })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: "flex-start" },
  page: { flexGrow: 1, gap: SPACING.sm },
  title: { ...TEXT_VARIANTS.heading, minHeight: SIZES.touchTarget },
  body: { ...TEXT_VARIANTS.userText, flexGrow: 1, minHeight: 160, fontSize: 18, lineHeight: 28 },
});
