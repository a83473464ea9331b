import { getExcerpt } from "@/domain/journal/excerpt";

const FILLER = "one two three four five six ".repeat(20);

test("returns the start of the body on one line for an empty query", () => {
  expect(getExcerpt("First line.\n\nSecond line.", "")).toBe("First line. Second line.");
});

test("starts at the beginning when the body does not match", () => {
  expect(getExcerpt(FILLER, "calm")).toMatch(/^one two/);
});

test("starts at a word shortly before a distant match", () => {
  expect(getExcerpt(`${FILLER}and then calm.`, "calm")).toBe("…four five six and then calm.");
});

test("finds a match that differs in case and accents", () => {
  expect(getExcerpt(`${FILLER}Coração`, "coracao")).toMatch(/^….* Coração$/);
});

test("keeps eight characters before a match in text without spaces", () => {
  expect(getExcerpt(`${"あ".repeat(100)}静か`, "静か")).toBe(`…${"あ".repeat(8)}静か`);
});

test("does not split an emoji sequence before a match", () => {
  expect(getExcerpt(`${"👩‍👩‍👧‍👦".repeat(20)}calm`, "calm")).toBe(`…${"👩‍👩‍👧‍👦".repeat(8)}calm`);
});

test("limits the excerpt of a full-length body to 200 characters", () => {
  expect(getExcerpt("a".repeat(10_000), "")).toHaveLength(200);
});
