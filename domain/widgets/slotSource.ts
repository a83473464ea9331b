import type { AppData } from "@/domain/appData";
import type { Affirmation } from "@/domain/collection/affirmation";
import {
  ALL_SOURCE,
  filterBySource,
  parseSourceKey,
  resolveSource,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";

import { type AffirmationFitter, getAffirmationFitter } from "./fitCache";
import { compileTextArea } from "./specCompiler";
import { getSavedConfig, type WidgetConfig } from "./widgetConfig";
import { extractDesign } from "./widgetDesign";
import { isHomeKind, WIDGET_SLOT_IDS } from "./widgetSlots";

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

export function getConfigFitter(config: WidgetConfig): AffirmationFitter {
  return getAffirmationFitter(compileTextArea(config, config.kind));
}

export function findLongest(affirmations: readonly Affirmation[]): Affirmation | undefined {
  return affirmations.reduce<Affirmation | undefined>(
    (longest, next) => (longest && longest.text.length >= next.text.length ? longest : next),
    undefined,
  );
}

/** A Lock Screen design has no colors, and is kept whole so that each change of it counts. */
function getPoolKey(config: WidgetConfig): string {
  const { kind, affirmationId, rotateFrom } = config;
  const design = isHomeKind(kind) ? compileTextArea(config, kind) : extractDesign(config);
  return JSON.stringify([affirmationId, rotateFrom, design]);
}

/** Returns true if the two lists differ at most in what affects no pool, such as colors. */
export function haveSamePools(
  first: readonly WidgetConfig[],
  second: readonly WidgetConfig[],
): boolean {
  return WIDGET_SLOT_IDS.every(
    (id) => getPoolKey(getSavedConfig(first, id)) === getPoolKey(getSavedConfig(second, id)),
  );
}
