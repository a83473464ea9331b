import { appendAffirmations } from "@/domain/collection/affirmation";
import { buildWidgetSnapshot, type SnapshotInput } from "@/domain/widgets/snapshotBuilder";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { WIDGET_SLOT_IDS, type WidgetSlotId } from "@/domain/widgets/widgetSlots";
import type { WidgetSnapshot } from "@/domain/widgets/widgetSnapshot";

const SAMPLE_TEXTS: Record<WidgetSlotId, string> = {
  "home-small": "I am calm, and I have time.",
  "home-medium": "I can move slowly and still arrive where I need to be.",
  "lock-inline": "I begin again",
  "lock-rect": "I meet today with an open heart.",
  "lock-small-1": "I am enough",
  "lock-small-2": "Breathe",
  "lock-small-3": "One step today",
  "lock-small-4": "Be here",
};

/** Premium is on so that no slot is locked: the widget does not know the user's entitlement. */
const EMPTY_INPUT: SnapshotInput = {
  affirmations: [],
  categories: [],
  widgetConfigs: [],
  isPremium: true,
  premiumUntil: null,
  supportsLockScreen: true,
  now: new Date("2027-01-01T12:00:00Z"),
};

function buildSampleSnapshot(): WidgetSnapshot {
  const additions = WIDGET_SLOT_IDS.map((id) => ({
    id,
    text: SAMPLE_TEXTS[id],
    categoryId: null,
    source: "user" as const,
  }));
  return buildWidgetSnapshot({
    ...EMPTY_INPUT,
    affirmations: appendAffirmations([], additions, EMPTY_INPUT.now),
    widgetConfigs: WIDGET_SLOT_IDS.map((id) => createWidgetConfig(id, { affirmationId: id })),
  });
}

/** `empty` replaces a missing or unusable snapshot, and `sample` fills the widget gallery. */
export const BUNDLED_SNAPSHOTS = {
  empty: buildWidgetSnapshot(EMPTY_INPUT),
  sample: buildSampleSnapshot(),
};
