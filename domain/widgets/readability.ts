import { colord } from "colord";

import { BLACK, WHITE } from "@/constants/colors";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { mixColors } from "@/utils/color";
import {
  findNearestReadableColor,
  getContrastRatio,
  getLowestContrast,
  isReadable,
} from "@/utils/contrast";

import type { Paint, RectangleLayer } from "./renderSpec";
import type { WidgetDesign } from "./widgetDesign";
import { createFillLayer, createSurfaceLayers } from "./widgetSurface";

const SAMPLES_PER_SEGMENT = 6;
const SCRIM_OPACITY_STEP = 0.08;
const DARK_SHADE_SATURATION = 52;
const DARK_SHADE_LIGHTNESS = 17;

/** Widens the sampled range to cover the colors between samples, and 8-bit rounding. */
const SAMPLING_MARGIN = 0.025;

function sampleOpaquePaint(paint: Paint): string[] {
  if (paint.type === "solid") return [paint.color];
  return paint.stops.flatMap(({ color }, index) => {
    const nextColor = paint.stops[index + 1]?.color;
    if (!nextColor) return color;
    return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, step) =>
      mixColors(color, nextColor, step / SAMPLES_PER_SEGMENT),
    );
  });
}

/** Blends the single-color `overlays` onto `color`, each at the opacity that `select` returns. */
function blendOverlays(color: string, overlays: readonly Paint[], select: typeof Math.min): string {
  return overlays.reduce((blendedColor, paint) => {
    const stops = paint.type === "solid" ? [paint] : paint.stops;
    const opacity = select(...stops.map((stop) => stop.opacity));
    return mixColors(blendedColor, stops[0]?.color ?? WHITE, opacity);
  }, color);
}

function sortByLuminance(colors: readonly string[]): string[] {
  return colors
    .map((color) => ({ color, contrast: getContrastRatio(color, BLACK) }))
    .sort((first, second) => first.contrast - second.contrast)
    .map(({ color }) => color);
}

/**
 * Returns the darkest, a middle and the lightest color anywhere on the surface. Position is
 * ignored, so that the result also holds for a widget that Android has resized.
 */
function getSurfaceColorRange(layers: readonly RectangleLayer[]): string[] {
  const [base, ...overlays] = layers
    .filter((layer) => layer.strokeWidth === 0)
    .map((layer) => layer.paint);
  const samples = base ? sampleOpaquePaint(base) : [];
  if (samples.length === 1) return samples;
  const [darkest = BLACK] = sortByLuminance(
    samples.map((color) => blendOverlays(color, overlays, Math.min)),
  );
  const lightest =
    sortByLuminance(samples.map((color) => blendOverlays(color, overlays, Math.max))).at(-1) ??
    WHITE;
  return [
    mixColors(darkest, BLACK, SAMPLING_MARGIN),
    mixColors(darkest, lightest, 0.5),
    mixColors(lightest, WHITE, SAMPLING_MARGIN),
  ];
}

/** Keeps the hue of `color`, which mixing with black would turn to gray. */
function createDarkShade(color: string): string {
  const { h, s } = colord(color).toHsl();
  return colord({
    h,
    s: Math.min(s * 1.4, DARK_SHADE_SATURATION),
    l: DARK_SHADE_LIGHTNESS,
  }).toHex();
}

export interface ReadableSurface {
  layers: RectangleLayer[];
  textColor: string;
}

/** Selects a dark or a light shade of the surface's own hue, and adds a scrim if neither can be read. */
export function selectAutomaticTextColor(layers: RectangleLayer[]): ReadableSurface {
  const colorRange = getSurfaceColorRange(layers);
  const [darkest = BLACK] = colorRange;
  const darkText = createDarkShade(darkest);
  const lightText = mixColors(darkest, WHITE, 0.95);
  const isDarkText =
    getLowestContrast(darkText, colorRange) >= getLowestContrast(lightText, colorRange);
  const preferredColor = isDarkText ? darkText : lightText;
  const textColor = findNearestReadableColor(preferredColor, colorRange);
  if (textColor) return { layers, textColor };

  // At opacity 1 the surface is white behind dark text or black behind light text, so this ends.
  for (let step = 1; ; step += 1) {
    const opacity = Math.min(1, step * SCRIM_OPACITY_STEP);
    const scrim = createFillLayer({ type: "solid", color: isDarkText ? WHITE : BLACK, opacity });
    if (isReadable(preferredColor, getSurfaceColorRange([...layers, scrim]))) {
      return { layers: [...layers, scrim], textColor: preferredColor };
    }
  }
}

export type Readability =
  | { status: "readable" | "scrim" }
  /** `correctedColor` is null where only the automatic color, with its scrim, can be read. */
  | { status: "unreadable"; contrastRatio: number; correctedColor: string | null };

export function getReadability(design: WidgetDesign): Readability {
  if (design.surface === "bare") return { status: "readable" };
  const layers = createSurfaceLayers(design, WIDGET_REFERENCE_SIZES["home-small"]);
  const { textColor } = design;
  if (textColor === null) {
    const hasScrim = selectAutomaticTextColor(layers).layers.length > layers.length;
    return { status: hasScrim ? "scrim" : "readable" };
  }
  const colorRange = getSurfaceColorRange(layers);
  if (isReadable(textColor, colorRange)) return { status: "readable" };
  return {
    status: "unreadable",
    contrastRatio: getLowestContrast(textColor, colorRange),
    correctedColor: findNearestReadableColor(textColor, colorRange),
  };
}
