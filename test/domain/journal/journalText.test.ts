import { journalEntrySchema } from "@/domain/journal/journalEntry";
import { getJournalTextError } from "@/domain/journal/journalText";

test.each([
  ["a one-character body", { body: "a" }, null],
  ["10,000 characters", { body: "a".repeat(10_000) }, null],
  ["10,000 emoji sequences", { body: "👩‍👩‍👧‍👦".repeat(10_000) }, null],
  ["a blank body with a title", { title: "Title", body: " \n" }, "empty"],
  ["10,001 characters", { body: "a".repeat(10_001) }, "bodyTooLong"],
  ["a title of 201 characters", { title: "a".repeat(201), body: "a" }, "titleTooLong"],
  ["one grapheme over 400 KB", { body: `a${"\u0301".repeat(210_000)}` }, "tooLarge"],
  ["line breaks over 400 KB as JSON", { body: `a${"\n".repeat(210_000)}` }, "tooLarge"],
  ["a title over 400 KB", { title: '"'.repeat(210_000), body: "a" }, "tooLarge"],
])("getJournalTextError for %s", (_description, text, expected) => {
  expect(getJournalTextError({ title: null, ...text })).toBe(expected);
});

test("parses an entry that omits every optional field", () => {
  const result = journalEntrySchema.safeParse({
    id: "entry-0",
    date: "2027-01-11",
    title: null,
    body: "Text",
    programId: null,
    stepId: null,
    createdAt: "2027-01-11T08:00:00Z",
    updatedAt: "2027-01-11T08:00:00Z",
  });
  expect(result.success).toBe(true);
});
