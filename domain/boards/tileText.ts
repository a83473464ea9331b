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

const MIN_WRAP_WIDTH_EM = 9;
const WRAPPED_ASPECT_RATIO = 2;
const WIDTH_TOLERANCE = 1.01;
const MAX_BOARD_COVERAGE = 0.86;

type TileText = Pick<Tile, "text" | "font" | "isItalic">;

export function getTileFontFace({ font, isItalic }: TileText): FontFace {
  return isItalic ? `${font}Italic` : font;
}

/** Returns the lines of a text tile and their font size in board units. */
export function layOutTileText(tile: TileText & Pick<Tile, "w" | "h">): {
  fontSize: number;
  lines: string[];
} {
  const text = tile.text ?? "";
  const fontFace = getTileFontFace(tile);
  const scale = REFERENCE_SIDE / Math.sqrt(tile.w * tile.h);
  const maxWidth = tile.w * scale - 2 * HORIZONTAL_PADDING * REFERENCE_SIDE;
  const maxHeight = tile.h * scale - 2 * VERTICAL_PADDING * REFERENCE_SIDE;
  const textArea = Math.max(1, measureText(text, fontFace)) * TILE_LINE_HEIGHT_RATIO;
  // No larger size can fit the area. Below half of it, breaking a word reads better than shrinking.
  const maxFontSize = Math.ceil(Math.sqrt((maxWidth * maxHeight) / textArea));
  const box = { fontFace, maxWidth, maxHeight, lineHeightRatio: TILE_LINE_HEIGHT_RATIO };
  const minFontSize = Math.ceil(maxFontSize / 2);
  const { fontSize, lines } = fitText(text, { ...box, minFontSize, maxFontSize });
  const heightLimit = maxHeight / (lines.length * TILE_LINE_HEIGHT_RATIO);
  return { fontSize: Math.min(fontSize, heightLimit) / scale, lines };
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
    width: Math.max(1, ...lines.map((line) => measureText(line, fontFace))) * WIDTH_TOLERANCE,
    height: lines.length * TILE_LINE_HEIGHT_RATIO,
  });
  const scale = Math.min(
    fontSize,
    (MAX_BOARD_COVERAGE * BOARD_WIDTH) / width,
    (MAX_BOARD_COVERAGE * BOARD_HEIGHT) / height,
  );
  return { width: width * scale, height: height * scale };
}
