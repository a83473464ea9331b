import type { AppData } from "@/domain/appData";
import type { Affirmation } from "@/domain/collection/affirmation";
import {
  ALL_SOURCE,
  filterBySource,
  parseSourceKey,
  resolveSource,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";

import { getAffirmationFitter } from "./fitCache";
import { compileTextArea } from "./specCompiler";
import type { WidgetConfig } from "./widgetConfig";

export type Collection = Pick<AppData, "affirmations" | "categories">;

export interface SlotSource {
  /** Null when the slot rotates, which it also does if its pinned affirmation no longer exists. */
  pinnedAffirmation: Affirmation | null;
  /** The rotation source that the user chose. */
  filter: SourceFilter;
  /** True when `filter` matches nothing, so that all affirmations are used instead. */
  isFallback: boolean;
  affirmations: readonly Affirmation[];
}

export function resolveSlotSource(
  { affirmationId, rotateFrom }: Pick<WidgetConfig, "affirmationId" | "rotateFrom">,
  { affirmations, categories }: Collection,
): SlotSource {
  const filter = resolveSource(parseSourceKey(rotateFrom), categories);
  const pinnedAffirmation =
    affirmationId === null ? null : (affirmations.find(({ id }) => id === affirmationId) ?? null);
  const matches = pinnedAffirmation ? [pinnedAffirmation] : filterBySource(affirmations, filter);
  const isFallback = matches.length === 0 && filter.type !== ALL_SOURCE.type;
  return {
    pinnedAffirmation,
    filter,
    isFallback,
    affirmations: isFallback ? affirmations : matches,
  };
}

/** Returns those of `affirmations` that `config` shows in full. */
export function filterFitting(
  affirmations: readonly Affirmation[],
  config: WidgetConfig,
): Affirmation[] {
  return affirmations.filter(getAffirmationFitter(compileTextArea(config, config.kind)).canFit);
}

/** Returns the longest text that the slot can show. */
export function findLongestShown(
  source: SlotSource,
  config: WidgetConfig,
): Affirmation | undefined {
  const fitting = filterFitting(source.affirmations, config);
  const candidates = fitting.length > 0 ? fitting : source.affirmations;
  return candidates.reduce<Affirmation | undefined>(
    (longest, next) => (longest && longest.text.length >= next.text.length ? longest : next),
    undefined,
  );
}
