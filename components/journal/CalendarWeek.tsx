import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { RADII, SIZES } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { getDayOfMonth } from "@/domain/journal/archiveRows";
import type { CalendarDay } from "@/domain/journal/calendarMonth";
import { useJournalDateFormatter } from "@/hooks/useJournalDateFormatter";

type Props = {
  days: readonly CalendarDay[];
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
};

export default function CalendarWeek({
  days,
  selectedDate,
  today,
  onSelectDate,
}: Props): ReactElement {
  const { colors } = useTheme();
  const formatDate = useJournalDateFormatter("full");

  function renderDay(date: string): ReactElement {
    const isSelected = date === selectedDate;
    const isFuture = date > today && !isSelected;
    return (
      <Touchable
        role="radio"
        label={formatDate(date)}
        aria-checked={isSelected}
        disabled={isFuture}
        onPress={() => onSelectDate(date)}
        style={[
          styles.day,
          date === today && { backgroundColor: colors.accentBackground },
          isSelected && { backgroundColor: colors.primaryColor },
          isFuture && styles.disabled,
        ]}
      >
        <AppText
          variant={isSelected || date === today ? "bodyStrong" : "body"}
          color={isSelected ? "onPrimaryColor" : "primaryText"}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.week}>
      {days.map(({ date, isInMonth }) => (
        <View key={date} style={styles.cell}>
          {isInMonth && renderDay(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center", height: SIZES.touchTarget },
  day: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.3 },
});
