import type { VisionBoard } from "./boards/visionBoard";
import { type CardStyle, DEFAULT_CARD_STYLE, isSceneryId } from "./card/cardStyle";
import { type CloudSettings, DEFAULT_CLOUD_SETTINGS } from "./cloud/cloudSettings";
import type { Affirmation } from "./collection/affirmation";
import type { Category } from "./collection/category";
import type { JournalDraft } from "./journal/journalDraft";
import type { JournalEntry } from "./journal/journalEntry";
import { DEFAULT_PREFERENCES, type Preferences } from "./preferences/preferences";
import type { ProgramProgress } from "./programs/programProgress";
import type { SavedPreset } from "./widgets/savedPreset";
import type { WidgetConfig } from "./widgets/widgetConfig";

/** Everything in key-value storage. Each property is a section that loads and fails by itself. */
export interface AppData {
  categories: readonly Category[];
  affirmations: readonly Affirmation[];
  cardStyle: CardStyle;
  cloudSettings: CloudSettings;
  widgetConfigs: readonly WidgetConfig[];
  widgetPresets: readonly SavedPreset[];
  journalEntries: readonly JournalEntry[];
  journalDrafts: readonly JournalDraft[];
  programProgress: readonly ProgramProgress[];
  visionBoards: readonly VisionBoard[];
  preferences: Preferences;
}

export type SectionName = keyof AppData;

/** The data of a fresh install. Sections are written in this order: referenced sections first. */
export const DEFAULT_APP_DATA: AppData = {
  categories: [],
  affirmations: [],
  cardStyle: DEFAULT_CARD_STYLE,
  cloudSettings: DEFAULT_CLOUD_SETTINGS,
  widgetConfigs: [],
  widgetPresets: [],
  journalEntries: [],
  journalDrafts: [],
  programProgress: [],
  visionBoards: [],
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

export function getReferencedPhotoNames({
  cardStyle,
  visionBoards,
}: Pick<AppData, "cardStyle" | "visionBoards">): Set<string> {
  const tiles = visionBoards.flatMap((board) => board.tiles);
  const photoNames = new Set(tiles.flatMap((tile) => tile.imagePath ?? []));
  if (!isSceneryId(cardStyle.background)) photoNames.add(cardStyle.background);
  return photoNames;
}
