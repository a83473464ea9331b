import type { ContentCounts } from "@/domain/backup/backupContents";
import type { Backup, BackupFault } from "@/domain/backup/backupFormat";
import type { MergeTally } from "@/domain/backup/mergeTally";
import { formatCount, formatNumber } from "@/utils/text";

const KILOBYTE = 1024;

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

/** Returns, for example, "a, b and c". Null if `parts` is empty. */
function joinParts(parts: readonly string[]): string | null {
  const lastPart = parts.at(-1) ?? null;
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${lastPart}` : lastPart;
}

/** Lists the counts above zero, as in "3 affirmations, 1 draft and 2 photos". Null if none is. */
export function formatContents(counts: ContentCounts): string | null {
  const names = Object.keys(CONTENT_NOUNS) as (keyof ContentCounts)[];
  return joinParts(
    names.filter((name) => counts[name] > 0).map((name) => formatContent(counts, name)),
  );
}

/** Says what Replace removes, given the local `counts` in the sections that `backup` has. */
export function describeReplacement(counts: ContentCounts, backup: Backup): string {
  const contents = formatContents(counts);
  const settingNames = [
    backup.cardStyle && "card style",
    backup.cloudSettings && "cloud settings",
    backup.widgetConfigs && "widgets",
    backup.widgetPresets && "saved presets",
    backup.programProgress && "program progress",
  ];
  const settings = joinParts(settingNames.filter((name) => name !== undefined));
  const sentences = [
    contents && `This removes the ${contents} you have now, and puts the backup in their place.`,
    settings && `Your ${settings} will come from the backup.`,
    "This can’t be undone.",
  ];
  return sentences.filter(Boolean).join(" ");
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  if (kilobytes < KILOBYTE) return `${formatNumber(kilobytes)} KB`;
  return `${formatNumber(Math.round((kilobytes / KILOBYTE) * 10) / 10)} MB`;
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
