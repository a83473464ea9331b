import { FALLBACK_GLYPH, QUOTATION_MARK_PATH } from "@/constants/widgetGlyphs";
import { GLASS_PANEL_INSET, HOME_WIDGET_CORNER_RADIUS } from "@/constants/widgetMetrics";
import type { Size } from "@/utils/geometry";

import type { Arrangement } from "./textArea";
import type { WidgetDesign } from "./widgetDesign";
import {
  alignSquare,
  type Box,
  createGlyphOrnaments,
  createRectangleOrnament,
  findGlyphPath,
  insetBox,
  type Ornament,
  parsePath,
} from "./widgetLayers";

const GLYPH_SIZE = 22;
const GLYPH_SPACE = GLYPH_SIZE + 5;
const HILL_HEIGHT = 34;

interface Canvas {
  /** The whole widget, or its glass panel. */
  bounds: Box;
  /** `bounds` less the padding. */
  content: Box;
  isGlass: boolean;
  isWide: boolean;
  glyphPath: string | null;
  /** The length to keep free for the glyph, which is 0 without one. */
  glyphSpace: number;
}

function createGlyphAt(
  { glyphPath }: Canvas,
  box: Box,
  xRatio: number,
  yRatio: number,
): Ornament[] {
  return createGlyphOrnaments(glyphPath, alignSquare(box, GLYPH_SIZE, xRatio, yRatio));
}

function getCornerRadius({ isGlass }: Canvas): number {
  return HOME_WIDGET_CORNER_RADIUS - (isGlass ? GLASS_PANEL_INSET : 0);
}

function arrangeCentered(canvas: Canvas): Arrangement {
  return {
    textBox: insetBox(canvas.content, { top: canvas.glyphSpace }),
    alignment: "center",
    verticalAlignment: "center",
    ornaments: createGlyphAt(canvas, canvas.content, 0.5, 0),
  };
}

function arrangeCorner(canvas: Canvas): Arrangement {
  return {
    textBox: insetBox(canvas.content, { top: canvas.glyphSpace }),
    alignment: "left",
    verticalAlignment: "bottom",
    ornaments: createGlyphAt(canvas, canvas.content, 0, 0),
  };
}

function arrangeQuote(canvas: Canvas): Arrangement {
  const { content, isWide, glyphSpace } = canvas;
  const quotationMark: Ornament = {
    box: alignSquare(content, isWide ? 34 : GLYPH_SIZE, 0, 0),
    commands: parsePath(QUOTATION_MARK_PATH),
    isStretched: false,
    opacity: 0.4,
    strokeWidth: 0,
  };
  return {
    textBox: insetBox(content, isWide ? { left: 48, right: glyphSpace } : { top: GLYPH_SPACE }),
    alignment: "left",
    verticalAlignment: isWide ? "center" : "top",
    ornaments: [quotationMark, ...createGlyphAt(canvas, content, 1, isWide ? 1 : 0)],
  };
}

function arrangeFramed(canvas: Canvas): Arrangement {
  const inset = canvas.isGlass ? 5 : 8;
  const border = insetBox(canvas.bounds, inset);
  const interior = insetBox(border, canvas.isWide ? 12 : 10);
  const cornerRadius = getCornerRadius(canvas) - inset;
  return {
    textBox: insetBox(interior, { bottom: canvas.glyphSpace }),
    alignment: "center",
    verticalAlignment: "center",
    ornaments: [
      createRectangleOrnament(border, { cornerRadius, opacity: 0.55, strokeWidth: 1 }),
      ...createGlyphAt(canvas, interior, 0.5, 1),
    ],
  };
}

function arrangeMargin(canvas: Canvas): Arrangement {
  const { content, isWide, glyphSpace } = canvas;
  const rule = { ...insetBox(content, { top: 4, bottom: 4 }), width: 2.5 };
  return {
    textBox: insetBox(
      content,
      isWide ? { left: 18, right: glyphSpace } : { left: 13, bottom: glyphSpace },
    ),
    alignment: "left",
    verticalAlignment: "center",
    ornaments: [
      createRectangleOrnament(rule, { cornerRadius: 1.25, opacity: 0.6 }),
      ...createGlyphAt(canvas, content, 1, 1),
    ],
  };
}

function arrangeEmblem({ content, isWide, glyphPath }: Canvas): Arrangement {
  const disc = isWide ? alignSquare(content, 84, 0, 0.5) : alignSquare(content, 42, 0.5, 0);
  const glyphBox = insetBox(disc, disc.width * 0.21);
  return {
    textBox: insetBox(content, isWide ? { left: disc.width + 18 } : { top: disc.height + 4 }),
    alignment: isWide ? "left" : "center",
    verticalAlignment: "center",
    ornaments: [
      createRectangleOrnament(disc, { cornerRadius: disc.width / 2, opacity: 0.12 }),
      ...createGlyphOrnaments(glyphPath ?? FALLBACK_GLYPH.path, glyphBox),
    ],
  };
}

/** `heights` are the distances from the top of `box` at its left edge, 2 controls and right edge. */
function createHill(box: Box, radius: number, heights: [number, number, number, number]): Ornament {
  const { width, height } = box;
  const [left, firstControl, secondControl, right] = heights;
  const control = radius * 0.45;
  const pathData = [
    `M0 ${left}C${width * 0.3} ${firstControl} ${width * 0.6} ${secondControl} ${width} ${right}`,
    `L${width} ${height - radius}`,
    `C${width} ${height - control} ${width - control} ${height} ${width - radius} ${height}`,
    `L${radius} ${height}C${control} ${height} 0 ${height - control} 0 ${height - radius}Z`,
  ].join("");
  return {
    box,
    commands: parsePath(pathData, box),
    isStretched: true,
    opacity: 0.13,
    strokeWidth: 0,
  };
}

function arrangeHorizon(canvas: Canvas): Arrangement {
  const { bounds, content, isGlass, isWide, glyphSpace } = canvas;
  const hills = insetBox(bounds, { top: bounds.height - HILL_HEIGHT });
  const sky = { ...content, height: hills.y - content.y };
  // The system rounds the widget's own corners, so only a glass panel needs rounded hills.
  const radius = isGlass ? getCornerRadius(canvas) : 0;
  return {
    textBox: insetBox(sky, isWide ? { right: glyphSpace } : { top: glyphSpace && GLYPH_SIZE }),
    alignment: isWide ? "left" : "center",
    verticalAlignment: "center",
    ornaments: [
      createHill(hills, radius, [10, -18, 30, 3]),
      createHill(hills, radius, [16, 34, -2, 18]),
      ...createGlyphAt(canvas, sky, 1, 0),
    ],
  };
}

function arrangePoster(canvas: Canvas): Arrangement {
  const { content, glyphSpace } = canvas;
  const footerHeight = glyphSpace === 0 ? 6 : GLYPH_SIZE;
  const footer = insetBox(content, { top: content.height - footerHeight, right: glyphSpace && 32 });
  const rule = { ...footer, y: footer.y + footerHeight / 2 - 0.5, height: 1 };
  return {
    textBox: insetBox(content, { bottom: footerHeight + 3 }),
    alignment: "left",
    verticalAlignment: "top",
    textTransform: "uppercase",
    ornaments: [
      createRectangleOrnament(rule, { opacity: 0.6 }),
      ...createGlyphAt(canvas, content, 1, 1),
    ],
  };
}

const ARRANGERS: Record<WidgetDesign["layout"], (canvas: Canvas) => Arrangement> = {
  centered: arrangeCentered,
  corner: arrangeCorner,
  quote: arrangeQuote,
  framed: arrangeFramed,
  margin: arrangeMargin,
  emblem: arrangeEmblem,
  horizon: arrangeHorizon,
  poster: arrangePoster,
};

export function arrangeHomeWidget(design: WidgetDesign, size: Size): Arrangement {
  const isGlass = design.surface === "glass";
  const isWide = size.width > size.height;
  const bounds = insetBox({ x: 0, y: 0, ...size }, isGlass ? GLASS_PANEL_INSET : 0);
  const vertical = isGlass ? 12 : 16;
  const horizontal = isWide ? vertical + 4 : vertical;
  const padding = { top: vertical, right: horizontal, bottom: vertical, left: horizontal };
  const glyphPath = findGlyphPath(design.glyph);
  return ARRANGERS[design.layout]({
    bounds,
    content: insetBox(bounds, padding),
    isGlass,
    isWide,
    glyphPath,
    glyphSpace: glyphPath === null ? 0 : GLYPH_SPACE,
  });
}
