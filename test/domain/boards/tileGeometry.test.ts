import fc from "fast-check";

import { BOARD_HEIGHT, BOARD_WIDTH, MAX_TILE_SIDE, MIN_TILE_SIDE } from "@/constants/boards";
import { TILE_ADJUSTMENTS } from "@/domain/boards/tileAdjustments";
import {
  constrainBounds,
  getCenter,
  rotateVector,
  scaleBounds,
  snapPosition,
  snapRotation,
} from "@/domain/boards/tileBounds";
import { dragResizeHandle, dragRotateHandle, getHandlePosition } from "@/domain/boards/tileHandles";
import { findPinchTarget, findTouchTarget } from "@/domain/boards/tileHitTest";

const BOUNDS = { x: 100, y: 100, w: 120, h: 80, rotation: 0 };

const finiteNumber = fc.oneof(
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.integer({ min: -1000, max: 1000 }),
);
const anyBounds = fc.record({
  x: finiteNumber,
  y: finiteNumber,
  w: finiteNumber,
  h: finiteNumber,
  rotation: finiteNumber,
});
const validBounds = anyBounds.map(constrainBounds);
const anyTranslation = fc.record({
  x: fc.integer({ min: -2000, max: 2000 }),
  y: fc.integer({ min: -2000, max: 2000 }),
});

function expectOnBoard(bounds) {
  const center = getCenter(bounds);
  expect(Math.abs(center.x - BOARD_WIDTH / 2)).toBeLessThan(BOARD_WIDTH / 2);
  expect(Math.abs(center.y - BOARD_HEIGHT / 2)).toBeLessThan(BOARD_HEIGHT / 2);
  expect(Math.min(bounds.w, bounds.h)).toBeGreaterThanOrEqual(MIN_TILE_SIDE);
  expect(Math.max(bounds.w, bounds.h)).toBeLessThanOrEqual(MAX_TILE_SIDE);
  expect(Math.abs(bounds.rotation)).toBeLessThan(360);
}

describe("a tile stays on the board", () => {
  test("with any finite coordinates", () => {
    fc.assert(fc.property(anyBounds, (bounds) => expectOnBoard(constrainBounds(bounds))));
  });

  test.each([
    ["resize", dragResizeHandle],
    ["rotate", dragRotateHandle],
  ])("after any drag of the %s handle", (_handle, dragHandle) => {
    fc.assert(
      fc.property(validBounds, anyTranslation, (bounds, translation) =>
        expectOnBoard(dragHandle(bounds, translation)),
      ),
    );
  });

  test("after any sequence of adjustments", () => {
    const anyAdjustments = fc.array(fc.constantFrom(...Object.values(TILE_ADJUSTMENTS)), {
      size: "medium",
    });
    fc.assert(
      fc.property(validBounds, anyAdjustments, (bounds, adjustments) =>
        expectOnBoard(adjustments.reduce((result, adjust) => adjust(result), bounds)),
      ),
    );
  });
});

describe("bounds", () => {
  test("constrainBounds leaves valid bounds unchanged", () => {
    expect(constrainBounds(BOUNDS)).toEqual(BOUNDS);
  });

  test.each([0.001, 1000])("scaleBounds keeps the aspect ratio at a factor of %d", (factor) => {
    const { w, h } = scaleBounds(BOUNDS, factor);
    expect(w / h).toBeCloseTo(1.5);
  });

  test.each([
    [123, 120],
    [126, 126],
  ])("snapPosition maps x %d to %d", (x, expectedX) => {
    expect(snapPosition({ ...BOUNDS, x }).x).toBe(expectedX);
  });

  test.each([
    [2, 0],
    [-88, -90],
    [4, 4],
  ])("snapRotation maps %d degrees to %d", (rotation, expectedRotation) => {
    expect(snapRotation({ ...BOUNDS, rotation }).rotation).toBe(expectedRotation);
  });
});

describe("handles", () => {
  function getTopLeftCorner(bounds) {
    const center = getCenter(bounds);
    const offset = rotateVector({ x: bounds.w / 2, y: bounds.h / 2 }, bounds.rotation);
    return { x: center.x - offset.x, y: center.y - offset.y };
  }

  test("a drag along the diagonal adds its length to the size", () => {
    expect(dragResizeHandle(BOUNDS, { x: 60, y: 40 })).toEqual({ ...BOUNDS, w: 180, h: 120 });
  });

  test("a resize keeps the opposite corner of a rotated tile in place", () => {
    const bounds = { ...BOUNDS, rotation: 35 };
    const { x, y } = getTopLeftCorner(bounds);
    expect(getTopLeftCorner(dragResizeHandle(bounds, { x: 10, y: 50 }))).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  test("the rotate handle follows the pointer around the center", () => {
    const start = getHandlePosition(BOUNDS, "rotate");
    const end = getHandlePosition({ ...BOUNDS, rotation: 60 }, "rotate");
    const translation = { x: end.x - start.x, y: end.y - start.y };
    expect(dragRotateHandle(BOUNDS, translation).rotation).toBeCloseTo(60);
  });

  test("the handle of a corner outside the board is on the board's edge", () => {
    expect(getHandlePosition({ ...BOUNDS, x: 280 }, "resize").x).toBe(BOARD_WIDTH);
  });
});

describe("hit testing", () => {
  const PHOTO = { x: 0, y: 0, w: 300, h: 300, rotation: 0 };
  const LABEL = { x: 100, y: 100, w: 120, h: 24, rotation: 0 };

  function createScene(boundsById, selectedTileId = null) {
    const targets = Object.entries(boundsById).map(([tileId, bounds]) => ({
      tileId,
      bounds,
      handle: null,
    }));
    return { targets, selectedTileId, minTouchSize: 44 };
  }

  test("returns the front tile where two overlap", () => {
    const scene = createScene({ photo: PHOTO, label: LABEL });
    expect(findTouchTarget(scene, { x: 150, y: 110 }).tileId).toBe("label");
  });

  test("gives a thin tile the minimum touch size", () => {
    expect(findTouchTarget(createScene({ label: LABEL }), { x: 150, y: 132 }).tileId).toBe("label");
  });

  test("misses the area that a rotated tile has left", () => {
    const scene = createScene({ label: { ...LABEL, rotation: 90 } });
    expect(findTouchTarget(scene, { x: 105, y: 110 })).toBeNull();
  });

  test("prefers a handle of the selected tile to a tile in front", () => {
    const scene = createScene({ label: LABEL, photo: PHOTO }, "label");
    expect(findTouchTarget(scene, { x: 224, y: 128 })).toMatchObject({
      tileId: "label",
      handle: "resize",
    });
  });

  test("returns the body at the center of the smallest tile", () => {
    const scene = createScene({ label: { ...LABEL, w: 24 } }, "label");
    expect(findTouchTarget(scene, { x: 114, y: 114 }).handle).toBeNull();
  });

  test("applies a pinch near the selected tile to that tile", () => {
    const scene = createScene({ photo: PHOTO, label: LABEL }, "label");
    expect(findPinchTarget(scene, { x: 150, y: 150 }).tileId).toBe("label");
  });

  test("applies a pinch far from the selected tile to the tile under it", () => {
    const scene = createScene({ photo: PHOTO, label: LABEL }, "label");
    expect(findPinchTarget(scene, { x: 150, y: 260 }).tileId).toBe("photo");
  });
});
