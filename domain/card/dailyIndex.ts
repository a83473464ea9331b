import { getDayOfYear } from "date-fns/getDayOfYear";

/** Returns the local day of the year (1 on January 1) modulo `affirmationCount`, or 0 if empty. */
export function getDailyIndex(date: Date, affirmationCount: number): number {
  return affirmationCount === 0 ? 0 : getDayOfYear(date) % affirmationCount;
}
