import { getMotionWeights, getPhrasePath, getPhrasePosition } from "@/domain/cloud/cloudMotion";
import { dropPhrase } from "@/domain/cloud/phraseDrop";

const STAGE_SIZE = { width: 390, height: 650 };
const BOX = { id: "first", x: 100, y: 100, width: 150, height: 40 };
const NEIGHBOR = { ...BOX, id: "second", y: 300 };
const PATH = getPhrasePath(BOX, [BOX], STAGE_SIZE);

function measureTravel(motion) {
  const positions = Array.from({ length: 200 }, (_, sample) =>
    getPhrasePosition(PATH, getMotionWeights(motion), sample / 200),
  );
  const [width, height] = ["x", "y"].map((axis) => {
    const values = positions.map((position) => position[axis]);
    return Math.max(...values) - Math.min(...values);
  });
  return { width, height };
}

describe("motion", () => {
  test("still does not move a phrase", () => {
    expect(measureTravel("still")).toEqual({ width: 0, height: 0 });
  });

  test("drift moves a phrase mostly along x", () => {
    const { width, height } = measureTravel("drift");
    expect(width).toBeGreaterThan(5 * height);
  });

  test("swirl moves a phrase along both axes", () => {
    const { width, height } = measureTravel("swirl");
    expect(height).toBeGreaterThan(width / 2);
  });

  test.each(["drift", "swirl"])("%s ends its cycle at its start position", (motion) => {
    const start = getPhrasePosition(PATH, getMotionWeights(motion), 0);
    const end = getPhrasePosition(PATH, getMotionWeights(motion), 1);
    expect(Math.hypot(end.x - start.x, end.y - start.y)).toBeCloseTo(0);
  });
});

describe("dropPhrase", () => {
  function dropFirstBox(position) {
    const boxes = dropPhrase([BOX, NEIGHBOR], BOX.id, position, STAGE_SIZE);
    return Object.fromEntries(boxes.map(({ id, x, y }) => [id, { x, y }]));
  }

  test("moves no neighbor when the position is free", () => {
    expect(dropFirstBox({ x: 40, y: 500 })).toEqual({
      first: { x: 40, y: 500 },
      second: { x: 100, y: 300 },
    });
  });

  test("pushes away the neighbor under the dropped phrase", () => {
    expect(dropFirstBox({ x: 110, y: 290 })).toEqual({
      first: { x: 110, y: 290 },
      second: { x: 100, y: 336 },
    });
  });

  test("clamps a position outside the stage", () => {
    expect(dropFirstBox({ x: 900, y: -50 }).first).toEqual({ x: 230, y: 10 });
  });

  test("swaps with a neighbor that has no room to move up or down", () => {
    const row = [
      { id: "left", x: 10, y: 10, width: 100, height: 40 },
      { id: "right", x: 280, y: 10, width: 100, height: 40 },
    ];
    const boxes = dropPhrase(row, "left", { x: 280, y: 10 }, { width: 390, height: 60 });
    expect(Object.fromEntries(boxes.map(({ id, x }) => [id, x]))).toEqual({ left: 280, right: 10 });
  });
});
