import { findDuplicate } from "@/domain/collection/affirmationSearch";
import { createAffirmations } from "@/test/helpers/records";

const AFFIRMATIONS = createAffirmations(["Je suis créative"]);

test.each([
  ["surrounding whitespace", " Je suis créative\n", true],
  ["decomposition", "Je suis cre\u0301ative", true],
  ["case", "je suis créative", false],
  ["an accent", "Je suis creative", false],
  ["a missing word", "Je suis", false],
])("compares texts that differ by %s", (_difference, text, isDuplicate) => {
  expect(findDuplicate(AFFIRMATIONS, text) !== undefined).toBe(isDuplicate);
});

test("does not report the edited affirmation as its own duplicate", () => {
  expect(findDuplicate(AFFIRMATIONS, "Je suis créative", "affirmation-0")).toBeUndefined();
});
