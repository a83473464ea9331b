import { getAffirmationTextError } from "@/domain/collection/affirmation";

test.each([
  ["whitespace", " \n\t", "empty"],
  ["280 emoji sequences", "👩‍👩‍👧‍👦".repeat(280), null],
  ["281 letters", "a".repeat(281), "tooLong"],
  ["one grapheme over 10 KB", `a${"\u0301".repeat(6000)}`, "tooLarge"],
])("validates %s", (_name, text, expectedError) => {
  expect(getAffirmationTextError(text)).toBe(expectedError);
});
