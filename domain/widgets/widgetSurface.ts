import { GLASS_PANEL_INSET, HOME_WIDGET_CORNER_RADIUS } from "@/constants/widgetMetrics";
import { BLACK, WHITE } from "@/constants/colors";
import { isDarkColor, mixColors } from "@/utils/color";
import type { Size } from "@/utils/geometry";

import type { ColorStop, Paint, RectangleLayer, UnitFrame } from "./renderSpec";
import type { WidgetDesign } from "./widgetDesign";
import { insetBox, roundFraction, toUnitFrame } from "./widgetLayers";

const FULL_FRAME: UnitFrame = { x: 0, y: 0, width: 1, height: 1 };

const GLASS_OPACITIES = {
  light: { glow: 0.3, panelTop: 0.5, panelBottom: 0.24, edge: 0.9 },
  dark: { glow: 0.04, panelTop: 0.11, panelBottom: 0.05, edge: 0.45 },
};

export function createFillLayer(paint: Paint): RectangleLayer {
  return {
    type: "rectangle",
    frame: FULL_FRAME,
    paint,
    strokeWidth: 0,
    cornerRadius: 0,
    isFrosted: false,
  };
}

/** A single color gets a second, slightly lighter or darker one. */
function createStops(colors: readonly string[]): ColorStop[] {
  const [first = WHITE] = colors;
  const stopColors =
    colors.length > 1
      ? colors
      : [first, mixColors(first, isDarkColor(first) ? BLACK : WHITE, 0.45)];
  return stopColors.map((color, index) => ({
    offset: index / (stopColors.length - 1),
    color,
    opacity: 1,
  }));
}

/** A linear gradient reaches its end colors exactly at two opposite corners, as in CSS. */
function createGradient(design: WidgetDesign, { width, height }: Size): Paint {
  const stops = createStops(design.colors);
  if (design.gradientType === "radial") {
    return { type: "radial", start: { x: 0.5, y: 0.4 }, end: { x: 1, y: 1 }, stops };
  }
  const radians = (design.gradientAngle * Math.PI) / 180;
  const [directionX, directionY] = [Math.sin(radians), -Math.cos(radians)];
  const halfLength = (Math.abs(width * directionX) + Math.abs(height * directionY)) / 2;
  const [offsetX, offsetY] = [
    (directionX * halfLength) / width,
    (directionY * halfLength) / height,
  ];
  return {
    type: "linear",
    start: { x: roundFraction(0.5 - offsetX), y: roundFraction(0.5 - offsetY) },
    end: { x: roundFraction(0.5 + offsetX), y: roundFraction(0.5 + offsetY) },
    stops,
  };
}

function createWhiteFade(
  type: "linear" | "radial",
  startOpacity: number,
  endOpacity: number,
): Paint {
  return {
    type,
    start: { x: 0.1, y: 0 },
    end: { x: 0.4, y: 1 },
    stops: [
      { offset: 0, color: WHITE, opacity: startOpacity },
      { offset: 1, color: WHITE, opacity: endOpacity },
    ],
  };
}

/** Returns a highlight, the frosted panel and the panel's lit edge. */
function createGlassLayers(colors: readonly string[], size: Size): RectangleLayer[] {
  const { glow, panelTop, panelBottom, edge } =
    GLASS_OPACITIES[colors.every(isDarkColor) ? "dark" : "light"];
  const panel = {
    frame: toUnitFrame(insetBox({ x: 0, y: 0, ...size }, GLASS_PANEL_INSET), size),
    cornerRadius: HOME_WIDGET_CORNER_RADIUS - GLASS_PANEL_INSET,
  };
  return [
    createFillLayer(createWhiteFade("radial", glow, 0)),
    {
      ...createFillLayer(createWhiteFade("linear", panelTop, panelBottom)),
      ...panel,
      isFrosted: true,
    },
    { ...createFillLayer(createWhiteFade("linear", edge, edge / 4)), ...panel, strokeWidth: 1 },
  ];
}

/** Returns the layers of a solid, gradient or glass surface. The first one is opaque. */
export function createSurfaceLayers(design: WidgetDesign, size: Size): RectangleLayer[] {
  const { surface, colors } = design;
  if (surface === "solid") {
    return [createFillLayer({ type: "solid", color: colors[0] ?? WHITE, opacity: 1 })];
  }
  const gradient = createFillLayer(createGradient(design, size));
  return surface === "glass" ? [gradient, ...createGlassLayers(colors, size)] : [gradient];
}
