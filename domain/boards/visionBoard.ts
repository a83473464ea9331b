import { z } from "zod";

import { dateTimeSchema, idSchema, photoFileNameSchema } from "@/domain/fieldSchemas";

const tileSchema = z.object({
  id: idSchema,
  kind: z.enum(["text", "image"]),
  text: z.string().nullable(),
  imagePath: photoFileNameSchema.nullable(),
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
  rotation: z.number(),
  z: z.int(),
});

export const visionBoardSchema = z.object({
  id: idSchema,
  name: z.string(),
  tiles: z.array(tileSchema),
  updatedAt: dateTimeSchema,
});

export type VisionBoard = z.infer<typeof visionBoardSchema>;

export function compareVisionBoards(first: VisionBoard, second: VisionBoard): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}
