import type { HorizontalAlignment, RenderSpec, TextBlock } from "./renderSpec";
import type { WidgetKind, WidgetSlotId } from "./widgetSlots";

export const WIDGET_SNAPSHOT_VERSION = 1;

export const EMPTY_WIDGET_MESSAGE = "Add an affirmation in the app";

export interface SnapshotText {
  /** The affirmation that a tap opens. */
  id: string;
  /** Also the accessibility label. */
  text: string;
}

export interface PoolEntry {
  /** An integer index into `WidgetSnapshot.texts`. */
  textIndex: number;
  /** Drawn instead of the text when it is uppercased, quoted or ellipsized. Otherwise absent. */
  displayText?: string;
  /** The integer [start, end) UTF-16 offsets of each line in `displayText`, or else in the text. */
  lineRanges: [number, number][];
  fontSize: number;
  alignment: HorizontalAlignment;
}

export interface SlotSnapshot {
  id: WidgetSlotId;
  kind: WidgetKind;
  /** A locked slot has an empty pool, and a tap on it opens the Paywall. */
  isLocked: boolean;
  spec: RenderSpec;
  /** A pinned slot has one entry. */
  pool: PoolEntry[];
  /** Drawn when `pool` is empty: the empty message, or the caption of a locked slot. */
  placeholder: TextBlock;
  placeholderLabel: string;
}

/**
 * Everything that the widgets draw, with well-formed strings only. Both slot lists are in
 * resolution order. On Android they hold only the Home Screen slots.
 */
export interface WidgetSnapshot {
  /** An integer. */
  version: number;
  texts: SnapshotText[];
  freeSlots: SlotSnapshot[];
  /** Null without premium. */
  premiumSlots: SlotSnapshot[] | null;
  /** Integer epoch seconds from which `freeSlots` applies, or null if `premiumSlots` never expires. */
  premiumUntil: number | null;
}
