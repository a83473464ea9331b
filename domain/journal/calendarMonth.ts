import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek, type StartOfWeekOptions } from "date-fns/startOfWeek";

import { splitIntoBatches } from "@/utils/arrays";
import { toLocalDate } from "@/utils/dates";

const DAYS_PER_WEEK = 7;

/** Enough for any month. A fixed count keeps the calendar's height while the month changes. */
const WEEK_COUNT = 6;

export interface CalendarDay {
  date: string;
  isInMonth: boolean;
}

/** Returns the first day of the month that is `monthOffset` months from `localDate`. */
export function getMonthStart(localDate: string, monthOffset = 0): string {
  return toLocalDate(addMonths(startOfMonth(parseISO(localDate)), monthOffset));
}

/** `firstWeekday` is 1 for Sunday to 7 for Saturday, as expo-localization reports it. */
export function getCalendarWeeks(monthStart: string, firstWeekday: number): CalendarDay[][] {
  const month = parseISO(monthStart);
  const weekStartsOn = (firstWeekday - 1) as StartOfWeekOptions["weekStartsOn"];
  const firstDay = startOfWeek(month, { weekStartsOn });
  const days = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, dayIndex) => {
    const day = addDays(firstDay, dayIndex);
    return { date: toLocalDate(day), isInMonth: isSameMonth(day, month) };
  });
  return splitIntoBatches(days, DAYS_PER_WEEK);
}
