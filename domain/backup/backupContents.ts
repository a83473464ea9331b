import { getReferencedPhotoNames } from "@/domain/appData";
import { DEFAULT_CARD_STYLE } from "@/domain/card/cardStyle";
import type { JournalEntry } from "@/domain/journal/journalEntry";

import type { Backup, UserData } from "./backupFormat";
import { indexById } from "./mergeTally";

export interface ContentCounts {
  affirmations: number;
  categories: number;
  journalEntries: number;
  journalDrafts: number;
  visionBoards: number;
  photos: number;
}

export function getPhotoNames({
  cardStyle = DEFAULT_CARD_STYLE,
  visionBoards = [],
}: Partial<UserData>): Set<string> {
  return getReferencedPhotoNames({ cardStyle, visionBoards });
}

/** A section that `data` does not have counts as 0. */
function countContents(data: Partial<UserData>): ContentCounts {
  return {
    affirmations: data.affirmations?.length ?? 0,
    categories: data.categories?.length ?? 0,
    journalEntries: data.journalEntries?.length ?? 0,
    journalDrafts: data.journalDrafts?.length ?? 0,
    visionBoards: data.visionBoards?.length ?? 0,
    photos: getPhotoNames(data).size,
  };
}

/** Counts only the photos that the file both contains and refers to. */
export function countBackupContents(backup: Backup): ContentCounts {
  const referencedNames = getPhotoNames(backup);
  const photos = backup.photoNames.filter((name) => referencedNames.has(name)).length;
  return { ...countContents(backup), photos };
}

/** Counts the local records in the sections that replacing with `backup` overwrites. */
export function countReplacedContents(localData: UserData, backup: Backup): ContentCounts {
  return countContents(
    Object.fromEntries(Object.entries(localData).filter(([name]) => name in backup)),
  );
}

/** Counts the local entries whose text replacing with `backup` loses for good. */
export function countEntriesMissingFromBackup(
  localEntries: readonly JournalEntry[],
  { journalEntries }: Backup,
): number {
  if (!journalEntries) return 0;
  const backupEntries = indexById(journalEntries);
  return localEntries.filter(({ id, body }) => !backupEntries.get(id)?.body.includes(body)).length;
}
