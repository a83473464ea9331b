/** The reference for the Swift and Kotlin cores, which implement the same rules. */
import type { RenderSpec, TextBlock } from "./renderSpec";
import type { WidgetSlotId } from "./widgetSlots";
import type { PoolEntry, SlotSnapshot, SnapshotText, WidgetSnapshot } from "./widgetSnapshot";

export const SECONDS_PER_HOUR = 3600;

export interface SlotContent {
  slotId: WidgetSlotId;
  isLocked: boolean;
  /** Null when the slot shows its placeholder. */
  affirmationId: string | null;
  accessibilityLabel: string;
  spec: RenderSpec;
  textBlock: TextBlock;
}

interface Selection {
  slot: SlotSnapshot;
  entry: PoolEntry | undefined;
}

function getActiveSlots(snapshot: WidgetSnapshot, epochSeconds: number): SlotSnapshot[] {
  const { freeSlots, premiumSlots, premiumUntil } = snapshot;
  const isExpired = premiumUntil !== null && epochSeconds >= premiumUntil;
  return premiumSlots === null || isExpired ? freeSlots : premiumSlots;
}

function findUnusedEntry(entries: PoolEntry[], selections: Selection[]): PoolEntry | undefined {
  return entries.find(({ textIndex }) =>
    selections.every(({ entry }) => entry?.textIndex !== textIndex),
  );
}

/**
 * Searches the pool cyclically from `hourIndex mod pool.length` for a text that no earlier slot
 * shows, then for one that no earlier slot of the same kind shows, and otherwise takes the first.
 */
function selectEntry(
  { pool, kind }: SlotSnapshot,
  hourIndex: number,
  selections: Selection[],
): PoolEntry | undefined {
  if (pool.length === 0) return undefined;
  const startIndex = hourIndex % pool.length;
  const entries = [...pool.slice(startIndex), ...pool.slice(0, startIndex)];
  const sameKindSelections = selections.filter(({ slot }) => slot.kind === kind);
  return (
    findUnusedEntry(entries, selections) ??
    findUnusedEntry(entries, sameKindSelections) ??
    entries[0]
  );
}

function getSlotContent({ slot, entry }: Selection, texts: SnapshotText[]): SlotContent {
  const { id: slotId, isLocked, spec, placeholder, placeholderLabel } = slot;
  const source = entry && texts[entry.textIndex];
  if (!entry || !source) {
    return {
      slotId,
      isLocked,
      spec,
      affirmationId: null,
      accessibilityLabel: placeholderLabel,
      textBlock: placeholder,
    };
  }
  const { displayText = source.text, lineRanges, fontSize, alignment } = entry;
  const lines = lineRanges.map(([start, end]) => displayText.slice(start, end));
  return {
    slotId,
    isLocked,
    spec,
    affirmationId: source.id,
    accessibilityLabel: source.text,
    textBlock: { lines, fontSize, alignment },
  };
}

/** Returns what each slot shows at `epochSeconds`, in resolution order. */
export function resolveSlotContents(snapshot: WidgetSnapshot, epochSeconds: number): SlotContent[] {
  const hourIndex = Math.floor(epochSeconds / SECONDS_PER_HOUR);
  const selections: Selection[] = [];
  for (const slot of getActiveSlots(snapshot, epochSeconds)) {
    selections.push({ slot, entry: selectEntry(slot, hourIndex, selections) });
  }
  return selections.map((selection) => getSlotContent(selection, snapshot.texts));
}
