import type { JournalEntry } from "./journalEntry";

export type ArchiveRow =
  | { type: "month"; key: string; date: string; entryCount: number }
  | { type: "entry"; key: string; entry: JournalEntry; isFirstOfDate: boolean };

function getYearMonth(localDate: string): string {
  return localDate.slice(0, "YYYY-MM".length);
}

export function getDayOfMonth(localDate: string): number {
  return Number(localDate.slice("YYYY-MM-".length));
}

export function countEntriesInMonth(entries: readonly JournalEntry[], localDate: string): number {
  const yearMonth = getYearMonth(localDate);
  return entries.filter(({ date }) => date.startsWith(yearMonth)).length;
}

/** Puts a heading row before each month of `entries`, which must be in archive order. */
export function buildArchiveRows(entries: readonly JournalEntry[]): ArchiveRow[] {
  const rows: ArchiveRow[] = [];
  let monthRow: Extract<ArchiveRow, { type: "month" }> | undefined;
  let previousDate = "";
  for (const entry of entries) {
    if (!monthRow || !entry.date.startsWith(monthRow.key)) {
      monthRow = { type: "month", key: getYearMonth(entry.date), date: entry.date, entryCount: 0 };
      rows.push(monthRow);
    }
    monthRow.entryCount += 1;
    rows.push({ type: "entry", key: entry.id, entry, isFirstOfDate: entry.date !== previousDate });
    previousDate = entry.date;
  }
  return rows;
}
