import { BOARD_HEIGHT, BOARD_WIDTH, TILE_COLORS } from "@/constants/boards";
import { isDarkColor } from "@/utils/color";
import type { Size } from "@/utils/geometry";

import { createBounds, getCenter, getOverlapArea, moveBounds, type TileBounds } from "./tileBounds";
import { layOutTileText, measureTextTile } from "./tileText";
import { type Tile, tileSchema, type VisionBoard } from "./visionBoard";

const NEW_FONT_SIZE = 26;
const BOARD_PADDING = 18;
const DUPLICATE_OFFSET = 16;
const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const BLANK_TILE = { text: null, imagePath: null, x: 0, y: 0, w: 0, h: 0, rotation: 0, z: 0 };
const ROTATIONS = [-3, 3, 2, -2, -4, 4];

/** The photos of one pick together cover about this fraction of the board. */
const PHOTO_COVERAGE = 0.6;
const MAX_PHOTO_SIDE = 220;

/** Returns the bounds on a grid that overlap `tiles` least. Ties go to the first candidate. */
function findFreeBounds(tiles: readonly Tile[], size: Size, isCenterFirst: boolean): TileBounds {
  const rotation = ROTATIONS[tiles.length % ROTATIONS.length] ?? 0;

  function createCandidate(xFraction: number, yFraction: number): TileBounds {
    const { width, height } = size;
    const x = BOARD_PADDING + width / 2 + xFraction * (BOARD_WIDTH - 2 * BOARD_PADDING - width);
    const y = BOARD_PADDING + height / 2 + yFraction * (BOARD_HEIGHT - 2 * BOARD_PADDING - height);
    return createBounds({ x, y }, width, height, rotation);
  }

  function getTotalOverlap(bounds: TileBounds): number {
    return tiles.reduce((area, tile) => area + getOverlapArea(bounds, tile), 0);
  }

  return GRID_FRACTIONS.flatMap((y) => GRID_FRACTIONS.map((x) => createCandidate(x, y))).reduce(
    (best, candidate) => (getTotalOverlap(candidate) < getTotalOverlap(best) ? candidate : best),
    isCenterFirst ? createCandidate(0.5, 0.5) : createCandidate(0, 0),
  );
}

/** The tile takes the style of the front text tile, or a color that shows on the board. */
export function createTextTile(
  { tiles, backgroundColor }: Pick<VisionBoard, "tiles" | "backgroundColor">,
  fields: { id: string; text: string },
): Tile {
  const [darkPreset, lightPreset] = TILE_COLORS;
  const { color } = isDarkColor(backgroundColor) ? lightPreset : darkPreset;
  const tile = tileSchema.parse({
    ...BLANK_TILE,
    kind: "text",
    color,
    ...tiles.findLast(({ kind }) => kind === "text"),
    ...fields,
  });
  return { ...tile, ...findFreeBounds(tiles, measureTextTile(tile, NEW_FONT_SIZE), true) };
}

/** `photoCount` is the number of photos added together, which share the space. */
export function createPhotoTile(
  tiles: readonly Tile[],
  photo: Size & { id: string; fileName: string },
  photoCount: number,
): Tile {
  const area = (PHOTO_COVERAGE * BOARD_WIDTH * BOARD_HEIGHT) / photoCount;
  const scale = Math.min(
    Math.sqrt(area / (photo.width * photo.height)),
    MAX_PHOTO_SIDE / Math.max(photo.width, photo.height),
  );
  const size = { width: photo.width * scale, height: photo.height * scale };
  const bounds = findFreeBounds(tiles, size, photoCount === 1);
  const { id, fileName } = photo;
  return tileSchema.parse({ ...BLANK_TILE, ...bounds, id, kind: "image", imagePath: fileName });
}

/** The copy is offset toward the center of the board, so that an edge cannot cancel the offset. */
export function createTileCopy(tile: Tile, id: string): Tile {
  const center = getCenter(tile);
  const deltaX = center.x > BOARD_WIDTH / 2 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET;
  const deltaY = center.y > BOARD_HEIGHT / 2 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET;
  return { ...tile, ...moveBounds(tile, deltaX, deltaY), id };
}

/** Resizes the tile around its center, so that `text` has about the font size of the old text. */
export function replaceTileText(tile: Tile, text: string): Tile {
  const { width, height } = measureTextTile({ ...tile, text }, layOutTileText(tile).fontSize);
  return { ...tile, text, ...createBounds(getCenter(tile), width, height, tile.rotation) };
}
