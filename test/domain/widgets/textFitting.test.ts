import fc from "fast-check";

import { measureText } from "@/domain/typography/textLayout";
import { compileTextArea } from "@/domain/widgets/specCompiler";
import { canFitText, fitWidgetText, toTextBlock } from "@/domain/widgets/textFitting";
import { DEFAULT_WIDGET_DESIGN } from "@/domain/widgets/widgetDesign";
import { normalizeWidgetText, transformText } from "@/domain/widgets/widgetText";
import { designArbitrary, kindArbitrary, textArbitrary } from "@/test/helpers/widgets";

const SENTENCE = "I can move slowly and still arrive where I need to be, one small step at a time.";

const caseArbitrary = fc.record({
  text: textArbitrary.map(normalizeWidgetText),
  area: fc
    .tuple(designArbitrary, kindArbitrary)
    .map(([design, kind]) => compileTextArea(design, kind)),
});

function createArea(kind, changes = {}) {
  return compileTextArea({ ...DEFAULT_WIDGET_DESIGN, ...changes }, kind);
}

function getTextBlock(text, kind, changes) {
  return toTextBlock(fitWidgetText(text, createArea(kind, changes)));
}

function removeWhitespace(text) {
  return text.replace(/\s/g, "");
}

test("no line is wider than the text frame", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ text, area }) => {
      const { lines, fontSize } = toTextBlock(fitWidgetText(text, area));
      const widths = lines.map(
        (line) => measureText(line, area.fontFace, area.letterSpacing) * fontSize,
      );
      expect(Math.max(...widths)).toBeLessThanOrEqual(area.textBox.width + 0.01);
    }),
    { numRuns: 300 },
  );
});

test("the lines are no taller than the text frame", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ text, area }) => {
      const { lineRanges, fontSize } = fitWidgetText(text, area);
      expect(lineRanges.length * fontSize * area.lineHeightRatio).toBeLessThanOrEqual(
        area.textBox.height,
      );
    }),
    { numRuns: 300 },
  );
});

test("the letters of a small Lock Screen slot stay inside its circle", () => {
  fc.assert(
    fc.property(textArbitrary, designArbitrary, (text, design) => {
      const area = compileTextArea(design, "lock-small");
      const { lines, fontSize } = toTextBlock(fitWidgetText(normalizeWidgetText(text), area));
      const centerY = area.textBox.y + area.textBox.height / 2;
      const cornerDistances = lines.map((line, index) => {
        const rowY = centerY + (index - (lines.length - 1) / 2) * fontSize * area.lineHeightRatio;
        const halfWidth = (measureText(line, area.fontFace, area.letterSpacing) * fontSize) / 2;
        return Math.hypot(halfWidth, Math.abs(rowY - 36) + fontSize * 0.4);
      });
      expect(Math.max(...cornerDistances)).toBeLessThanOrEqual(area.textCircle.width / 2 + 0.01);
    }),
    { numRuns: 300 },
  );
});

test("a text that fits keeps every character", () => {
  fc.assert(
    fc.property(caseArbitrary, ({ text, area }) => {
      fc.pre(canFitText(text, area));
      const { lines } = toTextBlock(fitWidgetText(text, area));
      expect(removeWhitespace(lines.join(""))).toBe(removeWhitespace(transformText(text, area)));
    }),
    { numRuns: 300 },
  );
});

test("ends a text that does not fit at a word, with an ellipsis", () => {
  expect(getTextBlock(SENTENCE, "lock-inline").lines).toEqual(["I can move slowly and…"]);
});

test("keeps the closing quotation mark after the ellipsis", () => {
  expect(getTextBlock(SENTENCE, "lock-inline", { lockStyle: "quoted" }).lines).toEqual([
    "“I can move slowly…”",
  ]);
});

test("balances the lines instead of leaving one word on the last", () => {
  expect(
    getTextBlock("I keep the small promises I make", "home-medium", { textSize: "l" }).lines,
  ).toEqual(["I keep the small", "promises I make"]);
});

test("a fixed textSize draws a short text at that size", () => {
  expect(getTextBlock("Breathe", "home-medium", { textSize: "xs" }).fontSize).toBe(14);
});

test("a text that needs a smaller size than a fixed textSize does not fit", () => {
  expect(canFitText(SENTENCE, createArea("home-small", { textSize: "xl" }))).toBe(false);
});

test("shrinks a text below a fixed textSize before ellipsizing it", () => {
  expect(getTextBlock(SENTENCE, "home-small", { textSize: "xl" }).lines.join(" ")).toBe(SENTENCE);
});

test("mirrors a left-aligned layout for a right-to-left text", () => {
  expect(getTextBlock("أنا هادئ وقوي", "home-medium", { layout: "corner" }).alignment).toBe(
    "right",
  );
});

test("keeps a line break on the Home Screen", () => {
  expect(getTextBlock("In\nOut", "home-medium").lines).toEqual(["In", "Out"]);
});

test("replaces a line break with a space in the inline slot", () => {
  expect(getTextBlock("In\nOut", "lock-inline").lines).toEqual(["In Out"]);
});
