import { buildArchiveRows } from "@/domain/journal/archiveRows";
import { createJournalEntry } from "@/test/helpers/journalRecords";

function buildRows(dates) {
  return buildArchiveRows(dates.map((date, index) => createJournalEntry({ id: `${index}`, date })));
}

test("puts a row with the entry count before each month", () => {
  expect(buildRows(["2027-01-11", "2027-01-02", "2026-01-31"])).toMatchObject([
    { type: "month", entryCount: 2 },
    { type: "entry" },
    { type: "entry" },
    { type: "month", entryCount: 1 },
    { type: "entry" },
  ]);
});

test("marks only the first entry of each date", () => {
  const [, ...entryRows] = buildRows(["2027-01-11", "2027-01-11", "2027-01-10"]);
  expect(entryRows.map((row) => row.isFirstOfDate)).toEqual([true, false, true]);
});
