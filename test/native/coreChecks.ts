import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { resolveSlotContents } from "@/domain/widgets/rotation";

import { getExpectedChangeTimes, getExpectedContent, getExpectedDrawing } from "./expectedResults";
import { createOutputDirectory, readText } from "./projectFiles";
import { INVALID_VECTORS, VALID_VECTORS } from "./vectors";

/** In points. The Kotlin core computes with 32-bit floats, as Android's Canvas does. */
const TOLERANCE = 0.001;

/** Neither size is a reference size, so that width and height scale by different factors. */
const DRAWING_CONDITIONS = [
  { size: { width: 364, height: 170 }, isDark: false },
  { size: { width: 131, height: 203 }, isDark: true },
];

interface Core {
  language: string;
  /** Compiles the core with its harness, and runs it on the vectors in `directory`. */
  runHarness: (directory: string) => void;
  expectedFontNames: Record<string, string>;
  /** How many upcoming change times the platform schedules at once. */
  changeTimeCount: number;
}

function assertCloseTo(actual, expected, location: string) {
  if (typeof expected === "number" && typeof actual === "number") {
    const message = `${location}: expected ${expected}, received ${actual}`;
    assert(Math.abs(actual - expected) <= TOLERANCE, message);
  } else if (typeof expected === "object" && typeof actual === "object" && actual !== null) {
    for (const key of Object.keys({ ...expected, ...actual })) {
      assertCloseTo(actual[key], expected[key], `${location}.${key}`);
    }
  } else {
    assert.equal(actual, expected, `${location}: expected ${expected}, received ${actual}`);
  }
}

function writeVectors(directory: string) {
  const vectors = [
    ...VALID_VECTORS.map(({ snapshot, times }) => ({ json: JSON.stringify(snapshot), times })),
    ...INVALID_VECTORS.map(({ json }) => ({ json, times: [0] })),
  ];
  const requests = vectors.map(({ json, times }, index) => {
    const fileName = `snapshot-${index}.json`;
    writeFileSync(path.join(directory, fileName), json);
    const drawingRequests = DRAWING_CONDITIONS.map((condition) => ({
      ...condition,
      time: times[0],
    }));
    return { fileName, times, drawingRequests };
  });
  writeFileSync(path.join(directory, "vectors.json"), JSON.stringify(requests));
}

function getExpectedResult({ snapshot, times }, changeTimeCount: number) {
  return {
    contents: times.map((time) => resolveSlotContents(snapshot, time).map(getExpectedContent)),
    drawings: DRAWING_CONDITIONS.map(({ size, isDark }) =>
      resolveSlotContents(snapshot, times[0]).map((content) =>
        getExpectedDrawing(content, size, isDark),
      ),
    ),
    changeTimes: times.map((time) =>
      getExpectedChangeTimes(snapshot, time).slice(0, changeTimeCount),
    ),
  };
}

/** Runs the core once, and defines one test for each vector. */
export function defineCoreChecks({ language, runHarness, ...core }: Core) {
  const directory = createOutputDirectory(language);
  writeVectors(directory);
  runHarness(directory);
  const { fontNames, results } = JSON.parse(readText(directory, "results.json"));

  test(`${language} names the font of every face`, () => {
    assert.deepEqual(fontNames, core.expectedFontNames);
  });

  VALID_VECTORS.forEach((vector, index) => {
    test(`${language} ${vector.name}`, () => {
      assertCloseTo(results[index], getExpectedResult(vector, core.changeTimeCount), "result");
    });
  });

  INVALID_VECTORS.forEach((vector, index) => {
    test(`${language} ${vector.name}`, () => {
      assert.equal(results[VALID_VECTORS.length + index], null);
    });
  });
}
