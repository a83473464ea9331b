import { JOURNAL_DATE_FORMATS } from "@/constants/journal";

import { useDateFormatter } from "./useDateFormatter";

/** Returns a function that formats a "YYYY-MM-DD" date for the locale, the same in every zone. */
export function useJournalDateFormatter(
  formatName: keyof typeof JOURNAL_DATE_FORMATS,
): (localDate: string) => string {
  const formatter = useDateFormatter(JOURNAL_DATE_FORMATS[formatName]);
  return (localDate) => formatter.format(new Date(localDate));
}
