/**
 * The drawing instructions that the preview and both native renderers share.
 *
 * Points and frames are fractions of the widget's actual size, with the origin at the top left.
 * Lengths (font size, corner radius, stroke width) are in points at `referenceSize`, and are
 * multiplied by `min(width / referenceSize.width, height / referenceSize.height)`.
 * Colors are "#RRGGBB" in sRGB. Every number may have a fraction unless it is marked as an integer.
 */
import type { FontFace } from "@/constants/fonts";
import type { Size } from "@/utils/geometry";

export interface UnitPoint {
  x: number;
  y: number;
}

export interface UnitFrame extends UnitPoint, Size {}

export interface ColorStop {
  offset: number;
  color: string;
  opacity: number;
}

/**
 * A gradient has 2 or more stops in ascending order, and extends its end colors. Its `start` and
 * `end` are converted to widget coordinates first. A radial gradient is a circle around `start`
 * that passes through `end`.
 */
export type Paint =
  | { type: "solid"; color: string; opacity: number }
  | { type: "linear" | "radial"; start: UnitPoint; end: UnitPoint; stops: ColorStop[] };

/** An absolute command. `values` holds 2 numbers for M and L, 6 for C and none for Z. */
export interface PathCommand {
  type: "M" | "L" | "C" | "Z";
  values: number[];
}

interface BaseLayer {
  frame: UnitFrame;
  paint: Paint;
  /** 0 fills the shape. Otherwise the outline is stroked on its center, with round caps and joins. */
  strokeWidth: number;
}

export interface RectangleLayer extends BaseLayer {
  type: "rectangle";
  /** At most half of the shorter side. */
  cornerRadius: number;
  /** Marks the glass panel, which the preview also blurs. Native renderers ignore it. */
  isFrosted: boolean;
}

/** Path coordinates run from 0 to 1 across a box, and a fill uses the nonzero winding rule. */
export interface PathLayer extends BaseLayer {
  type: "path";
  commands: PathCommand[];
  /** If true the box is `frame`. If false it is the largest square centered in `frame`. */
  isStretched: boolean;
}

export type Layer = RectangleLayer | PathLayer;

/** Drawn in order: `background`, `foreground`, then the text. */
export interface Appearance {
  /** The surface and its scrim. A tinted Home Screen removes it. Empty on the Lock Screen. */
  background: Layer[];
  /** Glyphs, rules and Lock Screen backdrops, all solid. Tinting keeps only their opacity. */
  foreground: Layer[];
  textColor: string;
}

export type HorizontalAlignment = "left" | "center" | "right";

/**
 * Each line is drawn without wrapping, vertically centered in a row that is
 * `fontSize * lineHeightRatio` high. The stack of rows is aligned in `frame`.
 */
export interface TextSpec {
  frame: UnitFrame;
  fontFace: FontFace;
  lineHeightRatio: number;
  /** In em. */
  letterSpacing: number;
  verticalAlignment: "top" | "center" | "bottom";
}

export interface RenderSpec {
  referenceSize: Size;
  text: TextSpec;
  light: Appearance;
  /** Null when `light` also applies in dark mode. */
  dark: Appearance | null;
}

/** A text that is already wrapped and sized for one render spec. */
export interface TextBlock {
  lines: string[];
  fontSize: number;
  /** Belongs to the text because a right-to-left text mirrors its layout's alignment. */
  alignment: HorizontalAlignment;
}
