import { startOfDay } from "date-fns/startOfDay";

import { MAX_POOL_BYTES, MAX_POOL_SIZE } from "@/constants/widgetLimits";
import type { Affirmation } from "@/domain/collection/affirmation";

import { type AffirmationFitter, type FittedAffirmation, getAffirmationFitter } from "./fitCache";
import { SECONDS_PER_HOUR } from "./rotation";
import { type Collection, resolveSlotSource } from "./slotSource";
import { compileLockedSlot, compileWidget } from "./specCompiler";
import { getEffectiveConfig, type WidgetConfig } from "./widgetConfig";
import { fitPlaceholder } from "./widgetDrawing";
import { getAvailableSlotIds, SMALL_LOCK_SLOT_IDS, type WidgetSlotId } from "./widgetSlots";
import {
  EMPTY_WIDGET_MESSAGE,
  type PoolEntry,
  type SlotSnapshot,
  type SnapshotText,
  WIDGET_SNAPSHOT_VERSION,
  type WidgetSnapshot,
} from "./widgetSnapshot";

export interface SnapshotInput extends Collection {
  widgetConfigs: readonly WidgetConfig[];
  isPremium: boolean;
  /** Epoch seconds, or null for no expiry. */
  premiumUntil: number | null;
  supportsLockScreen: boolean;
  /** Only its local calendar date matters. */
  now: Date;
}

interface BuildContext {
  collection: Collection;
  /** The hour index at the start of the local day. */
  firstHourIndex: number;
  texts: SnapshotText[];
  textIndexes: Map<string, number>;
}

function rotateArray<Item>(items: readonly Item[], startIndex: number): Item[] {
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/**
 * Returns the affirmations that `isIncluded` accepts, in collection order if they are within the
 * pool limits. Otherwise returns a window that starts 24 affirmations later each day, rotated so
 * that its first text is shown at midnight. Nothing after the window is measured.
 */
function selectPool(
  affirmations: readonly Affirmation[],
  isIncluded: (affirmation: Affirmation) => boolean,
  { fitAffirmation }: AffirmationFitter,
  firstHourIndex: number,
): FittedAffirmation[] {
  const pool: FittedAffirmation[] = [];
  let byteCount = 0;
  for (const affirmation of rotateArray(affirmations, firstHourIndex % affirmations.length)) {
    if (!isIncluded(affirmation)) continue;
    const fitted = fitAffirmation(affirmation);
    byteCount += fitted.byteCount;
    if (pool.length === MAX_POOL_SIZE || (pool.length > 0 && byteCount > MAX_POOL_BYTES)) {
      return rotateArray(pool, pool.length - (firstHourIndex % pool.length));
    }
    pool.push(fitted);
  }
  return affirmations.filter(isIncluded).map(fitAffirmation);
}

function createPoolEntry({ source, entry }: FittedAffirmation, context: BuildContext): PoolEntry {
  const textIndex = context.textIndexes.get(source.id) ?? context.texts.push(source) - 1;
  context.textIndexes.set(source.id, textIndex);
  return { textIndex, ...entry };
}

function buildLockedSlot(id: WidgetSlotId): SlotSnapshot {
  const { spec, textArea } = compileLockedSlot();
  return {
    id,
    kind: "lock-small",
    isLocked: true,
    spec,
    pool: [],
    placeholder: fitPlaceholder("Premium", textArea),
    placeholderLabel: "Unlock this slot with Mornleaf Premium",
  };
}

/** Prefers the texts that fit and that no slot pins, then all that fit, then the whole source. */
function selectSlotPool(
  config: WidgetConfig,
  fitter: AffirmationFitter,
  pinnedIds: ReadonlySet<string>,
  { collection, firstHourIndex }: BuildContext,
): FittedAffirmation[] {
  const { affirmations } = resolveSlotSource(config, collection);
  // Skipping a text that another slot pins would show the text after it for two hours in a row.
  const isUnpinned = (affirmation: Affirmation): boolean =>
    !pinnedIds.has(affirmation.id) && fitter.canFit(affirmation);
  const unpinnedPool = selectPool(affirmations, isUnpinned, fitter, firstHourIndex);
  if (unpinnedPool.length >= SMALL_LOCK_SLOT_IDS.length) return unpinnedPool;
  const fittingPool = selectPool(affirmations, fitter.canFit, fitter, firstHourIndex);
  if (fittingPool.length > 0) return fittingPool;
  return selectPool(affirmations, () => true, fitter, firstHourIndex);
}

function buildSlot(
  config: WidgetConfig,
  pinnedIds: ReadonlySet<string>,
  context: BuildContext,
): SlotSnapshot {
  const { spec, textArea } = compileWidget(config, config.kind);
  const pool = selectSlotPool(config, getAffirmationFitter(textArea), pinnedIds, context);
  return {
    id: config.id,
    kind: config.kind,
    isLocked: false,
    spec,
    pool: pool.map((fitted) => createPoolEntry(fitted, context)),
    placeholder: fitPlaceholder(EMPTY_WIDGET_MESSAGE, textArea),
    placeholderLabel: EMPTY_WIDGET_MESSAGE,
  };
}

export function buildWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const context: BuildContext = {
    collection: input,
    firstHourIndex: Math.floor(startOfDay(input.now).getTime() / 1000 / SECONDS_PER_HOUR),
    texts: [],
    textIndexes: new Map(),
  };

  function buildSlots(isPremium: boolean): SlotSnapshot[] {
    const slotIds = getAvailableSlotIds(input.supportsLockScreen);
    const configs = slotIds.map((id) => getEffectiveConfig(input.widgetConfigs, id, isPremium));
    const pinnedIds = new Set(configs.flatMap((config) => config?.affirmationId ?? []));
    const slots = slotIds.map((slotId, slotIndex) => {
      const config = configs[slotIndex];
      return {
        slot: config ? buildSlot(config, pinnedIds, context) : buildLockedSlot(slotId),
        slotIndex,
      };
    });
    // A pinned slot has one entry, so this puts pinned slots first and then the smallest pool.
    return slots
      .sort(
        (first, second) =>
          first.slot.pool.length - second.slot.pool.length || first.slotIndex - second.slotIndex,
      )
      .map(({ slot }) => slot);
  }

  return {
    version: WIDGET_SNAPSHOT_VERSION,
    freeSlots: buildSlots(false),
    premiumSlots: input.isPremium ? buildSlots(true) : null,
    premiumUntil: input.isPremium ? input.premiumUntil : null,
    texts: context.texts,
  };
}
