import fc from "fast-check";

import { findNearestReadableColor, getContrastRatio, getReadableTextColor } from "@/utils/contrast";

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);

test("returns 21 for black on white", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBe(21);
});

test("getReadableTextColor reaches 4.5:1 on any single background", () => {
  fc.assert(
    fc.property(hexColor, (background) => {
      expect(
        getContrastRatio(getReadableTextColor([background]), background),
      ).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test("findNearestReadableColor returns a readable color unchanged", () => {
  expect(findNearestReadableColor("#1D4045", ["#FFFFFF"])).toBe("#1D4045");
});

test("findNearestReadableColor returns null for black, gray and white backgrounds together", () => {
  expect(findNearestReadableColor("#FF0000", ["#000000", "#777777", "#FFFFFF"])).toBeNull();
});
