import { type AppData, getReferencedPhotoNames } from "@/domain/appData";
import { exceedsBoardSizeLimit } from "@/domain/boards/visionBoard";
import type { Preferences } from "@/domain/preferences/preferences";

import { getPhotoNames } from "./backupContents";
import type { BackupSections, UserData } from "./backupFormat";
import { getOldestUnprotectedTime } from "./backupReminder";
import { renamePhotos } from "./references";
import { mergeBackup, replaceWithBackup, type RestoredData } from "./restoredData";

export type RestoreMode = "merge" | "replace";

export interface RestoreSummary extends Omit<RestoredData, "data"> {
  mode: RestoreMode;
  /** The photos that the data did not refer to before. After Replace, all of the backup's. */
  addedPhotoCount: number;
  /** The restored references to a photo that is neither in the backup nor on the phone. */
  missingPhotoCount: number;
}

interface RestoreOptions {
  mode: RestoreMode;
  now: Date;
  /** The new file of each photo, by its name in the backup. */
  stagedFileNames: ReadonlyMap<string, string>;
  /** Every file in the photo directory, the staged ones included. */
  storedPhotoNames: ReadonlySet<string>;
}

/** Advances `backedUpUntil` unless the restore keeps local writing that is in no backup. */
function getRestoredPreferences(
  localData: AppData,
  restoredData: UserData,
  now: Date,
): Preferences {
  const { preferences } = localData;
  const localWriting = new Set([...localData.journalEntries, ...localData.journalDrafts]);
  const keptWriting = [...restoredData.journalEntries, ...restoredData.journalDrafts].filter(
    (record) => localWriting.has(record),
  );
  const isBackedUp = getOldestUnprotectedTime(keptWriting, preferences) === Infinity;
  const backedUpUntil = isBackedUp ? now.toISOString() : preferences.backedUpUntil;
  return { ...preferences, hasCompletedOnboarding: true, backedUpUntil };
}

/**
 * Returns the data that restoring `backup` stores. Throws if a staged photo has been removed, or
 * if a board could not be loaded again.
 */
export function planRestore(
  localData: AppData,
  backup: BackupSections,
  { mode, now, stagedFileNames, storedPhotoNames }: RestoreOptions,
): { data: AppData; summary: RestoreSummary } {
  if ([...stagedFileNames.values()].some((fileName) => !storedPhotoNames.has(fileName))) {
    throw new Error("Invalid stagedFileNames: expected every file to be in storedPhotoNames");
  }
  // A local placeholder gets its photo back if the backup has it.
  const recoveredFileNames = [...stagedFileNames].filter(([name]) => !storedPhotoNames.has(name));
  const local = renamePhotos(localData, new Map(recoveredFileNames));
  const incoming = renamePhotos(backup, stagedFileNames);
  const { data, ...outcome } = (mode === "merge" ? mergeBackup : replaceWithBackup)(
    local,
    incoming,
  );
  if (data.visionBoards.some(exceedsBoardSizeLimit)) {
    throw new RangeError("A board exceeds MAX_BOARD_BYTES after its photos were renamed");
  }

  const resultNames = getReferencedPhotoNames(data);
  const restoredNames = [...getPhotoNames(incoming)].filter((name) => resultNames.has(name));
  const presentNames = restoredNames.filter((name) => storedPhotoNames.has(name));
  const previousNames = mode === "merge" ? getReferencedPhotoNames(localData) : new Set();
  const summary = {
    ...outcome,
    mode,
    addedPhotoCount: presentNames.filter((name) => !previousNames.has(name)).length,
    missingPhotoCount: restoredNames.length - presentNames.length,
  };
  return { data: { ...data, preferences: getRestoredPreferences(localData, data, now) }, summary };
}
