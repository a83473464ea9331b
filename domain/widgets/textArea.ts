import type { FontFace } from "@/constants/fonts";
import { WIDGET_FONT_SIZES } from "@/constants/widgetMetrics";

import type { TextSpec } from "./renderSpec";
import type { WidgetDesign } from "./widgetDesign";
import type { Box, Ornament } from "./widgetLayers";
import { isHomeKind, type WidgetKind } from "./widgetSlots";

const HOME_LINE_HEIGHT_RATIO = 1.26;
const LOCK_LINE_HEIGHT_RATIO = 1.18;
const UPPERCASE_LETTER_SPACING = 0.06;

/** Capitals look larger than mixed case, and Garamond looks smaller than the other fonts. */
const UPPERCASE_SIZE_RATIO = 0.88;
const GARAMOND_SIZE_RATIO = 1.12;

/** What a layout or a Lock Screen style decides, in points at the reference size. */
export interface Arrangement {
  textBox: Box;
  /** The bounds of a circle that each line must also stay inside. */
  textCircle?: Box;
  alignment: "left" | "center";
  verticalAlignment: TextSpec["verticalAlignment"];
  /** Overrides the font of the design. */
  fontStyle?: "sans" | "italic";
  textTransform?: "uppercase" | "quoted";
  ornaments: Ornament[];
}

/** Everything that decides how a text wraps. It holds no color, so it also serves as a cache key. */
export interface TextArea extends Pick<
  Arrangement,
  "textBox" | "textCircle" | "alignment" | "textTransform"
> {
  fontFace: FontFace;
  letterSpacing: number;
  lineHeightRatio: number;
  keepsLineBreaks: boolean;
  maxFontSize: number;
  /** A text fits the area if it fits at this size. */
  minFontSize: number;
  /** A text that is shown without fitting shrinks to this size before it is ellipsized. */
  fallbackFontSize: number;
}

function getFontFace({ font, isItalic }: WidgetDesign, { fontStyle }: Arrangement): FontFace {
  if (fontStyle === "sans") return "sansSemibold";
  return isItalic || fontStyle === "italic" ? `${font}Italic` : font;
}

export function createTextArea(
  design: WidgetDesign,
  kind: WidgetKind,
  arrangement: Arrangement,
): TextArea {
  const { textBox, textCircle, alignment, textTransform } = arrangement;
  const fontFace = getFontFace(design, arrangement);
  const isUppercase = textTransform === "uppercase" && kind !== "lock-inline";
  const sizeRatio =
    (isUppercase ? UPPERCASE_SIZE_RATIO : 1) *
    (fontFace.startsWith("serifD") ? GARAMOND_SIZE_RATIO : 1);
  const getFontSize = (name: keyof (typeof WIDGET_FONT_SIZES)[WidgetKind]): number =>
    Math.round(WIDGET_FONT_SIZES[kind][name] * sizeRatio);
  const { textSize } = design;
  return {
    textBox,
    textCircle,
    alignment,
    textTransform,
    fontFace,
    letterSpacing: isUppercase ? UPPERCASE_LETTER_SPACING : 0,
    lineHeightRatio: isHomeKind(kind) ? HOME_LINE_HEIGHT_RATIO : LOCK_LINE_HEIGHT_RATIO,
    keepsLineBreaks: isHomeKind(kind),
    maxFontSize: getFontSize(textSize === "auto" ? "max" : textSize),
    minFontSize: getFontSize(textSize === "auto" ? "min" : textSize),
    fallbackFontSize: getFontSize("min"),
  };
}
