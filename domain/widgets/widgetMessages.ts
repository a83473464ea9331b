import type { Category } from "@/domain/collection/category";
import { getSourceLabel } from "@/domain/collection/sourceFilter";
import { formatCount, formatNumber } from "@/utils/text";

import type { SlotSource } from "./slotSource";

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

export function getSourceSummary(source: SlotSource, categories: readonly Category[]): string {
  if (source.pinnedAffirmation) return "Pinned";
  const label = source.filter.type === "all" ? "All" : getSourceLabel(source.filter, categories);
  if (source.affirmations.length === 0) return "Nothing to show yet";
  if (source.isFallback) return `${label} is empty · showing all`;
  return `${label} · ${source.affirmations.length === 1 ? "1 affirmation" : "changes hourly"}`;
}

/** Describes one option of the source list, such as "9 of 12 fit". */
export function getFitSummary(fittingCount: number, totalCount: number): string {
  if (totalCount === 0) return "Empty, so all affirmations are shown";
  if (fittingCount === 0) return "None fit, so they are shortened";
  if (fittingCount === totalCount) return totalCount === 1 ? "It fits" : "All fit";
  return `${formatNumber(fittingCount)} of ${formatNumber(totalCount)} fit`;
}

export interface FitReport {
  message: string;
  isComplete: boolean;
}

/** `fittingCount` is null while the source is being measured. */
export function getFitReport(source: SlotSource, fittingCount: number | null): FitReport {
  const totalCount = source.affirmations.length;
  const isComplete = totalCount > 0 && fittingCount === totalCount;
  const noun =
    source.filter.type === "favorites" && !source.isFallback ? "favorite" : "affirmation";

  function getMessage(): string {
    if (totalCount === 0) return "Add an affirmation to see your own words here.";
    if (totalCount === 1) {
      const subject = source.pinnedAffirmation ? "Your pinned affirmation" : `Your ${noun}`;
      return isComplete ? `${subject} fits.` : `${subject} is shrunk or shortened to fit.`;
    }
    const total = formatCount(totalCount, noun);
    if (fittingCount === null) return `Counting how many of your ${total} fit…`;
    if (isComplete) return totalCount === 2 ? `Both ${noun}s fit.` : `All ${total} fit.`;
    if (fittingCount === 0) return `None of your ${total} fit, so they are shrunk or shortened.`;
    const verb = fittingCount === 1 ? "fits" : "fit";
    return `${formatNumber(fittingCount)} of your ${total} ${verb}. Longer ones are skipped.`;
  }

  return { message: getMessage(), isComplete };
}

export function getLastSyncLabel(syncedAt: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - syncedAt.getTime()) / MINUTE_MS);
  if (minuteCount < 1) return "Synced just now";
  if (minuteCount < MINUTES_PER_HOUR) return `Synced ${formatCount(minuteCount, "minute")} ago`;
  return `Synced ${formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), "hour")} ago`;
}

export function getSyncErrorMessage(errorCode: string): string {
  switch (errorCode) {
    case "ERR_BRIDGE_UNAVAILABLE":
      return "This version of Mornleaf doesn’t include widgets. Update the app to use them.";
    case "ERR_APP_GROUP_UNAVAILABLE":
      return "Mornleaf can’t reach the storage it shares with its widgets. Restart your phone and try again.";
    default:
      return "They keep showing what they had. Check that your phone has free space, then try again.";
  }
}
