import { z } from "zod";

import {
  BOARD_COLORS,
  MAX_BOARD_BYTES,
  MAX_BOARD_NAME_LENGTH,
  MAX_TILE_TEXT_LENGTH,
  PHOTO_FRAMES,
  TILE_COLORS,
} from "@/constants/boards";
import { SERIF_FONTS } from "@/constants/fonts";
import {
  dateTimeSchema,
  hexColorSchema,
  idSchema,
  photoFileNameSchema,
} from "@/domain/fieldSchemas";
import { exceedsGraphemeLimit } from "@/utils/graphemes";
import { exceedsUtf8Limit } from "@/utils/text";

export const tileSchema = z.object({
  id: idSchema,
  kind: z.enum(["text", "image"]),
  text: z
    .string()
    .refine((text) => !exceedsGraphemeLimit(text, MAX_TILE_TEXT_LENGTH), {
      error: `Invalid text: expected at most ${MAX_TILE_TEXT_LENGTH} characters`,
    })
    .nullable(),
  imagePath: photoFileNameSchema.nullable(),
  /** The rectangle before rotation, in board units from the top left corner. */
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
  /** Degrees clockwise around the center. */
  rotation: z.number(),
  z: z.int(),
  font: z.enum(SERIF_FONTS).default("serifB"),
  isItalic: z.boolean().default(true),
  /** The background of a text tile when `isFilled`, otherwise the color of its text. */
  color: hexColorSchema.default(TILE_COLORS[0].color),
  isFilled: z.boolean().default(true),
  frame: z.enum(PHOTO_FRAMES).default("border"),
});

export type Tile = z.infer<typeof tileSchema>;

export function getBoardNameError(name: string): "empty" | "tooLong" | null {
  if (name.trim() === "") return "empty";
  return exceedsGraphemeLimit(name, MAX_BOARD_NAME_LENGTH) ? "tooLong" : null;
}

function hasUniqueIds(tiles: readonly Tile[]): boolean {
  return new Set(tiles.map((tile) => tile.id)).size === tiles.length;
}

const boardFieldsSchema = z.object({
  id: idSchema,
  name: z.string().refine((name) => getBoardNameError(name) === null, {
    error: `Invalid name: expected 1 to ${MAX_BOARD_NAME_LENGTH} characters`,
  }),
  tiles: z.array(tileSchema).refine(hasUniqueIds, { error: "Invalid tiles: expected unique ids" }),
  backgroundColor: hexColorSchema.default(BOARD_COLORS[0].color),
  createdAt: dateTimeSchema.default(new Date(0).toISOString()),
  updatedAt: dateTimeSchema,
});

export type VisionBoard = z.infer<typeof boardFieldsSchema>;

export function exceedsBoardSizeLimit(board: VisionBoard): boolean {
  return exceedsUtf8Limit(JSON.stringify(board), MAX_BOARD_BYTES);
}

export const visionBoardSchema = boardFieldsSchema.refine(
  (board) => !exceedsBoardSizeLimit(board),
  { error: `Invalid board: expected at most ${MAX_BOARD_BYTES} bytes of JSON` },
);

/** Each new board takes the next preset color, so that neighbors on the shelf differ. */
export function createVisionBoard(
  fields: Pick<VisionBoard, "id" | "name">,
  boardCount: number,
  now: Date,
): VisionBoard {
  const timestamp = now.toISOString();
  return boardFieldsSchema.parse({
    ...fields,
    tiles: [],
    backgroundColor: BOARD_COLORS[boardCount % BOARD_COLORS.length]?.color,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Oldest first, so that an edit does not move a board. */
export function compareVisionBoards(first: VisionBoard, second: VisionBoard): number {
  const timeDifference = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return timeDifference || Number(first.id > second.id) - Number(first.id < second.id);
}
