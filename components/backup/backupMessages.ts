import type { ContentCounts } from "@/domain/backup/backupContents";
import type { Backup, BackupFault } from "@/domain/backup/backupFormat";
import type { MergeTally } from "@/domain/backup/mergeTally";
import { formatCount, formatNumber } from "@/utils/text";

const KILOBYTE = 1024;
const NO_BREAK_SPACE = "\u00A0";

const CONTENT_NOUNS: Record<keyof ContentCounts, [singular: string, plural: string]> = {
  affirmations: ["affirmation", "affirmations"],
  categories: ["category", "categories"],
  journalEntries: ["journal entry", "journal entries"],
  journalDrafts: ["draft", "drafts"],
  visionBoards: ["vision board", "vision boards"],
  photos: ["photo", "photos"],
};

export const LIMITS_MESSAGE =
  "A backup holds up to 2 GB in all, with up to 20 MB for one photo and 128 MB of text.";

function formatContent(counts: ContentCounts, name: keyof ContentCounts): string {
  return formatCount(counts[name], ...CONTENT_NOUNS[name]);
}

/** Returns, for example, "42 affirmations, 5 categories". */
export function formatCollectionCounts(counts: ContentCounts): string {
  return `${formatContent(counts, "affirmations")}, ${formatContent(counts, "categories")}`;
}

/** Lists what Replace removes, given the local `counts` in the sections that `backup` has. */
export function describeReplacement(
  counts: ContentCounts,
  backup: Backup,
  missingEntryCount: number,
): string {
  const contentNames = Object.keys(CONTENT_NOUNS) as (keyof ContentCounts)[];
  const settingNames = [
    backup.cardStyle && "card style",
    backup.cloudSettings && "cloud settings",
    backup.widgetConfigs && "widget choices",
    backup.widgetPresets && "saved presets",
    backup.programProgress && "program progress",
  ].filter(Boolean);
  const lines = contentNames
    .filter((name) => counts[name] > 0)
    .map((name) => `•  ${formatContent(counts, name)}`);
  const paragraphs = [
    missingEntryCount > 0 &&
      `${formatCount(missingEntryCount, "journal entry has", "journal entries have")} writing that isn’t in this backup. Choose Merge to keep it.`,
    lines.length === 0
      ? "Your collection is empty, so nothing will be removed from it."
      : ["This can’t be undone. It removes:", ...lines].join("\n"),
    settingNames.length > 0 && `Also replaced: ${settingNames.join(", ")}.`,
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  if (kilobytes < KILOBYTE) return `${formatNumber(kilobytes)}${NO_BREAK_SPACE}KB`;
  return `${formatNumber(Math.round((kilobytes / KILOBYTE) * 10) / 10)}${NO_BREAK_SPACE}MB`;
}

export function formatTally({ addedCount, updatedCount, skippedCount }: MergeTally): string {
  const parts = [
    addedCount > 0 && `${formatNumber(addedCount)} added`,
    updatedCount > 0 && `${formatNumber(updatedCount)} updated`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped, already here`,
  ];
  return parts.filter(Boolean).join(" · ") || "None in this backup";
}

export function describeFault(fault: BackupFault): string {
  switch (fault.reason) {
    case "notJson":
      return "It isn’t a complete JSON file in UTF-8. It may be another kind of file, or it may have been cut short on its way here.";
    case "notBackup":
      return "It isn’t a Mornleaf backup. Look for a file whose name starts with “mornleaf-backup”.";
    case "newerVersion":
      return "It was made by a newer version of Mornleaf. Update the app, then try again.";
    case "tooLarge":
      return `It is too large. ${LIMITS_MESSAGE}`;
    case "invalidField":
      return `One of its fields is missing or invalid: ${fault.fieldPath}`;
    case "duplicateId":
      return `One of its fields repeats an earlier id: ${fault.fieldPath}`;
  }
}
