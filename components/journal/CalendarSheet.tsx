import { useCalendars } from "expo-localization";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import Sheet from "@/components/ui/Sheet";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { getCalendarWeeks, getMonthStart } from "@/domain/journal/calendarMonth";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useJournalDateFormatter } from "@/hooks/useJournalDateFormatter";
import { toLocalDate } from "@/utils/dates";

import CalendarWeek from "./CalendarWeek";

/** Monday, for a platform that does not report the locale's first weekday. */
const DEFAULT_FIRST_WEEKDAY = 2;

type Props = { selectedDate: string; onSelectDate: (date: string) => void; onClose: () => void };

/** Chooses today or an earlier day. */
export default function CalendarSheet({
  selectedDate,
  onSelectDate,
  onClose,
}: Props): ReactElement {
  const [{ firstWeekday }] = useCalendars();
  const formatMonth = useJournalDateFormatter("month");
  const formatWeekday = useJournalDateFormatter("weekdayInitial");
  const today = toLocalDate(useCurrentTime());
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = getCalendarWeeks(monthStart, firstWeekday ?? DEFAULT_FIRST_WEEKDAY);
  const nextMonthStart = getMonthStart(monthStart, 1);

  function selectDate(date: string): void {
    onSelectDate(date);
    onClose();
  }

  return (
    <Sheet
      title="Entry date"
      onClose={onClose}
      leadingAction={{ label: "Today", onPress: () => selectDate(today) }}
    >
      <View style={styles.row}>
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.month}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={nextMonthStart > today}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View>
        <View aria-hidden style={styles.row}>
          {weeks[0]?.map(({ date }) => (
            <AppText
              key={date}
              variant="captionStrong"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(date)}
            </AppText>
          ))}
        </View>
        {weeks.map((days, weekIndex) => (
          <CalendarWeek
            key={weekIndex}
            days={days}
            selectedDate={selectedDate}
            today={today}
            onSelectDate={selectDate}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, paddingLeft: SPACING.md },
  weekday: { flex: 1, paddingBottom: SPACING.sm },
});
