import fc from "fast-check";

import { SERIF_FONTS } from "@/constants/fonts";
import { WIDGET_GLYPHS } from "@/constants/widgetGlyphs";
import { resolveSlotContents } from "@/domain/widgets/rotation";
import { buildWidgetSnapshot } from "@/domain/widgets/snapshotBuilder";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import {
  GRADIENT_TYPES,
  LOCK_STYLES,
  WIDGET_LAYOUTS,
  WIDGET_SURFACES,
  WIDGET_TEXT_SIZES,
} from "@/domain/widgets/widgetDesign";
import { WIDGET_KINDS, WIDGET_SLOT_IDS } from "@/domain/widgets/widgetSlots";

export const SNAPSHOT_TIME = new Date(2027, 0, 11, 9, 41);

/** Builds the snapshot of an iPhone with premium that never expires, unless `input` differs. */
export function createSnapshot(input) {
  return buildWidgetSnapshot({
    affirmations: [],
    categories: [],
    widgetConfigs: [],
    isPremium: true,
    premiumUntil: null,
    supportsLockScreen: true,
    now: SNAPSHOT_TIME,
    ...input,
  });
}

export function getSlotContent(snapshot, slotId, time = SNAPSHOT_TIME) {
  return resolveSlotContents(snapshot, time.getTime() / 1000).find(
    (content) => content.slotId === slotId,
  );
}

/** Returns the texts of a slot's pool, from the premium variant if the snapshot has one. */
export function getPoolTexts(snapshot, slotId) {
  const { pool } = (snapshot.premiumSlots ?? snapshot.freeSlots).find(({ id }) => id === slotId);
  return pool.map(({ textIndex }) => snapshot.texts[textIndex].text);
}

export const colorArbitrary = fc
  .array(fc.integer({ min: 0, max: 255 }), { minLength: 3, maxLength: 3 })
  .map(
    (channels) => `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`,
  );

/** A design with the automatic text color. */
export const designArbitrary = fc.record({
  layout: fc.constantFrom(...WIDGET_LAYOUTS),
  surface: fc.constantFrom(...WIDGET_SURFACES),
  colors: fc.array(colorArbitrary, { minLength: 1, maxLength: 3 }),
  glyph: fc.option(fc.constantFrom(...WIDGET_GLYPHS.map(({ id }) => id)), { freq: 2 }),
  textSize: fc.constantFrom(...WIDGET_TEXT_SIZES),
  lockStyle: fc.constantFrom(...LOCK_STYLES),
  gradientType: fc.constantFrom(...GRADIENT_TYPES),
  gradientAngle: fc.integer({ min: 0, max: 360 }),
  textColor: fc.constant(null),
  font: fc.constantFrom(...SERIF_FONTS),
  isItalic: fc.boolean(),
});

export const kindArbitrary = fc.constantFrom(...WIDGET_KINDS);

/** One config for each slot, rotating through all affirmations. */
export const configsArbitrary = fc.tuple(
  ...WIDGET_SLOT_IDS.map((slotId) =>
    designArbitrary.map((design) => createWidgetConfig(slotId, design)),
  ),
);

const WORDS = [
  "I",
  "am",
  "calm,",
  "Wholehearted",
  "straße",
  "我很平静。",
  "هادئ",
  "🌱",
  "👩‍👩‍👧‍👦",
  "\n",
  "W".repeat(30),
];

export const textArbitrary = fc
  .oneof(
    fc
      .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 40, size: "max" })
      .map((words) => words.join(" ")),
    fc.lorem({ maxCount: 8 }),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 280, size: "max" }),
  )
  .map((text) => text.trim())
  .filter((text) => text !== "");
