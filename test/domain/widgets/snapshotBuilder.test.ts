import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { startOfDay } from "date-fns/startOfDay";
import fc from "fast-check";

import { resolveSlotContents } from "@/domain/widgets/rotation";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { createWidgetDrawing } from "@/domain/widgets/widgetDrawing";
import { WIDGET_SLOT_IDS } from "@/domain/widgets/widgetSlots";
import {
  createAffirmations,
  createCategories,
  createNumberedAffirmations,
} from "@/test/helpers/records";
import {
  configsArbitrary,
  createSnapshot,
  getPoolTexts,
  getSlotContent,
  SNAPSHOT_TIME,
  textArbitrary,
} from "@/test/helpers/widgets";
import { getUtf8Size } from "@/utils/text";

const LONG_TEXT = "I can ask for help before I am at the end of my strength, and I can rest after.";

function getSmallPoolTexts(items, changes, categories = []) {
  const widgetConfigs = [createWidgetConfig("home-small", changes)];
  return getPoolTexts(
    createSnapshot({ affirmations: createAffirmations(items), categories, widgetConfigs }),
    "home-small",
  );
}

describe("sources", () => {
  test("favorites limits the pool to favorites", () => {
    expect(
      getSmallPoolTexts(["One", { text: "Two", isFavorite: true }], { rotateFrom: "favorites" }),
    ).toEqual(["Two"]);
  });

  test("a category limits the pool to its affirmations", () => {
    const items = ["One", { text: "Two", categoryId: "rest" }];
    expect(getSmallPoolTexts(items, { rotateFrom: "rest" }, createCategories(["Rest"]))).toEqual([
      "Two",
    ]);
  });

  test.each([
    ["an empty source", { rotateFrom: "favorites" }],
    ["a missing category", { rotateFrom: "missing" }],
    ["a missing pinned affirmation", { affirmationId: "missing" }],
  ])("%s falls back to all affirmations", (_, changes) => {
    expect(getSmallPoolTexts(["One", "Two"], changes)).toEqual(["One", "Two"]);
  });

  test("an empty collection shows the whole empty message in every design", () => {
    fc.assert(
      fc.property(configsArbitrary, (widgetConfigs) => {
        const contents = resolveSlotContents(createSnapshot({ widgetConfigs }), 0);
        const messages = contents.map(({ textBlock }) => textBlock.lines.join(" "));
        expect(new Set(messages)).toEqual(new Set(["Add an affirmation in the app"]));
      }),
    );
  });

  test("a slot leaves out the texts that do not fit it", () => {
    const snapshot = createSnapshot({ affirmations: createAffirmations(["Breathe", LONG_TEXT]) });
    expect(getPoolTexts(snapshot, "lock-small-1")).toEqual(["Breathe"]);
  });

  test("a text that the byte limit shortens does not count as fitting", () => {
    const affirmations = createAffirmations(["Breathe", `a${"\u0301".repeat(2000)}`]);
    expect(getPoolTexts(createSnapshot({ affirmations }), "home-medium")).toEqual(["Breathe"]);
  });

  test("a slot that no text fits shows an ellipsized one", () => {
    const snapshot = createSnapshot({ affirmations: createAffirmations([LONG_TEXT]) });
    expect(getSlotContent(snapshot, "lock-small-1").textBlock.lines.at(-1)).toMatch(/…$/);
  });
});

describe("without premium", () => {
  const affirmations = createAffirmations(["One", "Two", "Three"]);

  test("the snapshot is the same for any saved designs", () => {
    const expectedSnapshot = createSnapshot({ affirmations, isPremium: false });
    fc.assert(
      fc.property(configsArbitrary, (widgetConfigs) => {
        expect(createSnapshot({ affirmations, widgetConfigs, isPremium: false })).toEqual(
          expectedSnapshot,
        );
      }),
    );
  });

  test.each([
    ["home-small", "home-medium"],
    ["lock-small-1", "lock-inline"],
    ["lock-small-1", "lock-rect"],
  ])("the source of %s drives %s", (sourceSlotId, slotId) => {
    const widgetConfigs = [createWidgetConfig(sourceSlotId, { affirmationId: "affirmation-1" })];
    expect(
      getPoolTexts(createSnapshot({ affirmations, widgetConfigs, isPremium: false }), slotId),
    ).toEqual(["Two"]);
  });

  test("slots 2 to 4 are locked", () => {
    const { freeSlots } = createSnapshot({ affirmations, isPremium: false });
    expect(freeSlots.filter((slot) => slot.isLocked).map((slot) => slot.id)).toEqual([
      "lock-small-2",
      "lock-small-3",
      "lock-small-4",
    ]);
  });
});

describe("capped pools", () => {
  const affirmations = createNumberedAffirmations(480);

  test("two times on one date give equal snapshots", () => {
    const laterSnapshot = createSnapshot({ affirmations, now: addHours(SNAPSHOT_TIME, 14) });
    expect(laterSnapshot).toEqual(createSnapshot({ affirmations }));
  });

  test("a pool of ordinary sentences holds three days of rotation", () => {
    const items = Array.from({ length: 100 }, (_, index) => ({
      id: String(index).padStart(36, "0"),
      text: "I can move slowly and still arrive where I need to be.",
    }));
    expect(getSmallPoolTexts(items, {})).toHaveLength(72);
  });

  test("a daily sync shows all 480 affirmations in 20 days", () => {
    const shownIds = new Set();
    for (let day = 0; day < 20; day += 1) {
      const now = startOfDay(addDays(SNAPSHOT_TIME, day));
      const snapshot = createSnapshot({ affirmations, now, supportsLockScreen: false });
      for (let hour = 0; hour < 24; hour += 1) {
        shownIds.add(getSlotContent(snapshot, "home-small", addHours(now, hour)).affirmationId);
      }
    }
    expect(shownIds.size).toBe(480);
  });

  test.each([
    ["short texts", "Calm"],
    ["280 ideographs", "静".repeat(280)],
    ["280 emoji families", "👩‍👩‍👧‍👦".repeat(280)],
    ["letters that triple in upper case", `ΐ${"\u0301".repeat(17)}`.repeat(280)],
    ["escaped characters", '"\\'.repeat(140)],
  ])("the snapshot is under 256 KB with a separate source of %s for each slot", (_, text) => {
    const categories = createCategories([...WIDGET_SLOT_IDS]);
    const items = Array.from({ length: 800 }, (_item, index) => ({
      id: String(index).padStart(64, "0"),
      text,
      categoryId: categories[index % categories.length].id,
    }));
    const design = {
      surface: "glass",
      layout: "poster",
      glyph: "butterfly",
      lockStyle: "capitals",
    };
    const widgetConfigs = WIDGET_SLOT_IDS.map((id) =>
      createWidgetConfig(id, { ...design, rotateFrom: id }),
    );
    const snapshot = createSnapshot({
      affirmations: createAffirmations(items),
      categories,
      widgetConfigs,
    });
    expect(getUtf8Size(JSON.stringify(snapshot))).toBeLessThan(256 * 1024);
  });
});

test("replaces a lone surrogate", () => {
  expect(getSmallPoolTexts(["Calm \uD83C"], {})).toEqual(["Calm \uFFFD"]);
});

test("no line splits a surrogate pair", () => {
  fc.assert(
    fc.property(textArbitrary, configsArbitrary, (text, widgetConfigs) => {
      const snapshot = createSnapshot({ affirmations: createAffirmations([text]), widgetConfigs });
      const lines = resolveSlotContents(snapshot, 0).flatMap(({ textBlock }) => textBlock.lines);
      expect(lines.filter((line) => !line.isWellFormed())).toEqual([]);
    }),
  );
});

test("the Builder's drawing equals what the serialized snapshot resolves to", () => {
  fc.assert(
    fc.property(textArbitrary, configsArbitrary, (text, widgetConfigs) => {
      const affirmations = createAffirmations([text]);
      const snapshot = JSON.parse(JSON.stringify(createSnapshot({ affirmations, widgetConfigs })));
      for (const config of widgetConfigs) {
        const { spec, textBlock } = getSlotContent(snapshot, config.id);
        const expectedDrawing = createWidgetDrawing(config, config.kind, affirmations[0]);
        expect(JSON.stringify({ spec, textBlock })).toBe(JSON.stringify(expectedDrawing));
      }
    }),
    { numRuns: 40 },
  );
});

test("stores a text once however many slots use it", () => {
  expect(createSnapshot({ affirmations: createAffirmations(["Calm"]) }).texts).toEqual([
    { id: "affirmation-0", text: "Calm" },
  ]);
});

test("holds only the Home Screen slots without Lock Screen support", () => {
  const { freeSlots } = createSnapshot({ supportsLockScreen: false });
  expect(freeSlots.map((slot) => slot.id)).toEqual(["home-small", "home-medium"]);
});
