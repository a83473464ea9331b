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
