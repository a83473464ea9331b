import { colord } from "colord";
import fc from "fast-check";

import { WIDGET_PALETTES } from "@/constants/widgetPalettes";
import { getReadability } from "@/domain/widgets/readability";
import { compileWidget } from "@/domain/widgets/specCompiler";
import { DEFAULT_WIDGET_DESIGN } from "@/domain/widgets/widgetDesign";
import { WIDGET_PRESETS } from "@/domain/widgets/widgetPresets";
import { colorArbitrary, designArbitrary } from "@/test/helpers/widgets";
import { getContrastRatio } from "@/utils/contrast";

const GRID_STEP_COUNT = 14;
const homeKindArbitrary = fc.constantFrom("home-small", "home-medium");

function interpolateChannels(from, to, ratio) {
  return from.map((value, index) => value + (to[index] - value) * ratio);
}

function toChannels({ color, opacity }) {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b, opacity];
}

/** Evaluates a paint by the rules in renderSpec.ts, independently of the code under test. */
function evaluatePaint(paint, point, { width, height }) {
  if (paint.type === "solid") return toChannels(paint);
  const [axisX, axisY] = [
    (paint.end.x - paint.start.x) * width,
    (paint.end.y - paint.start.y) * height,
  ];
  const [x, y] = [(point.x - paint.start.x) * width, (point.y - paint.start.y) * height];
  const position =
    paint.type === "linear"
      ? (x * axisX + y * axisY) / (axisX ** 2 + axisY ** 2)
      : Math.hypot(x, y) / Math.hypot(axisX, axisY);
  const offset = Math.min(1, Math.max(0, position));
  const endIndex = Math.max(
    1,
    paint.stops.findIndex((stop) => stop.offset >= offset),
  );
  const [from, to] = [paint.stops[endIndex - 1], paint.stops[endIndex]];
  return interpolateChannels(
    toChannels(from),
    toChannels(to),
    (offset - from.offset) / (to.offset - from.offset),
  );
}

function getPixelColor(layers, point, size) {
  const [r, g, b] = layers
    .filter((layer) => layer.strokeWidth === 0)
    .map((layer) => evaluatePaint(layer.paint, point, size))
    .reduce((below, above) => interpolateChannels(below, above, above[3]));
  return colord({ r, g, b }).toHex();
}

function getLowestTextContrast(design, kind) {
  const { spec } = compileWidget(design, kind);
  const { x, y, width, height } = spec.text.frame;
  const ratios = Array.from({ length: GRID_STEP_COUNT + 1 }, (_, step) => step / GRID_STEP_COUNT);
  const points = ratios.flatMap((xRatio) =>
    ratios.map((yRatio) => ({ x: x + width * xRatio, y: y + height * yRatio })),
  );
  const contrasts = [spec.light, spec.dark ?? spec.light].flatMap(({ background, textColor }) =>
    points.map((point) =>
      getContrastRatio(textColor, getPixelColor(background, point, spec.referenceSize)),
    ),
  );
  return Math.min(...contrasts);
}

test("the automatic text color reaches 4.5:1 at every sampled point behind the text", () => {
  fc.assert(
    fc.property(designArbitrary, homeKindArbitrary, (design, kind) => {
      expect(getLowestTextContrast(design, kind)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 300 },
  );
});

test("a custom text color reaches 4.5:1 once any offered correction is applied", () => {
  fc.assert(
    fc.property(designArbitrary, colorArbitrary, homeKindArbitrary, (design, customColor, kind) => {
      const readability = getReadability({ ...design, textColor: customColor });
      const textColor =
        readability.status === "unreadable" ? readability.correctedColor : customColor;
      expect(getLowestTextContrast({ ...design, textColor }, kind)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 200 },
  );
});

test("adds a scrim to a gradient from black to white", () => {
  const design = { ...DEFAULT_WIDGET_DESIGN, surface: "gradient", colors: ["#000000", "#FFFFFF"] };
  expect(getReadability(design).status).toBe("scrim");
});

test("rejects a gray that is readable on both ends of a gradient but not between them", () => {
  const design = {
    ...DEFAULT_WIDGET_DESIGN,
    surface: "gradient",
    colors: ["#000000", "#FFFFFF"],
    textColor: "#767676",
  };
  expect(getReadability(design)).toMatchObject({ status: "unreadable", correctedColor: null });
});

test.each(["solid", "gradient", "glass"])(
  "no palette needs a scrim on the %s surface",
  (surface) => {
    const failingPalettes = Object.values(WIDGET_PALETTES).filter(
      ({ colors }) =>
        getReadability({ ...DEFAULT_WIDGET_DESIGN, surface, colors }).status !== "readable",
    );
    expect(failingPalettes).toEqual([]);
  },
);

test("every preset is readable without a scrim", () => {
  expect(
    WIDGET_PRESETS.filter(({ design }) => getReadability(design).status !== "readable"),
  ).toEqual([]);
});
