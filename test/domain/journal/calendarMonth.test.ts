import { getCalendarWeeks, getMonthStart } from "@/domain/journal/calendarMonth";

test.each([
  ["Sunday", 1, "2026-12-27"],
  ["Monday", 2, "2026-12-28"],
  ["Saturday", 7, "2026-12-26"],
])("starts each week on %s for firstWeekday %i", (_weekday, firstWeekday, expectedDate) => {
  expect(getCalendarWeeks("2027-01-01", firstWeekday)[0][0].date).toBe(expectedDate);
});

test("lists each date once in a month whose daylight saving time skips midnight", () => {
  setTimeZone("America/Santiago");
  const days = getCalendarWeeks("2027-09-01", 2).flat();
  const dates = days.filter(({ isInMonth }) => isInMonth).map(({ date }) => date);
  expect(new Set(dates).size).toBe(30);
});

test("getMonthStart crosses a year boundary", () => {
  expect(getMonthStart("2027-01-31", -1)).toBe("2026-12-01");
});
