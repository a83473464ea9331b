import fc from "fast-check";

import { BOARD_HEIGHT, BOARD_WIDTH, MAX_TILE_SIDE, MIN_TILE_SIDE } from "@/constants/boards";
import { layOutTileText, measureTextTile, TILE_LINE_HEIGHT_RATIO } from "@/domain/boards/tileText";
import { measureText } from "@/domain/typography/textLayout";

const STYLE = { font: "serifB", isItalic: false };
const SENTENCE = "I can move slowly and still arrive where I need to be.";
const EXTREME_TEXTS = ["W".repeat(280), "a\n".repeat(140), "平静".repeat(140), "🌱".repeat(280)];

const anySide = fc.integer({ min: MIN_TILE_SIDE, max: MAX_TILE_SIDE });
const anyText = fc.oneof(fc.lorem({ maxCount: 30 }), fc.constantFrom("", ...EXTREME_TEXTS));

describe("layOutTileText", () => {
  test("fits any text inside a tile of any size", () => {
    fc.assert(
      fc.property(anyText, anySide, anySide, (text, w, h) => {
        const { fontSize, lines } = layOutTileText({ ...STYLE, text, w, h });
        const lineWidths = lines.map((line) => measureText(line, "serifB") * fontSize);
        expect(fontSize).toBeGreaterThan(0);
        expect(Math.max(...lineWidths)).toBeLessThanOrEqual(w);
        expect(lines.length * fontSize * TILE_LINE_HEIGHT_RATIO).toBeLessThanOrEqual(h);
      }),
      { numRuns: 500 },
    );
  });

  test("keeps the line breaks when the tile is scaled", () => {
    const { fontSize, lines } = layOutTileText({ ...STYLE, text: SENTENCE, w: 100, h: 60 });
    expect(layOutTileText({ ...STYLE, text: SENTENCE, w: 270, h: 162 })).toEqual({
      fontSize: expect.closeTo(fontSize * 2.7),
      lines,
    });
  });

  test("shrinks an ordinary word instead of breaking it", () => {
    expect(layOutTileText({ ...STYLE, text: "steady", w: 100, h: 100 }).lines).toEqual(["steady"]);
  });

  test("breaks a word that would be unreadable on one line", () => {
    const { fontSize } = layOutTileText({ ...STYLE, text: "W".repeat(280), w: 300, h: 300 });
    expect(fontSize).toBeGreaterThan(10);
  });
});

describe("measureTextTile", () => {
  test.each(["Yes", "I am calm", SENTENCE])("sizes a tile to show %p at the font size", (text) => {
    const { width, height } = measureTextTile({ ...STYLE, text }, 20);
    const { fontSize } = layOutTileText({ ...STYLE, text, w: width, h: height });
    expect(Math.abs(fontSize - 20)).toBeLessThan(1);
  });

  test("keeps any text within the board", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { width, height } = measureTextTile({ ...STYLE, text }, 26);
        expect(width).toBeLessThan(BOARD_WIDTH);
        expect(height).toBeLessThan(BOARD_HEIGHT);
      }),
    );
  });
});
