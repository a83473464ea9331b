import type { AppData, SectionName } from "@/domain/appData";
import { compareVisionBoards, visionBoardSchema } from "@/domain/boards/visionBoard";
import { cardStyleSchema, DEFAULT_CARD_STYLE } from "@/domain/card/cardStyle";
import { cloudSettingsSchema, DEFAULT_CLOUD_SETTINGS } from "@/domain/cloud/cloudSettings";
import { affirmationSchema } from "@/domain/collection/affirmation";
import { categorySchema } from "@/domain/collection/category";
import { journalDraftSchema } from "@/domain/journal/journalDraft";
import { compareJournalEntries, journalEntrySchema } from "@/domain/journal/journalEntry";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@/domain/preferences/preferences";
import { programProgressSchema } from "@/domain/programs/programProgress";
import { comparePresets, savedPresetSchema } from "@/domain/widgets/savedPreset";
import { widgetConfigSchema } from "@/domain/widgets/widgetConfig";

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
  cloudSettings: defineSingletonSection(cloudSettingsSchema, DEFAULT_CLOUD_SETTINGS),
  widgetConfigs: defineListSection(widgetConfigSchema, (config) => config.id),
  widgetPresets: defineListSection(savedPresetSchema, (preset) => preset.id, comparePresets),
  journalEntries: defineListSection(journalEntrySchema, (entry) => entry.id, compareJournalEntries),
  journalDrafts: defineListSection(journalDraftSchema, (draft) => draft.id),
  programProgress: defineListSection(programProgressSchema, (progress) => progress.programId),
  visionBoards: defineListSection(visionBoardSchema, (board) => board.id, compareVisionBoards),
  preferences: defineSingletonSection(preferencesSchema, DEFAULT_PREFERENCES),
};

export function getSection<Name extends SectionName>(name: Name): Section<AppData[Name]> {
  return SECTIONS[name];
}
