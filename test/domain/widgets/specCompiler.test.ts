import fc from "fast-check";

import { PADLOCK_PATH, QUOTATION_MARK_PATH, WIDGET_GLYPHS } from "@/constants/widgetGlyphs";
import { compileWidget } from "@/domain/widgets/specCompiler";
import { DEFAULT_WIDGET_DESIGN, LOCK_STYLES, WIDGET_LAYOUTS } from "@/domain/widgets/widgetDesign";
import { parsePath } from "@/domain/widgets/widgetLayers";
import { designArbitrary, kindArbitrary } from "@/test/helpers/widgets";

const TOLERANCE = 0.001;
const UNIT_FRAME = { x: 0, y: 0, width: 1, height: 1 };
const VALUE_COUNTS = { M: 2, L: 2, C: 6, Z: 0 };

function containsFrame(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

function hasOverlap(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > TOLERANCE;
}

/** A border, a disc or a Lock Screen backdrop lies around later content on purpose. */
function isEnclosing(layer, laterLayer) {
  return (
    (layer.type === "rectangle" || layer.isStretched) &&
    containsFrame(layer.frame, laterLayer.frame)
  );
}

function countDistinctSpecs(changeList, kind) {
  const results = changeList.map((changes) =>
    compileWidget({ ...DEFAULT_WIDGET_DESIGN, ...changes }, kind),
  );
  return new Set(results.map((result) => JSON.stringify(result))).size;
}

test("no frame leaves its widget", () => {
  fc.assert(
    fc.property(designArbitrary, kindArbitrary, (design, kind) => {
      const { text, light } = compileWidget(design, kind).spec;
      const frames = [text, ...light.background, ...light.foreground].map(({ frame }) => frame);
      expect(frames.filter((frame) => !containsFrame(UNIT_FRAME, frame))).toEqual([]);
    }),
    { numRuns: 600 },
  );
});

test("no frame overlaps another unless it encloses it", () => {
  fc.assert(
    fc.property(designArbitrary, kindArbitrary, (design, kind) => {
      const { text, light } = compileWidget(design, kind).spec;
      const layers = [...light.foreground, text];
      const overlappingLayers = layers.filter((layer, index) =>
        layers
          .slice(index + 1)
          .some((later) => hasOverlap(layer.frame, later.frame) && !isEnclosing(layer, later)),
      );
      expect(overlappingLayers).toEqual([]);
    }),
    { numRuns: 600 },
  );
});

test("Lock Screen specs contain no color but white", () => {
  const lockKindArbitrary = fc.constantFrom("lock-small", "lock-rect", "lock-inline");
  fc.assert(
    fc.property(designArbitrary, lockKindArbitrary, (design, kind) => {
      const colors = JSON.stringify(compileWidget(design, kind).spec).match(/#\w{6}/g);
      expect(new Set(colors)).toEqual(new Set(["#FFFFFF"]));
    }),
  );
});

test("the bare surface has a different appearance in dark mode", () => {
  const { light, dark } = compileWidget(DEFAULT_WIDGET_DESIGN, "home-small").spec;
  expect(dark.textColor).not.toBe(light.textColor);
});

test("a gradientAngle of 90 runs from the left edge to the right edge", () => {
  const design = { ...DEFAULT_WIDGET_DESIGN, surface: "gradient", gradientAngle: 90 };
  const [{ paint }] = compileWidget(design, "home-medium").spec.light.background;
  expect(paint).toMatchObject({ start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } });
});

test("an unknown glyph id draws no glyph", () => {
  const design = { ...DEFAULT_WIDGET_DESIGN, glyph: "unknown" };
  expect(compileWidget(design, "home-small").spec.light.foreground).toEqual([]);
});

test.each(["home-small", "home-medium"])("every layout differs for %s", (kind) => {
  expect(
    countDistinctSpecs(
      WIDGET_LAYOUTS.map((layout) => ({ layout })),
      kind,
    ),
  ).toBe(WIDGET_LAYOUTS.length);
});

test.each(["lock-small", "lock-rect"])("every lock style differs for %s", (kind) => {
  expect(
    countDistinctSpecs(
      LOCK_STYLES.map((lockStyle) => ({ lockStyle })),
      kind,
    ),
  ).toBe(LOCK_STYLES.length);
});

test("every glyph path has only complete M, L, C and Z commands", () => {
  const paths = [...WIDGET_GLYPHS.map(({ path }) => path), PADLOCK_PATH, QUOTATION_MARK_PATH];
  const invalidPaths = paths.filter(
    (path) =>
      /[^MLCZ\d. -]/.test(path) ||
      parsePath(path).some(({ type, values }) => values.length !== VALUE_COUNTS[type]),
  );
  expect(invalidPaths).toEqual([]);
});
