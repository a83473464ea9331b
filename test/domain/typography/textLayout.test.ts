import { fitText, measureText } from "@/domain/typography/textLayout";

const box = {
  fontFace: "serifB",
  maxWidth: 120,
  maxHeight: 400,
  minFontSize: 16,
  maxFontSize: 16,
  lineHeightRatio: 1.25,
};

test("wraps at spaces", () => {
  expect(fitText("I can move slowly today", box).lines).toEqual(["I can move", "slowly today"]);
});

test("keeps explicit line breaks", () => {
  expect(fitText("One\n\nTwo", box).lines).toEqual(["One", "", "Two"]);
});

test("wraps between ideographs", () => {
  expect(fitText("我很平静我有足够的时间", box).lines).toEqual(["我很平静我有足", "够的时间"]);
});

test("shrinks the font instead of breaking a word", () => {
  expect(fitText("Unstoppable", { ...box, maxFontSize: 40 }).lines).toEqual(["Unstoppable"]);
});

test("breaks a word that exceeds maxWidth at minFontSize", () => {
  const { lines } = fitText("W".repeat(30), box);
  expect(Math.max(...lines.map((line) => measureText(line, "serifB") * 16))).toBeLessThanOrEqual(
    120,
  );
});
