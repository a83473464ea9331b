import { BOARD_COLORS, TILE_COLORS } from "@/constants/boards";
import type { AppData } from "@/domain/appData";
import { type Tile, visionBoardSchema } from "@/domain/boards/visionBoard";
import type { Services } from "@/services/services";

import { renderBmp } from "./raster";
import { type PictureName, SAMPLE_PICTURES } from "./samplePictures";
import type { SampleSize } from "./sampleSize";

type Bounds = readonly [x: number, y: number, w: number, h: number, rotation: number];
type SampleBoard = { name: string; backgroundColor: string; tiles: Partial<Tile>[] };

const LARGE_BOARD_COUNT = 20;
const DAY_MS = 86_400_000;
const [LINEN, SAGE, BLUSH, , , MIDNIGHT] = BOARD_COLORS;
const [, PAPER, HONEY, PETAL, TERRACOTTA] = TILE_COLORS;

function getPictureFileName(pictureName: string): string {
  return `sample-${pictureName}.bmp`;
}

function createPhoto(
  pictureName: PictureName | "missing",
  [x, y, w, h, rotation]: Bounds,
  style?: Partial<Tile>,
): Partial<Tile> {
  const imagePath = getPictureFileName(pictureName);
  return { kind: "image", text: null, imagePath, x, y, w, h, rotation, ...style };
}

function createText(
  text: string,
  [x, y, w, h, rotation]: Bounds,
  style?: Partial<Tile>,
): Partial<Tile> {
  return { kind: "text", text, imagePath: null, x, y, w, h, rotation, ...style };
}

const SAMPLE_BOARDS: SampleBoard[] = [
  {
    name: "This year",
    backgroundColor: LINEN.color,
    tiles: [
      createPhoto("sunrise", [24, 30, 186, 216, -5]),
      createPhoto("sea", [186, 128, 150, 164, 6]),
      createPhoto("mountains", [34, 272, 140, 172, 3]),
      createText("Slow\nmornings", [218, 34, 128, 76, 4], {
        isFilled: false,
        color: TERRACOTTA.color,
        font: "serifA",
      }),
      createText("steady", [72, 222, 128, 54, -3]),
      createText("I can move slowly and still arrive.", [166, 324, 170, 104, -3], {
        color: HONEY.color,
        isItalic: false,
      }),
    ],
  },
  {
    name: "Home",
    backgroundColor: SAGE.color,
    tiles: [
      createPhoto("plant", [26, 34, 176, 240, 0], { frame: "arch" }),
      createPhoto("window", [174, 164, 160, 196, 5]),
      createPhoto("sunrise", [226, 36, 106, 106, 0], { frame: "oval" }),
      createText("a long table,\nfull of friends", [24, 292, 142, 70, -4], {
        color: PAPER.color,
        font: "serifD",
      }),
      createText("light and plants", [56, 388, 250, 58, -2]),
    ],
  },
];

const EXTREME_BOARDS: SampleBoard[] = [
  {
    name: "Everything I hope to grow into over the next ten long years!",
    backgroundColor: MIDNIGHT.color,
    tiles: [
      createText(
        "One slow breath is a good place to begin. ".repeat(7).slice(0, 280),
        [16, 16, 220, 170, -2],
        { color: PAPER.color },
      ),
      createText("W".repeat(280), [230, 60, 116, 130, 5], { color: HONEY.color }),
      createText("أنا هادئ وقوي، ولدي ما يكفي من الوقت", [16, 200, 190, 70, 2], {
        color: PETAL.color,
      }),
      createText("我很平静，我有足够的时间。", [196, 216, 150, 70, -4], {
        color: TERRACOTTA.color,
      }),
      createText("I grow 🌱 👩‍👩‍👧‍👦✨", [170, 310, 176, 56, 0], { isFilled: false, color: PAPER.color }),
      createPhoto("missing", [20, 296, 140, 160, -4]),
      createPhoto("sea", [9000, 9000, 170, 170, 745]),
    ],
  },
  { name: "لوحة أحلامي", backgroundColor: BLUSH.color, tiles: [] },
  ...SAMPLE_BOARDS,
];

function getSampleBoards(size: SampleSize): SampleBoard[] {
  if (size !== "large") return size === "sample" ? SAMPLE_BOARDS : EXTREME_BOARDS;
  return Array.from({ length: LARGE_BOARD_COUNT / SAMPLE_BOARDS.length }).flatMap((_, index) =>
    SAMPLE_BOARDS.map((board) => ({ ...board, name: `${board.name} ${index + 1}` })),
  );
}

export async function createSampleBoards(
  size: SampleSize,
  { clock, fileStorage }: Services,
): Promise<Partial<AppData>> {
  for (const [pictureName, layers] of Object.entries(SAMPLE_PICTURES)) {
    const writer = fileStorage.openWriter("photos", getPictureFileName(pictureName));
    writer.write(renderBmp(layers));
    writer.close();
  }
  const visionBoards = getSampleBoards(size).map((board, index, boards) => {
    const createdAt = new Date(clock.getNow().getTime() - (boards.length - index) * DAY_MS);
    return visionBoardSchema.parse({
      ...board,
      id: `board-${index}`,
      tiles: board.tiles.map((tile, z) => ({ ...tile, id: `tile-${z}`, z })),
      createdAt: createdAt.toISOString(),
      updatedAt: createdAt.toISOString(),
    });
  });
  return { visionBoards };
}
