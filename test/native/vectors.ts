/** The snapshots that both cores receive, built by the app's own TypeScript implementation. */
import { WIDGET_GLYPHS } from "@/constants/widgetGlyphs";
import { SECONDS_PER_HOUR } from "@/domain/widgets/rotation";
import { buildWidgetSnapshot } from "@/domain/widgets/snapshotBuilder";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { LOCK_STYLES, WIDGET_LAYOUTS, WIDGET_TEXT_SIZES } from "@/domain/widgets/widgetDesign";
import { WIDGET_PRESETS } from "@/domain/widgets/widgetPresets";
import { WIDGET_SLOT_IDS } from "@/domain/widgets/widgetSlots";
import { WIDGET_SNAPSHOT_VERSION } from "@/domain/widgets/widgetSnapshot";
import { BUNDLED_SNAPSHOTS } from "@/scripts/bundledSnapshots";
import { createAffirmations, createNumberedAffirmations } from "@/test/helpers/records";

const NOW = new Date("2027-03-01T09:20:00Z");
const START_TIME = NOW.getTime() / 1000;
const LAPSE_TIME = START_TIME + 5 * SECONDS_PER_HOUR + 7;
const YEAR_2040_TIME = Date.UTC(2040, 0, 1) / 1000;

const SCRIPT_TEXTS = {
  emoji: ["I am loved 👨‍👩‍👧‍👦 and at home 🏳️‍🌈 here 👍🏽", "🌱".repeat(280), "🇯🇵🇧🇷 ☀️"],
  CJK: ["我值得被爱，也值得拥有平静而丰盛的每一天。", "𠮷".repeat(200), "나는 충분하다", "深呼吸"],
  Arabic: ["أنا أستحق الحب والسلام في كل يوم من أيام حياتي", "أَنَا بِخَيْرٍ", "أتنفس 3 مرات"],
  "escaped and combining characters": ['"Yes" \\ <b>&</b> %@ %s', "Cafe\u0301\nStraße\u2028ok"],
};

function createHourlyTimes(hourCount: number) {
  return Array.from({ length: hourCount }, (_, index) => START_TIME + index * SECONDS_PER_HOUR);
}

function createSnapshot(overrides = {}) {
  return buildWidgetSnapshot({
    affirmations: createNumberedAffirmations(3),
    categories: [],
    widgetConfigs: [],
    isPremium: true,
    premiumUntil: null,
    supportsLockScreen: true,
    now: NOW,
    ...overrides,
  });
}

function createConfigs(changes) {
  return WIDGET_SLOT_IDS.map((slotId) => createWidgetConfig(slotId, changes));
}

function createVector(name: string, snapshot, times = [START_TIME]) {
  return { name, snapshot, times };
}

function createDesignVector(name: string, design) {
  return createVector(`draws ${name}`, createSnapshot({ widgetConfigs: createConfigs(design) }));
}

const mixedSourceSnapshot = createSnapshot({
  affirmations: createAffirmations(
    Array.from({ length: 23 }, (_, index) => ({ text: `Day ${index}`, isFavorite: index < 3 })),
  ),
  widgetConfigs: [
    createWidgetConfig("home-medium", { affirmationId: "affirmation-1" }),
    ...createConfigs({ rotateFrom: "favorites" }).filter(({ kind }) => kind === "lock-small"),
  ],
});

const lapsingSnapshot = createSnapshot({
  widgetConfigs: createConfigs(WIDGET_PRESETS[0].design),
  premiumUntil: LAPSE_TIME,
});

export const VALID_VECTORS = [
  createVector(
    "rotates pinned, favorite and all sources for 60 days",
    mixedSourceSnapshot,
    createHourlyTimes(60 * 24),
  ),
  ...[0, 1, 2, 4, 9, 500].map((affirmationCount) =>
    createVector(
      `rotates a collection of ${affirmationCount}`,
      createSnapshot({ affirmations: createNumberedAffirmations(affirmationCount) }),
      createHourlyTimes(96),
    ),
  ),
  createVector("rotates after 32-bit time ends", mixedSourceSnapshot, [YEAR_2040_TIME]),
  createVector("keeps premium before premiumUntil", lapsingSnapshot, [LAPSE_TIME - 1, START_TIME]),
  createVector("falls back from premiumUntil", lapsingSnapshot, [LAPSE_TIME, YEAR_2040_TIME]),
  createVector("locks slots 2 to 4 without premium", createSnapshot({ isPremium: false })),
  createVector("reads a Home Screen snapshot", createSnapshot({ supportsLockScreen: false })),
  createVector(
    "percent-encodes the affirmation id in the link",
    createSnapshot({ affirmations: createAffirmations([{ id: "a b/c?d#e%f+é🌱" }]) }),
  ),
  ...Object.entries(SCRIPT_TEXTS).map(([script, texts]) =>
    createVector(
      `splits lines of ${script}`,
      createSnapshot({
        affirmations: createAffirmations(texts),
        widgetConfigs: WIDGET_SLOT_IDS.map((slotId, index) =>
          createWidgetConfig(slotId, { affirmationId: `affirmation-${index % texts.length}` }),
        ),
      }),
    ),
  ),
  ...Object.entries(BUNDLED_SNAPSHOTS).map(([name, snapshot]) =>
    createVector(`reads the bundled ${name} snapshot`, snapshot, [0]),
  ),
  ...WIDGET_PRESETS.map(({ id, design }) => createDesignVector(`the preset ${id}`, design)),
  ...WIDGET_LAYOUTS.map((layout) => createDesignVector(`the layout ${layout}`, { layout })),
  ...LOCK_STYLES.map((lockStyle) => createDesignVector(`the style ${lockStyle}`, { lockStyle })),
  ...WIDGET_TEXT_SIZES.map((textSize) => createDesignVector(`the size ${textSize}`, { textSize })),
  ...WIDGET_GLYPHS.map(({ id }) => createDesignVector(`the glyph ${id}`, { glyph: id })),
];

const validJson = JSON.stringify(lapsingSnapshot);

/** Files that a core must refuse, so that the widget draws the bundled empty snapshot. */
export const INVALID_VECTORS = Object.entries({
  "an empty file": "",
  "a truncated file": validJson.slice(0, validJson.length / 2),
  "a JSON array": "[]",
  "a newer version": JSON.stringify({ ...lapsingSnapshot, version: WIDGET_SNAPSHOT_VERSION + 1 }),
  "a missing field": JSON.stringify({ ...lapsingSnapshot, texts: undefined }),
  "an unknown font face": validJson.replace(/"fontFace":"\w+"/, '"fontFace":"script"'),
  "an unknown paint type": validJson.replace('"type":"linear"', '"type":"conic"'),
  "a named color": validJson.replace(/"#\w{6}"/, '"red"'),
  "a gradient without stops": validJson.replace(/"stops":\[.*?\]/, '"stops":[]'),
  "a path command without values": validJson.replace(/"M","values":\[.*?\]/, '"M","values":[]'),
  "a negative line offset": validJson.replace('"lineRanges":[[0', '"lineRanges":[[-1'),
}).map(([name, json]) => ({ name: `refuses ${name}`, json }));
