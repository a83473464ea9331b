import { appendCategories } from "@/domain/collection/category";

import { BACKUP_SECTION_NAMES, type BackupSections, type UserData } from "./backupFormat";
import { mergeVisionBoards } from "./boardMerge";
import { matchCategories, mergeAffirmations } from "./collectionMerge";
import { mergeJournalDrafts, mergeJournalEntries } from "./journalMerge";
import { createTally, type MergeTally } from "./mergeTally";
import { createIdentityMap, remapCategories, remapSettings } from "./references";
import {
  mergeCardStyle,
  mergeCloudSettings,
  mergeProgramProgress,
  mergeWidgetConfigs,
  mergeWidgetPresets,
} from "./settingsMerge";

export type TalliedSectionName = "affirmations" | "categories" | "journalEntries" | "visionBoards";

export interface RestoredData {
  data: UserData;
  tallies: Record<TalliedSectionName, MergeTally>;
  /** The journal entries of which both versions are kept. */
  conflictCount: number;
}

export function mergeBackup(localData: UserData, backup: BackupSections): RestoredData {
  const { additions, categoryIds } = matchCategories(localData.categories, backup.categories);
  const affirmations = mergeAffirmations(
    localData.affirmations,
    remapCategories(backup.affirmations, categoryIds),
  );
  const { affirmationIds } = affirmations;
  const categories = appendCategories(localData.categories, additions);
  const local = remapSettings(localData, createIdentityMap(categories), affirmationIds);
  const incoming = remapSettings(backup, categoryIds, affirmationIds);
  const { journalEntries = [], journalDrafts = [] } = incoming;
  const entries = mergeJournalEntries(local.journalEntries, journalEntries);
  const boards = mergeVisionBoards(local.visionBoards, incoming.visionBoards ?? []);
  return {
    data: {
      categories,
      affirmations: affirmations.records,
      cardStyle: mergeCardStyle(local.cardStyle, incoming.cardStyle ?? local.cardStyle),
      cloudSettings: mergeCloudSettings(
        local.cloudSettings,
        incoming.cloudSettings ?? local.cloudSettings,
      ),
      widgetConfigs: mergeWidgetConfigs(local.widgetConfigs, incoming.widgetConfigs ?? []),
      widgetPresets: mergeWidgetPresets(local.widgetPresets, incoming.widgetPresets ?? []),
      journalEntries: entries.records,
      journalDrafts: mergeJournalDrafts(local, { journalEntries, journalDrafts }, entries.records),
      programProgress: mergeProgramProgress(local.programProgress, incoming.programProgress ?? []),
      visionBoards: boards.records,
    },
    tallies: {
      affirmations: affirmations.tally,
      categories: createTally(backup.categories.length, additions.length),
      journalEntries: entries.tally,
      visionBoards: boards.tally,
    },
    conflictCount: entries.conflictCount,
  };
}

function tallyAllAdded(records: readonly unknown[] = []): MergeTally {
  return createTally(records.length, records.length);
}

/** A section that the backup does not have stays, without its references to removed records. */
export function replaceWithBackup(localData: UserData, backup: BackupSections): RestoredData {
  const sections = BACKUP_SECTION_NAMES.map((name) => [name, backup[name] ?? localData[name]]);
  return {
    data: remapSettings(
      Object.fromEntries(sections) as UserData,
      createIdentityMap(backup.categories),
      createIdentityMap(backup.affirmations),
    ),
    tallies: {
      affirmations: tallyAllAdded(backup.affirmations),
      categories: tallyAllAdded(backup.categories),
      journalEntries: tallyAllAdded(backup.journalEntries),
      visionBoards: tallyAllAdded(backup.visionBoards),
    },
    conflictCount: 0,
  };
}
