import type { AppData, SectionName } from "@/domain/appData";
import { cardStyleSchema, DEFAULT_CARD_STYLE } from "@/domain/card/cardStyle";
import { affirmationSchema } from "@/domain/collection/affirmation";
import { categorySchema } from "@/domain/collection/category";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@/domain/preferences/preferences";

import { defineListSection, defineSingletonSection, type Section } from "./section";

/** 32 affirmations of at most 10 KB keep a value under 512 KB. */
const AFFIRMATIONS_PER_CHUNK = 32;

const SECTIONS: { [Name in SectionName]: Section<AppData[Name]> } = {
  categories: defineListSection(
    categorySchema,
    (category) => category.id,
    (first, second) => first.order - second.order,
  ),
  affirmations: defineListSection(
    affirmationSchema,
    (affirmation) => String(Math.floor(affirmation.sequenceNumber / AFFIRMATIONS_PER_CHUNK)),
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  ),
  cardStyle: defineSingletonSection(cardStyleSchema, DEFAULT_CARD_STYLE),
  preferences: defineSingletonSection(preferencesSchema, DEFAULT_PREFERENCES),
};

export function getSection<Name extends SectionName>(name: Name): Section<AppData[Name]> {
  return SECTIONS[name];
}
