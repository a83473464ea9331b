import { expect, test } from "@playwright/test";

import { dragBy, openTab, pressButton, reloadApp } from "@/e2e/helpers/app";
import { choosePhotos, getTile, openBoard } from "@/e2e/helpers/boards";

/** A gesture starts after a few points, which the tile does not follow. */
const DRAG_TOLERANCE = 14;

/** Returns the center and size of `locator`. */
async function measureElement(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, width, height };
}

async function waitForSave(page) {
  await expect(page.getByRole("button", { name: "Undo" })).toBeEnabled();
}

/** Moves two touch points from `startOffset` to `endOffset`, on opposite sides of `center`. */
async function dispatchPinch(page, center, startOffset, endOffset) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = startOffset.x + ((endOffset.x - startOffset.x) * step) / stepCount;
    const y = startOffset.y + ((endOffset.y - startOffset.y) * step) / stepCount;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [1, -1].map((sign, id) => ({
        id,
        x: center.x + sign * x,
        y: center.y + sign * y,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a pointer drag moves a tile, and the position persists after a reload", async ({ page }) => {
  await openBoard(page, "This year");
  const tile = getTile(page, "steady");
  const start = await measureElement(tile);
  await dragBy(page, tile, 70, -90);
  await waitForSave(page);
  await reloadApp(page);
  await openTab(page, "Practice");
  await pressButton(page, /^This year/);
  const end = await measureElement(tile);
  expect(Math.hypot(end.x - start.x - 70, end.y - start.y + 90)).toBeLessThan(DRAG_TOLERANCE);
});

test("a pointer drag on the handle resizes a tile", async ({ page }) => {
  await openBoard(page, "Home");
  const tile = getTile(page, "Photo 1");
  await tile.click();
  const start = await measureElement(tile);
  await dragBy(page, page.getByTestId("resize-handle"), 55, 75);
  await waitForSave(page);
  const end = await measureElement(tile);
  expect(Math.abs(end.height - start.height - 75)).toBeLessThan(DRAG_TOLERANCE);
});

test("a pointer drag on the rotate handle turns a tile", async ({ page }) => {
  await openBoard(page, "Home");
  const tile = getTile(page, "Photo 1");
  await tile.click();
  await dragBy(page, page.getByTestId("rotate-handle"), 216, 30);
  await waitForSave(page);
  const { width, height } = await measureElement(tile);
  expect(width).toBeGreaterThan(height);
});

test("a tile dragged past the edge keeps its center on the board", async ({ page }) => {
  await openBoard(page, "This year");
  const tile = getTile(page, "steady");
  await dragBy(page, tile, 230, 380);
  await waitForSave(page);
  const board = await page.getByTestId("board").boundingBox();
  const { x, y } = await measureElement(tile);
  expect(x).toBeLessThan(board.x + board.width);
  expect(y).toBeLessThan(board.y + board.height);
});

test("a resized tile never returns to its old size while it is saved", async ({ page }) => {
  await openBoard(page, "Home");
  const tile = getTile(page, "Photo 1");
  await tile.click();
  await tile.evaluate((element) => {
    window.tileWidths = [];
    const recordWidth = () =>
      window.tileWidths.push(Math.round(element.getBoundingClientRect().width));
    new MutationObserver(recordWidth).observe(element, { attributes: true });
  });
  await dragBy(page, page.getByTestId("resize-handle"), 55, 75);
  await waitForSave(page);
  await pressButton(page, "Done");
  const widths = await page.evaluate(() => window.tileWidths);
  expect(new Set(widths).size).toBeGreaterThan(1);
  expect(widths).toEqual([...widths].sort((first, second) => first - second));
});

test("a second pointer tap on a text tile opens its text", async ({ page }) => {
  await openBoard(page, "This year");
  await getTile(page, "steady").click();
  await page.getByTestId("resize-handle").waitFor();
  await getTile(page, "steady").click();
  await expect(page.getByRole("textbox", { name: "Your words" })).toHaveValue("steady");
});

test("Undo returns a dragged tile to its position", async ({ page }) => {
  await openBoard(page, "This year");
  const tile = getTile(page, "steady");
  const start = await measureElement(tile);
  await dragBy(page, tile, 70, -90);
  await pressButton(page, "Undo");
  await expect.poll(async () => (await measureElement(tile)).y).toBeCloseTo(start.y);
});

test("a tile has the same relative bounds on another screen size", async ({ page }) => {
  async function getRelativeBounds() {
    const board = await measureElement(page.getByTestId("board"));
    const tile = await measureElement(getTile(page, "Photo 2"));
    return [tile.x - board.x, tile.y - board.y, tile.width].map((length) => length / board.width);
  }
  await openBoard(page, "This year");
  const expectedBounds = (await getRelativeBounds()).map((value) => expect.closeTo(value));
  await page.setViewportSize({ width: 360, height: 640 });
  await expect
    .poll(async () => (await page.getByTestId("board").boundingBox()).width)
    .toBeLessThan(330);
  await expect.poll(getRelativeBounds).toEqual(expectedBounds);
});

test("a picked photo is drawn after a reload", async ({ page }) => {
  await openBoard(page, "Home");
  await choosePhotos(page, "assets/images/icon.png");
  await waitForSave(page);
  await reloadApp(page);
  await openTab(page, "Practice");
  await pressButton(page, /^Home/);
  await expect(getTile(page, "Photo 4").locator("img")).toHaveJSProperty("naturalWidth", 1024);
});

test("Share board produces an image", async ({ page }) => {
  await openBoard(page, "Home");
  const download = page.waitForEvent("download");
  await pressButton(page, "Share board");
  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test.describe("with a touch screen", () => {
  test.use({ hasTouch: true });

  test("a pinch resizes the tile between the fingers", async ({ page }) => {
    await openBoard(page, "Home");
    const tile = getTile(page, "Photo 3");
    const start = await measureElement(tile);
    await dispatchPinch(page, start, { x: 0, y: 40 }, { x: 0, y: 100 });
    await waitForSave(page);
    expect((await measureElement(tile)).width).toBeGreaterThan(1.5 * start.width);
  });
});
