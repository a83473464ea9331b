import { z } from "zod";

import { SERIF_FONTS } from "@/constants/fonts";
import { MAX_GRADIENT_ANGLE, MAX_WIDGET_COLOR_COUNT } from "@/constants/widgetLimits";
import { DEFAULT_WIDGET_COLORS } from "@/constants/widgetPalettes";
import { hexColorSchema, idSchema } from "@/domain/fieldSchemas";

export const WIDGET_LAYOUTS = [
  "centered",
  "corner",
  "quote",
  "framed",
  "margin",
  "emblem",
  "horizon",
  "poster",
] as const;
export const WIDGET_SURFACES = ["bare", "solid", "gradient", "glass"] as const;
export const GRADIENT_TYPES = ["linear", "radial"] as const;
export const WIDGET_TEXT_SIZES = ["auto", "xs", "s", "m", "l", "xl"] as const;
export const LOCK_STYLES = [
  "plain",
  "frosted",
  "outline",
  "capitals",
  "emblem",
  "italic",
  "bold",
  "quoted",
] as const;

/** The appearance of a widget. Home Screen slots ignore `lockStyle`; Lock Screen slots have no color. */
export const widgetDesignSchema = z.object({
  layout: z.enum(WIDGET_LAYOUTS),
  surface: z.enum(WIDGET_SURFACES),
  colors: z.array(hexColorSchema).min(1).max(MAX_WIDGET_COLOR_COUNT),
  /** A glyph id. An unknown id draws no glyph. */
  glyph: idSchema.nullable(),
  textSize: z.enum(WIDGET_TEXT_SIZES),
  lockStyle: z.enum(LOCK_STYLES),
  gradientType: z.enum(GRADIENT_TYPES).default("linear"),
  /** The direction of a linear gradient in degrees, clockwise from "toward the top". */
  gradientAngle: z.int().min(0).max(MAX_GRADIENT_ANGLE).default(135),
  /** Null selects a readable color automatically. */
  textColor: hexColorSchema.nullable().default(null),
  font: z.enum(SERIF_FONTS).default("serifB"),
  isItalic: z.boolean().default(false),
});

export type WidgetDesign = z.infer<typeof widgetDesignSchema>;
export type LockStyle = WidgetDesign["lockStyle"];

/** The design of every slot without premium. */
export const DEFAULT_WIDGET_DESIGN: WidgetDesign = widgetDesignSchema.parse({
  layout: "centered",
  surface: "bare",
  colors: DEFAULT_WIDGET_COLORS,
  glyph: null,
  textSize: "auto",
  lockStyle: "plain",
});

/** Returns only the design fields of `source`, in schema order. */
export function extractDesign(source: WidgetDesign): WidgetDesign {
  return widgetDesignSchema.parse(source);
}

export function isSameDesign(first: WidgetDesign, second: WidgetDesign): boolean {
  return JSON.stringify(extractDesign(first)) === JSON.stringify(extractDesign(second));
}
