import { FALLBACK_GLYPH, PADLOCK_PATH } from "@/constants/widgetGlyphs";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";

import type { Arrangement } from "./textArea";
import { LOCK_STYLES, type LockStyle, type WidgetDesign } from "./widgetDesign";
import {
  alignSquare,
  type Box,
  createGlyphOrnaments,
  createRectangleOrnament,
  findGlyphPath,
  insetBox,
  type Ornament,
} from "./widgetLayers";
import type { WidgetKind } from "./widgetSlots";

const CIRCLE_BOUNDS: Box = { x: 0, y: 0, ...WIDGET_REFERENCE_SIZES["lock-small"] };
const RECTANGLE_BOUNDS: Box = { x: 0, y: 0, ...WIDGET_REFERENCE_SIZES["lock-rect"] };
const INLINE_BOUNDS: Box = { x: 0, y: 0, ...WIDGET_REFERENCE_SIZES["lock-inline"] };

/** The system draws the date before the inline text. */
const INLINE_DATE_WIDTH = 56;
const INLINE_STYLES: readonly LockStyle[] = ["plain", "capitals", "quoted"];

type Typography = Pick<Arrangement, "fontStyle" | "textTransform">;

const TYPOGRAPHY: Partial<Record<LockStyle, Typography>> = {
  capitals: { fontStyle: "sans", textTransform: "uppercase" },
  italic: { fontStyle: "italic" },
  bold: { fontStyle: "sans" },
  quoted: { textTransform: "quoted" },
};

/** The inline family has no font, backdrop or glyph of its own. */
export function getLockStyles(kind: WidgetKind): readonly LockStyle[] {
  return kind === "lock-inline" ? INLINE_STYLES : LOCK_STYLES;
}

/** Returns the font style that `lockStyle` imposes, if any. */
export function getLockFontStyle(lockStyle: LockStyle): Typography["fontStyle"] {
  return TYPOGRAPHY[lockStyle]?.fontStyle;
}

function createBackdrop(lockStyle: LockStyle, bounds: Box, cornerRadius: number): Ornament[] {
  if (lockStyle === "frosted")
    return [createRectangleOrnament(bounds, { cornerRadius, opacity: 0.2 })];
  if (lockStyle !== "outline") return [];
  const outline = { cornerRadius: cornerRadius - 1, opacity: 0.85, strokeWidth: 1.2 };
  return [createRectangleOrnament(insetBox(bounds, 1), outline)];
}

function arrangeCircle(lockStyle: LockStyle, glyphPath: string | null): Arrangement {
  const backdrop = createBackdrop(lockStyle, CIRCLE_BOUNDS, CIRCLE_BOUNDS.width / 2);
  const content = insetBox(CIRCLE_BOUNDS, backdrop.length > 0 ? 5 : 2);
  const glyphSize = lockStyle === "emblem" ? 20 : 15;
  const glyphBox = alignSquare(insetBox(CIRCLE_BOUNDS, 7), glyphSize, 0.5, 0);
  const textInsets =
    glyphPath === null ? { top: 8, bottom: 8 } : { top: glyphBox.y + glyphSize, bottom: 8 };
  return {
    textBox: insetBox(CIRCLE_BOUNDS, { ...textInsets, left: content.x, right: content.x }),
    textCircle: content,
    alignment: "center",
    verticalAlignment: "center",
    ornaments: [...backdrop, ...createGlyphOrnaments(glyphPath, glyphBox)],
    ...TYPOGRAPHY[lockStyle],
  };
}

function arrangeRectangle(lockStyle: LockStyle, glyphPath: string | null): Arrangement {
  const backdrop = createBackdrop(lockStyle, RECTANGLE_BOUNDS, 14);
  const padding = backdrop.length > 0 ? { top: 5, right: 9, bottom: 5, left: 9 } : 2;
  const content = insetBox(RECTANGLE_BOUNDS, padding);
  const glyphSize = lockStyle === "emblem" ? 32 : 20;
  const isCentered = glyphPath === null && lockStyle !== "bold";
  return {
    textBox: insetBox(content, { left: glyphPath === null ? 0 : glyphSize + 8 }),
    alignment: isCentered ? "center" : "left",
    verticalAlignment: "center",
    ornaments: [
      ...backdrop,
      ...createGlyphOrnaments(glyphPath, alignSquare(content, glyphSize, 0, 0.5)),
    ],
    ...TYPOGRAPHY[lockStyle],
  };
}

function arrangeInline(lockStyle: LockStyle): Arrangement {
  return {
    textBox: insetBox(INLINE_BOUNDS, { left: INLINE_DATE_WIDTH }),
    alignment: "left",
    verticalAlignment: "center",
    ornaments: [],
    ...TYPOGRAPHY[lockStyle],
    fontStyle: "sans",
  };
}

export function arrangeLockWidget(
  { lockStyle, glyph }: WidgetDesign,
  kind: WidgetKind,
): Arrangement {
  if (kind === "lock-inline") return arrangeInline(lockStyle);
  const glyphPath = findGlyphPath(glyph) ?? (lockStyle === "emblem" ? FALLBACK_GLYPH.path : null);
  return (kind === "lock-small" ? arrangeCircle : arrangeRectangle)(lockStyle, glyphPath);
}

/** A small Lock Screen slot without premium. */
export function arrangeLockedSlot(): Arrangement {
  const glyphBox = alignSquare(insetBox(CIRCLE_BOUNDS, 16), 20, 0.5, 0);
  return {
    textBox: { x: 10, y: 38, width: 52, height: 14 },
    alignment: "center",
    verticalAlignment: "center",
    fontStyle: "sans",
    ornaments: [
      createRectangleOrnament(CIRCLE_BOUNDS, {
        cornerRadius: CIRCLE_BOUNDS.width / 2,
        opacity: 0.1,
      }),
      ...createGlyphOrnaments(PADLOCK_PATH, glyphBox),
    ],
  };
}
