import { BOARD_HEIGHT, BOARD_WIDTH } from "@/constants/boards";
import type { FontFace } from "@/constants/fonts";
import { fitText, measureText } from "@/domain/typography/textLayout";
import type { Size } from "@/utils/geometry";

import type { Tile } from "./visionBoard";

export const TILE_LINE_HEIGHT_RATIO = 1.3;

/** Fractions of the mean side of a tile, which is the square root of its area. */
const HORIZONTAL_PADDING = 0.13;
const VERTICAL_PADDING = 0.08;

/** Text is fitted at this mean side, so its line breaks do not depend on the size of the tile. */
const REFERENCE_SIDE = 300;

/** Fractions of the font size that would fill a tile. Below the first, long words are broken. */
const MIN_UNBROKEN_SIZE_RATIO = 0.4;
const BROKEN_SIZE_RATIO = 0.9;

const MIN_WRAP_WIDTH_EM = 9;
const WRAPPED_ASPECT_RATIO = 2;
const WIDTH_TOLERANCE = 1.01;
const MAX_BOARD_COVERAGE = 0.86;

type TileText = Pick<Tile, "text" | "font" | "isItalic">;

export function getTileFontFace({ font, isItalic }: TileText): FontFace {
  return isItalic ? `${font}Italic` : font;
}

/** Returns the width in em, which is at least 1. */
function measureWidestLine(lines: readonly string[], fontFace: FontFace): number {
  return Math.max(1, ...lines.map((line) => measureText(line, fontFace)));
}

/** Leaves at least a third of `side`, which matters for a very narrow tile. */
function subtractPadding(side: number, padding: number): number {
  return Math.max(side - 2 * padding * REFERENCE_SIDE, side / 3);
}

/** Returns the lines of a text tile and their font size in board units. */
export function layOutTileText(tile: TileText & Pick<Tile, "w" | "h">): {
  fontSize: number;
  lines: string[];
} {
  const text = tile.text ?? "";
  const fontFace = getTileFontFace(tile);
  const scale = REFERENCE_SIDE / Math.sqrt(tile.w * tile.h);
  const maxWidth = subtractPadding(tile.w * scale, HORIZONTAL_PADDING);
  const maxHeight = subtractPadding(tile.h * scale, VERTICAL_PADDING);
  const textArea = Math.max(1, measureText(text, fontFace)) * TILE_LINE_HEIGHT_RATIO;
  // No larger size can fit the area.
  const maxFontSize = Math.ceil(Math.sqrt((maxWidth * maxHeight) / textArea));
  const box = {
    fontFace,
    maxWidth,
    maxHeight,
    maxFontSize,
    lineHeightRatio: TILE_LINE_HEIGHT_RATIO,
  };
  const unbrokenText = fitText(text, { ...box, minFontSize: 1 });
  const { fontSize, lines } =
    unbrokenText.fontSize >= MIN_UNBROKEN_SIZE_RATIO * maxFontSize
      ? unbrokenText
      : fitText(text, { ...box, minFontSize: BROKEN_SIZE_RATIO * maxFontSize });
  const heightLimit = maxHeight / (lines.length * TILE_LINE_HEIGHT_RATIO);
  const widthLimit = maxWidth / measureWidestLine(lines, fontFace);
  return { fontSize: Math.min(fontSize, heightLimit, widthLimit) / scale, lines };
}

/** Solves `side² = (width + 2 * paddingX * side) * (height + 2 * paddingY * side)` for `side`. */
function addPadding({ width, height }: Size): Size {
  const quadratic = 1 - 4 * HORIZONTAL_PADDING * VERTICAL_PADDING;
  const linear = HORIZONTAL_PADDING * height + VERTICAL_PADDING * width;
  const side = (linear + Math.sqrt(linear ** 2 + quadratic * width * height)) / quadratic;
  return {
    width: width + 2 * HORIZONTAL_PADDING * side,
    height: height + 2 * VERTICAL_PADDING * side,
  };
}

/** Returns the size of a tile that holds its text at `fontSize`, or smaller to fit the board. */
export function measureTextTile(tile: TileText, fontSize: number): Size {
  const text = tile.text ?? "";
  const fontFace = getTileFontFace(tile);
  const textArea = measureText(text, fontFace) * TILE_LINE_HEIGHT_RATIO;
  const { lines } = fitText(text, {
    fontFace,
    maxWidth: Math.max(MIN_WRAP_WIDTH_EM, Math.sqrt(textArea * WRAPPED_ASPECT_RATIO)),
    maxHeight: Infinity,
    minFontSize: 1,
    maxFontSize: 1,
    lineHeightRatio: TILE_LINE_HEIGHT_RATIO,
  });
  const { width, height } = addPadding({
    width: measureWidestLine(lines, fontFace) * WIDTH_TOLERANCE,
    height: lines.length * TILE_LINE_HEIGHT_RATIO,
  });
  const scale = Math.min(
    fontSize,
    (MAX_BOARD_COVERAGE * BOARD_WIDTH) / width,
    (MAX_BOARD_COVERAGE * BOARD_HEIGHT) / height,
  );
  return { width: width * scale, height: height * scale };
}
