/** These ids are also the WidgetKit kind names, which must never change after release. */
export const WIDGET_SLOT_IDS = [
  "home-small",
  "home-medium",
  "lock-inline",
  "lock-rect",
  "lock-small-1",
  "lock-small-2",
  "lock-small-3",
  "lock-small-4",
] as const;

export type WidgetSlotId = (typeof WIDGET_SLOT_IDS)[number];

export const WIDGET_KINDS = [
  "home-small",
  "home-medium",
  "lock-rect",
  "lock-inline",
  "lock-small",
] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

interface WidgetSlot {
  kind: WidgetKind;
  /** The 1-based number of the slot among those of its kind. */
  slot: number;
  /** The slot whose source this one uses without premium, or null if it is locked. */
  freeSourceSlotId: WidgetSlotId | null;
}

export const WIDGET_SLOTS: Record<WidgetSlotId, WidgetSlot> = {
  "home-small": { kind: "home-small", slot: 1, freeSourceSlotId: "home-small" },
  "home-medium": { kind: "home-medium", slot: 1, freeSourceSlotId: "home-small" },
  "lock-inline": { kind: "lock-inline", slot: 1, freeSourceSlotId: "lock-small-1" },
  "lock-rect": { kind: "lock-rect", slot: 1, freeSourceSlotId: "lock-small-1" },
  "lock-small-1": { kind: "lock-small", slot: 1, freeSourceSlotId: "lock-small-1" },
  "lock-small-2": { kind: "lock-small", slot: 2, freeSourceSlotId: null },
  "lock-small-3": { kind: "lock-small", slot: 3, freeSourceSlotId: null },
  "lock-small-4": { kind: "lock-small", slot: 4, freeSourceSlotId: null },
};

export function isHomeKind(kind: WidgetKind): boolean {
  return kind === "home-small" || kind === "home-medium";
}

export function getAvailableSlotIds(supportsLockScreen: boolean): WidgetSlotId[] {
  return WIDGET_SLOT_IDS.filter((id) => supportsLockScreen || isHomeKind(WIDGET_SLOTS[id].kind));
}

/** Returns the slot whose stored config holds the source of `slotId`. */
export function getSourceSlotId(slotId: WidgetSlotId, isPremium: boolean): WidgetSlotId {
  return isPremium ? slotId : (WIDGET_SLOTS[slotId].freeSourceSlotId ?? slotId);
}

export const SMALL_LOCK_SLOT_IDS = WIDGET_SLOT_IDS.filter(
  (id) => WIDGET_SLOTS[id].kind === "lock-small",
);

/** In the order in which the app lists them. */
export const HOME_SLOT_IDS: readonly WidgetSlotId[] = ["home-medium", "home-small"];
export const LOCK_SLOT_IDS: readonly WidgetSlotId[] = [
  ...SMALL_LOCK_SLOT_IDS,
  "lock-rect",
  "lock-inline",
];

/** Returns the other slots that can take the design of `slotId`. */
export function getCompatibleSlotIds(slotId: WidgetSlotId): WidgetSlotId[] {
  const groups = [HOME_SLOT_IDS, LOCK_SLOT_IDS.filter((id) => id !== "lock-inline")];
  return groups.find((group) => group.includes(slotId))?.filter((id) => id !== slotId) ?? [];
}
