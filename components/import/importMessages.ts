import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from "@/constants/importLimits";
import { MAX_AFFIRMATION_LENGTH, MAX_CATEGORY_NAME_LENGTH } from "@/constants/limits";
import type { ParsedImport } from "@/domain/import/importParser";
import type { ImportPlan } from "@/domain/import/importPlan";
import type { ImportFailure } from "@/domain/import/importSource";
import { formatCount, formatNumber } from "@/utils/text";

const FAILURE_MESSAGES = {
  empty: "No affirmations were found. Put each on its own line, or in a column named “Text”.",
  tooLarge: `That’s more than ${MAX_IMPORT_MEGABYTES} MB of text. Split it into smaller parts and import them one at a time.`,
  unsupportedType:
    "Choose a .txt, .md, .csv or .tsv file. From any other document, copy the text and paste it here.",
  notUtf8: "This file is not UTF-8 text. Save it as UTF-8, or copy its text and paste it here.",
  unreadable: "That couldn’t be opened. Try again, or paste the text into the box below.",
};

export function getFailureMessage(failure: ImportFailure): string {
  if (failure.reason !== "malformedQuote") return FAILURE_MESSAGES[failure.reason];
  return `Line ${formatNumber(failure.lineNumber)} has a cell that starts with a quotation mark and doesn’t end with one. Fix that line, or copy the text and paste it here.`;
}

/** Returns no message for a count of 0, and otherwise one such as "2 lines were shortened." */
function describeCount(count: number, singular: string, plural: string, rest: string): string[] {
  return count === 0 ? [] : [`${formatCount(count, singular, plural)} ${rest}.`];
}

/** Describes the text that the limits cut. */
export function listLimitMessages(parsed: ParsedImport): string[] {
  return [
    ...describeCount(
      parsed.truncatedLineCount,
      "line was",
      "lines were",
      `shortened to ${MAX_AFFIRMATION_LENGTH} characters`,
    ),
    ...describeCount(
      parsed.truncatedCategoryCount,
      "category name was",
      "category names were",
      `shortened to ${MAX_CATEGORY_NAME_LENGTH} characters`,
    ),
    ...describeCount(
      parsed.droppedLineCount,
      "line",
      "lines",
      `after the first ${MAX_IMPORT_ROW_COUNT} will be left out. Import the rest separately`,
    ),
  ];
}

/** Describes the lines that are left out because they would add nothing. */
export function listSkipMessages(parsed: ParsedImport, plan: ImportPlan): string[] {
  return [
    ...describeCount(plan.existingCount, "line is", "lines are", "already in your collection"),
    ...describeCount(plan.repeatedCount, "line repeats", "lines repeat", "an earlier one"),
    ...describeCount(parsed.skippedLineCount, "line is", "lines are", "only a heading or a label"),
  ];
}
