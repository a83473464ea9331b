import fc from "fast-check";

import { createSentenceGenerator } from "@/dev/sampleData/generatedText";
import { layOutCloud } from "@/domain/cloud/cloudLayout";
import { getMotionWeights, getPhrasePath, getPhrasePosition } from "@/domain/cloud/cloudMotion";
import { dropPhrase } from "@/domain/cloud/phraseDrop";
import { createAffirmations } from "@/test/helpers/records";

/** The area between the header and the footer at 360x640, 390x844 and 430x932. */
const STAGE_SIZES = [
  { width: 360, height: 447 },
  { width: 390, height: 651 },
  { width: 430, height: 739 },
];
const STANDARD_STAGE = STAGE_SIZES[1];
const LAYOUT_COUNT = 1000;
const SAMPLES_PER_CYCLE = 56;
const EPSILON = 1e-6;
const WEIGHT_SAMPLES = [
  getMotionWeights("drift"),
  getMotionWeights("swirl"),
  { drift: 0.5, swirl: 0.5 },
];
const EDGE_TEXTS = ["Yes", "Breathe", "W".repeat(280), "平静".repeat(60), "🌱".repeat(40), "a\nb"];

const textArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.nat().map((seed) => createSentenceGenerator(seed)()) },
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_TEXTS.slice(0, 2), "I trust my pace") },
  { weight: 1, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
);
const inputArbitrary = fc.record({
  affirmations: fc
    .array(fc.record({ text: textArbitrary, isFavorite: fc.boolean() }), {
      minLength: 1,
      maxLength: 40,
      size: "max",
    })
    .map(createAffirmations),
  fontScale: fc.constantFrom(0.85, 1, 1, 1, 2),
  seed: fc.nat(),
});

function layOutTexts(texts, options = {}) {
  const defaults = { stageSize: STANDARD_STAGE, fontScale: 1, seed: 1 };
  return layOutCloud(createAffirmations(texts), { ...defaults, ...options });
}

function hasOverlap(first, second) {
  return (
    first.x + first.width > second.x + EPSILON &&
    second.x + second.width > first.x + EPSILON &&
    first.y + first.height > second.y + EPSILON &&
    second.y + second.height > first.y + EPSILON
  );
}

function isOutsideStage({ x, y, width, height }, stageSize) {
  return (
    Math.min(x, y) < -EPSILON ||
    x + width > stageSize.width + EPSILON ||
    y + height > stageSize.height + EPSILON
  );
}

function countViolations(boxes, stageSize) {
  return boxes.filter(
    (box, index) =>
      isOutsideStage(box, stageSize) ||
      boxes.some((other, otherIndex) => otherIndex < index && hasOverlap(box, other)),
  ).length;
}

function countViolationsInCycle(phrases, stageSize) {
  const paths = phrases.map((phrase) => getPhrasePath(phrase, phrases, stageSize));
  let violationCount = countViolations(phrases, stageSize);
  for (const weights of WEIGHT_SAMPLES) {
    for (let sample = 0; sample < SAMPLES_PER_CYCLE; sample += 1) {
      const boxes = phrases.map(({ width, height }, index) => {
        const { x, y } = getPhrasePosition(paths[index], weights, sample / SAMPLES_PER_CYCLE);
        return { x, y, width, height };
      });
      violationCount += countViolations(boxes, stageSize);
    }
  }
  return violationCount;
}

describe.each(STAGE_SIZES)("on a stage of $width x $height", (stageSize) => {
  test("no box overlaps or leaves the stage in 1,000 layouts through a motion cycle", () => {
    fc.assert(
      fc.property(inputArbitrary, ({ affirmations, ...options }) => {
        const phrases = layOutCloud(affirmations, { ...options, stageSize });
        expect(countViolationsInCycle(phrases, stageSize)).toBe(0);
      }),
      { numRuns: LAYOUT_COUNT },
    );
  });

  test("no box overlaps or leaves the stage after any sequence of drops", () => {
    const coordinate = fc.integer({ min: -100, max: 900 });
    const drops = fc.array(fc.record({ index: fc.nat(), x: coordinate, y: coordinate }));
    fc.assert(
      fc.property(inputArbitrary, drops, ({ affirmations, ...options }, moves) => {
        let phrases = layOutCloud(affirmations, { ...options, stageSize });
        for (const { index, ...position } of moves) {
          phrases = dropPhrase(phrases, phrases[index % phrases.length].id, position, stageSize);
          expect(countViolations(phrases, stageSize)).toBe(0);
        }
        expect(countViolationsInCycle(phrases, stageSize)).toBe(0);
      }),
      { numRuns: 200 },
    );
  });
});

test("no font size is under 15 pt", () => {
  fc.assert(
    fc.property(inputArbitrary, ({ affirmations, ...options }) => {
      const phrases = layOutCloud(affirmations, { ...options, stageSize: STAGE_SIZES[0] });
      expect(Math.min(...phrases.map(({ fontSize }) => fontSize))).toBeGreaterThanOrEqual(15);
    }),
  );
});

test("the placed phrases are a non-empty prefix of the input", () => {
  fc.assert(
    fc.property(inputArbitrary, ({ affirmations, ...options }) => {
      const phrases = layOutCloud(affirmations, { ...options, stageSize: STAGE_SIZES[0] });
      const expectedIds = affirmations.slice(0, Math.max(1, phrases.length)).map(({ id }) => id);
      expect(new Set(phrases.map(({ id }) => id))).toEqual(new Set(expectedIds));
    }),
  );
});

test("places 30 of 100 short affirmations", () => {
  expect(layOutTexts(Array(100).fill("Calm"))).toHaveLength(30);
});

test("shrinks the text of a small source until all of it fits", () => {
  const texts = Array(9).fill("I can move slowly and still arrive where I need to be.");
  expect(layOutTexts(texts)).toHaveLength(9);
});

test("sets some short phrases of a full cloud at 24 pt or more", () => {
  const phrases = layOutTexts(Array(30).fill("I trust my pace"));
  expect(phrases.filter(({ fontSize }) => fontSize >= 24).length).toBeGreaterThanOrEqual(3);
});

test("places no phrase for an empty source", () => {
  expect(layOutTexts([])).toEqual([]);
});

test("centers a single phrase", () => {
  const [{ x, y, width, height }] = layOutTexts(["I am enough"]);
  expect(Math.abs(x + width / 2 - STANDARD_STAGE.width / 2)).toBeLessThanOrEqual(1);
  expect(Math.abs(y + height / 2 - STANDARD_STAGE.height / 2)).toBeLessThanOrEqual(1);
});

test("wraps a sentence without losing a word", () => {
  const text = "I can move slowly and still arrive where I need to be.";
  const [{ lines }] = layOutTexts([text]);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(" ")).toBe(text);
});

test("ends a text that needs more lines than it may have with an ellipsis", () => {
  const [{ lines }] = layOutTexts(Array(30).fill("I keep going. ".repeat(19).trim()));
  expect(lines).toHaveLength(3);
  expect(lines[2]).toMatch(/(I|keep|going\.)…$/);
});

test("doubles the font size at a fontScale of 2", () => {
  const [standard] = layOutTexts(["Yes"]);
  const [enlarged] = layOutTexts(["Yes"], { fontScale: 2 });
  expect(enlarged.fontSize / standard.fontSize).toBeCloseTo(2, 1);
});
