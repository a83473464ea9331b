import { type CardStyle, DEFAULT_CARD_STYLE, isSceneryId } from "./card/cardStyle";
import type { Affirmation } from "./collection/affirmation";
import type { Category } from "./collection/category";
import { DEFAULT_PREFERENCES, type Preferences } from "./preferences/preferences";

/** Everything in key-value storage. Each property is a section that loads and fails by itself. */
export interface AppData {
  categories: readonly Category[];
  affirmations: readonly Affirmation[];
  cardStyle: CardStyle;
  preferences: Preferences;
}

export type SectionName = keyof AppData;

/** The data of a fresh install. Sections are written in this order: referenced sections first. */
export const DEFAULT_APP_DATA: AppData = {
  categories: [],
  affirmations: [],
  cardStyle: DEFAULT_CARD_STYLE,
  preferences: DEFAULT_PREFERENCES,
};

export const SECTION_NAMES = Object.keys(DEFAULT_APP_DATA) as SectionName[];

export const COLLECTION_SECTION_NAMES: readonly SectionName[] = ["categories", "affirmations"];

/** The sections that the first card waits for. */
export const STARTUP_SECTION_NAMES: readonly SectionName[] = [
  ...COLLECTION_SECTION_NAMES,
  "cardStyle",
  "preferences",
];

export function getReferencedPhotoNames({ cardStyle }: AppData): Set<string> {
  return new Set(isSceneryId(cardStyle.background) ? [] : [cardStyle.background]);
}
