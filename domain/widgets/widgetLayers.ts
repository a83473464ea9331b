import { GLYPH_VIEW_BOX_SIZE, WIDGET_GLYPHS } from "@/constants/widgetGlyphs";
import type { Size } from "@/utils/geometry";

import type { Layer, Paint, PathCommand, UnitFrame } from "./renderSpec";

const GLYPH_BOX: Size = { width: GLYPH_VIEW_BOX_SIZE, height: GLYPH_VIEW_BOX_SIZE };

/** A rectangle in points at the reference size. */
export interface Box extends Size {
  x: number;
  y: number;
}

/** A foreground shape of a layout. It takes the text color. */
export type Ornament = { box: Box; opacity: number; strokeWidth: number } & (
  { cornerRadius: number } | { commands: PathCommand[]; isStretched: boolean }
);

/** Keeps the snapshot short. The error is under a tenth of a point. */
export function roundFraction(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

export function insetBox(
  { x, y, width, height }: Box,
  insets: number | { top?: number; right?: number; bottom?: number; left?: number },
): Box {
  const {
    top = 0,
    right = 0,
    bottom = 0,
    left = 0,
  } = typeof insets === "number"
    ? { top: insets, right: insets, bottom: insets, left: insets }
    : insets;
  return { x: x + left, y: y + top, width: width - left - right, height: height - top - bottom };
}

/** Positions a square in `box`. `xRatio` and `yRatio` are 0 at the start and 1 at the end. */
export function alignSquare(box: Box, side: number, xRatio: number, yRatio: number): Box {
  return {
    x: box.x + (box.width - side) * xRatio,
    y: box.y + (box.height - side) * yRatio,
    width: side,
    height: side,
  };
}

export function toUnitFrame(box: Box, size: Size): UnitFrame {
  return {
    x: roundFraction(box.x / size.width),
    y: roundFraction(box.y / size.height),
    width: roundFraction(box.width / size.width),
    height: roundFraction(box.height / size.height),
  };
}

export function toBox({ x, y, width, height }: UnitFrame, size: Size): Box {
  return {
    x: x * size.width,
    y: y * size.height,
    width: width * size.width,
    height: height * size.height,
  };
}

/** Converts absolute M, L, C and Z path data in `viewBox` to commands from 0 to 1. */
export function parsePath(pathData: string, viewBox: Size = GLYPH_BOX): PathCommand[] {
  return (pathData.match(/[MLCZ][^MLCZ]*/g) ?? []).map((command) => ({
    type: command[0] as PathCommand["type"],
    values: (command.match(/-?[\d.]+/g) ?? []).map((value, index) =>
      roundFraction(Number(value) / (index % 2 === 0 ? viewBox.width : viewBox.height)),
    ),
  }));
}

export function findGlyphPath(glyphId: string | null): string | null {
  return WIDGET_GLYPHS.find(({ id }) => id === glyphId)?.path ?? null;
}

/** Returns no ornament when `glyphPath` is null. */
export function createGlyphOrnaments(glyphPath: string | null, box: Box): Ornament[] {
  if (glyphPath === null) return [];
  const strokeWidth = roundFraction(0.8 + box.width / 40);
  return [{ box, commands: parsePath(glyphPath), isStretched: false, opacity: 1, strokeWidth }];
}

export function createRectangleOrnament(
  box: Box,
  { cornerRadius = 0, opacity = 1, strokeWidth = 0 },
): Ornament {
  return { box, cornerRadius, opacity, strokeWidth };
}

export function createOrnamentLayer(ornament: Ornament, size: Size, color: string): Layer {
  const { box, opacity, ...shape } = ornament;
  const frame = toUnitFrame(box, size);
  const paint: Paint = { type: "solid", color, opacity };
  return "commands" in shape
    ? { type: "path", frame, paint, ...shape }
    : { type: "rectangle", frame, paint, isFrosted: false, ...shape };
}
