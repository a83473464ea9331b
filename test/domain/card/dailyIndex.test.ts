import { getDailyIndex } from "@/domain/card/dailyIndex";

test.each([
  ["January 1 just after midnight", "Europe/Berlin", "2027-01-01T00:00:01+01:00", 1],
  ["December 31 just before midnight", "America/Los_Angeles", "2026-12-31T23:59:59-08:00", 365],
  ["the day after a DST change", "America/New_York", "2026-03-09T00:30:00-04:00", 68],
  ["February 29", "UTC", "2028-02-29T12:00:00Z", 60],
  ["December 31 of a leap year", "Asia/Tokyo", "2028-12-31T00:10:00+09:00", 366],
])("uses the local day of the year on %s", (_name, timeZone, timestamp, expectedDay) => {
  setTimeZone(timeZone);
  expect(getDailyIndex(new Date(timestamp), 1000)).toBe(expectedDay);
});

test("returns the day of the year modulo affirmationCount", () => {
  expect(getDailyIndex(new Date(2027, 0, 11), 4)).toBe(3);
});

test("returns 0 when affirmationCount is 0", () => {
  expect(getDailyIndex(new Date(2027, 0, 11), 0)).toBe(0);
});
