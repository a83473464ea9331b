import { WIDGET_PALETTES } from "@/constants/widgetPalettes";

import { DEFAULT_WIDGET_DESIGN, type WidgetDesign } from "./widgetDesign";

export interface WidgetPreset {
  id: string;
  name: string;
  design: WidgetDesign;
}

function createPreset(
  name: string,
  paletteId: keyof typeof WIDGET_PALETTES,
  changes: Partial<WidgetDesign>,
): WidgetPreset {
  const { colors } = WIDGET_PALETTES[paletteId];
  return {
    id: name.toLowerCase().replaceAll(" ", "-"),
    name,
    design: { ...DEFAULT_WIDGET_DESIGN, surface: "gradient", colors, ...changes },
  };
}

export const WIDGET_PRESETS: readonly WidgetPreset[] = [
  createPreset("First light", "sunrise", { layout: "corner", glyph: "sun", font: "serifA" }),
  createPreset("Deep pine", "pine", { surface: "solid", isItalic: true }),
  createPreset("Sea glass", "mint", { surface: "glass", glyph: "waves" }),
  createPreset("Nightfall", "dusk", { layout: "horizon", glyph: "moon", gradientAngle: 180 }),
  createPreset("Letterpress", "paper", {
    surface: "solid",
    layout: "framed",
    glyph: "feather",
    font: "serifD",
  }),
  createPreset("Terracotta", "clay", { layout: "poster", glyph: "sunrise", font: "serifA" }),
  createPreset("Lavender", "lilac", { layout: "quote", font: "serifC", isItalic: true }),
  createPreset("Stargazer", "midnight", {
    layout: "emblem",
    glyph: "sparkle",
    font: "serifC",
    textColor: "#F5D9A0",
  }),
  createPreset("Golden hour", "honey", {
    gradientType: "radial",
    glyph: "sunrise",
    font: "serifA",
  }),
  createPreset("Northern", "aurora", {
    surface: "glass",
    layout: "corner",
    glyph: "star",
    font: "serifA",
  }),
  createPreset("Meadow", "sage", { layout: "horizon", glyph: "birds", gradientAngle: 180 }),
  createPreset("Rosewater", "blush", {
    layout: "emblem",
    glyph: "lotus",
    font: "serifD",
    isItalic: true,
  }),
  createPreset("Deep water", "ocean", { layout: "margin", glyph: "anchor", gradientAngle: 160 }),
  createPreset("Opal", "opal", { surface: "glass", layout: "quote", font: "serifA" }),
  createPreset("Velvet", "plum", { layout: "framed", font: "serifC", isItalic: true }),
  createPreset("Notebook", "mist", { surface: "bare", layout: "margin", font: "serifD" }),
];
