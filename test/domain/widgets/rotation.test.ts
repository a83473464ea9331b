import { addHours } from "date-fns/addHours";
import fc from "fast-check";

import { resolveSlotContents } from "@/domain/widgets/rotation";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { SMALL_LOCK_SLOT_IDS } from "@/domain/widgets/widgetSlots";
import { createAffirmations } from "@/test/helpers/records";
import {
  configsArbitrary,
  createSnapshot,
  getSlotContent,
  SNAPSHOT_TIME,
  textArbitrary,
} from "@/test/helpers/widgets";

const epochSecondsArbitrary = fc.integer({ min: 1_700_000_000, max: 2_000_000_000 });

function createShortAffirmations(affirmationCount) {
  return createAffirmations(
    Array.from({ length: affirmationCount }, (_, index) => `Calm ${index}`),
  );
}

function listShownIds(snapshot, slotId, hourCount) {
  return Array.from(
    { length: hourCount },
    (_, hour) => getSlotContent(snapshot, slotId, addHours(SNAPSHOT_TIME, hour)).affirmationId,
  );
}

test("a slot shows every text of its pool once before repeating", () => {
  const snapshot = createSnapshot({ affirmations: createShortAffirmations(10) });
  expect(new Set(listShownIds(snapshot, "home-small", 10)).size).toBe(10);
});

test("a pinned slot shows the same text in every hour", () => {
  const snapshot = createSnapshot({
    affirmations: createShortAffirmations(10),
    widgetConfigs: [createWidgetConfig("lock-rect", { affirmationId: "affirmation-3" })],
  });
  expect(new Set(listShownIds(snapshot, "lock-rect", 10))).toEqual(new Set(["affirmation-3"]));
});

test("a rotating slot skips the text that another slot pins", () => {
  const snapshot = createSnapshot({
    affirmations: createShortAffirmations(10),
    widgetConfigs: [createWidgetConfig("lock-small-4", { affirmationId: "affirmation-3" })],
  });
  expect(listShownIds(snapshot, "home-small", 10)).not.toContain("affirmation-3");
});

test("a rotating slot changes every hour although another slot pins one of its texts", () => {
  const snapshot = createSnapshot({
    affirmations: createShortAffirmations(10),
    widgetConfigs: [createWidgetConfig("home-medium", { affirmationId: "affirmation-3" })],
  });
  expect(new Set(listShownIds(snapshot, "home-small", 9)).size).toBe(9);
});

test("the four small slots differ in every hour with only four affirmations", () => {
  const snapshot = createSnapshot({ affirmations: createShortAffirmations(4) });
  fc.assert(
    fc.property(epochSecondsArbitrary, (epochSeconds) => {
      const time = new Date(epochSeconds * 1000);
      const ids = SMALL_LOCK_SLOT_IDS.map(
        (slotId) => getSlotContent(snapshot, slotId, time).affirmationId,
      );
      expect(new Set(ids).size).toBe(4);
    }),
  );
});

test("a slot repeats an earlier slot's text only when its whole pool is taken", () => {
  const textsArbitrary = fc.array(textArbitrary, { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(
      textsArbitrary,
      configsArbitrary,
      epochSecondsArbitrary,
      (texts, widgetConfigs, epochSeconds) => {
        const snapshot = createSnapshot({ affirmations: createAffirmations(texts), widgetConfigs });
        const shownIds = resolveSlotContents(snapshot, epochSeconds).map(
          (content) => content.affirmationId,
        );
        const avoidableRepeats = snapshot.premiumSlots.filter(({ pool }, index) => {
          const takenIds = shownIds.slice(0, index);
          const hasUnusedText = pool.some(
            ({ textIndex }) => !takenIds.includes(snapshot.texts[textIndex].id),
          );
          return hasUnusedText && takenIds.includes(shownIds[index]);
        });
        expect(avoidableRepeats).toEqual([]);
      },
    ),
    { numRuns: 60 },
  );
});

test.each([
  [-1, false],
  [0, true],
])("%i seconds from premiumUntil, slot 2 has isLocked %s", (offsetSeconds, expectedIsLocked) => {
  const premiumUntil = SNAPSHOT_TIME.getTime() / 1000;
  const snapshot = createSnapshot({ affirmations: createShortAffirmations(4), premiumUntil });
  const time = new Date((premiumUntil + offsetSeconds) * 1000);
  expect(getSlotContent(snapshot, "lock-small-2", time).isLocked).toBe(expectedIsLocked);
});
