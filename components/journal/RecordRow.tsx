import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import HighlightedText from "@/components/search/HighlightedText";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { getDayOfMonth } from "@/domain/journal/archiveRows";
import { getExcerpt } from "@/domain/journal/excerpt";
import type { JournalRecord } from "@/domain/journal/journalEntry";
import { findStepLocation, formatProgramDay } from "@/domain/programs/program";
import { useJournalDateFormatter } from "@/hooks/useJournalDateFormatter";

import SourceTag from "./SourceTag";

type Props = {
  record: JournalRecord;
  query: string;
  isDraft?: boolean;
  /** False for the later rows of one date, which share the date of the first. */
  isDateVisible?: boolean;
};

/** An entry or a draft in the archive. */
export default function RecordRow({
  record,
  query,
  isDraft = false,
  isDateVisible = true,
}: Props): ReactElement {
  const navigation = useNavigation();
  const formatWeekday = useJournalDateFormatter("weekday");
  const formatDate = useJournalDateFormatter("full");
  const title = getExcerpt(record.title ?? "", query);
  const excerpt = getExcerpt(record.body.trim(), query);
  const location = findStepLocation(record);
  const source = location && formatProgramDay(location);
  const labelParts = [isDraft ? "Draft" : formatDate(record.date), title, excerpt, source];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      onPress={() =>
        navigation.navigate(
          "JournalEntry",
          isDraft ? { draftId: record.id } : { entryId: record.id },
        )
      }
      style={styles.row}
    >
      <View style={styles.margin}>
        {isDraft && <Icon name="create-outline" size={24} />}
        {!isDraft && isDateVisible && (
          <>
            <AppText variant="heading" color="primaryColor" style={styles.day}>
              {getDayOfMonth(record.date)}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {formatWeekday(record.date)}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.text}>
        {title !== "" && (
          <HighlightedText text={title} query={query} variant="bodyStrong" numberOfLines={2} />
        )}
        {excerpt !== "" && (
          <HighlightedText
            text={excerpt}
            query={query}
            variant="userText"
            color={title === "" ? "primaryText" : "secondaryText"}
            numberOfLines={query === "" ? 2 : 3}
            style={styles.excerpt}
          />
        )}
        {source ? <SourceTag label={source} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.screen,
    paddingVertical: 14,
  },
  margin: { alignItems: "center", width: 46 },
  day: { marginTop: -3 },
  text: { flex: 1, gap: 2 },
  excerpt: { fontSize: 16, lineHeight: 23 },
});
