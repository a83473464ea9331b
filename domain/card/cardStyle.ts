import { z } from "zod";

import { CARD_COLORS, SCENERY_IDS, type SceneryId } from "@/constants/cardAppearance";
import { SERIF_FONTS } from "@/constants/fonts";
import {
  MAX_CARD_SCALE,
  MAX_CARD_TEXT_SIZE,
  MIN_CARD_SCALE,
  MIN_CARD_TEXT_SIZE,
} from "@/constants/limits";
import {
  hexColorSchema,
  idSchema,
  localDateSchema,
  photoFileNameSchema,
} from "@/domain/fieldSchemas";

export const cardStyleSchema = z.object({
  /** A scenery id, or the file name of a photo. */
  background: z.union([z.enum(SCENERY_IDS), photoFileNameSchema]),
  cardColor: hexColorSchema,
  font: z.enum(SERIF_FONTS),
  cardScale: z.number().min(MIN_CARD_SCALE).max(MAX_CARD_SCALE),
  textSize: z.number().min(MIN_CARD_TEXT_SIZE).max(MAX_CARD_TEXT_SIZE),
  /** 0 is the top of the card and 1 is its bottom. */
  textPosition: z.number().min(0).max(1),
  /** The index that `selectedAffirmationId` had when it was selected. */
  currentIndex: z.int().nonnegative(),
  selectedAffirmationId: idSchema.nullable().default(null),
  selectedDate: localDateSchema.nullable().default(null),
});

export type CardStyle = z.infer<typeof cardStyleSchema>;

export type CardAppearance = Omit<
  CardStyle,
  "currentIndex" | "selectedAffirmationId" | "selectedDate"
>;

export const DEFAULT_CARD_APPEARANCE: CardAppearance = {
  background: "dawn",
  cardColor: CARD_COLORS[0].color,
  font: "serifA",
  cardScale: 0.95,
  textSize: 31,
  textPosition: 0.5,
};

export const DEFAULT_CARD_STYLE: CardStyle = {
  ...DEFAULT_CARD_APPEARANCE,
  currentIndex: 0,
  selectedAffirmationId: null,
  selectedDate: null,
};

export function isSceneryId(background: string): background is SceneryId {
  return SCENERY_IDS.some((sceneryId) => sceneryId === background);
}
