import { test } from "@playwright/test";

import { renderBmp } from "@/dev/sampleData/raster";
import { SAMPLE_PICTURES } from "@/dev/sampleData/samplePictures";
import { getControl, openApp, openTab, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { choosePhotos, createBoard, getTile, openBoard } from "@/e2e/helpers/boards";
import { captureScreen } from "@/e2e/helpers/screenshots";

function createPhotoFiles() {
  return Object.entries(SAMPLE_PICTURES).map(([name, layers]) => ({
    name: `${name}.bmp`,
    mimeType: "image/bmp",
    buffer: Buffer.from(renderBmp(layers)),
  }));
}

test("board editor", async ({ page }) => {
  await openBoard(page, "This year");
  await captureScreen(page, "board");
  await getTile(page, "steady").click();
  await captureScreen(page, "board-selected");
  await pressButton(page, "Style");
  await captureScreen(page, "board-text-style");
  await pressButton(page, "Done");
  await getTile(page, "Photo 2").click();
  await pressButton(page, "Adjust");
  await captureScreen(page, "board-adjust");
  await pressButton(page, "Done");
  await pressButton(page, "Style");
  await getControl(page, "radio", "Arch").click();
  await captureScreen(page, "board-photo-frame");
});

test("board shelf and menu", async ({ page }) => {
  await openBoard(page, "Home");
  await pressButton(page, "Background");
  await captureScreen(page, "board-background");
  await pressButton(page, "Done");
  await pressButton(page, "Board options");
  await captureScreen(page, "board-options");
  await pressButton(page, "Delete board");
  await captureScreen(page, "board-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await captureScreen(page, "board-shelf");
});

test("first board", async ({ page }) => {
  await openApp(page, { data: "empty" });
  await openTab(page, "Practice");
  await captureScreen(page, "board-shelf-empty");
  await createBoard(page, "Someday");
  await captureScreen(page, "board-empty");
  await choosePhotos(page, createPhotoFiles().slice(0, 4));
  await getTile(page, "Photo 4").waitFor();
  await pressButton(page, "Add text");
  await getControl(page, "textbox", "Your words").fill("A small house near the sea");
  await captureScreen(page, "board-add-text");
  await pressButton(page, "Add to board");
  await captureScreen(page, "board-new-tiles");
});

test("photo states", async ({ page }) => {
  await openBoard(page, "Home", { photoAccess: "denied", photoCopy: "slow" });
  await pressButton(page, "Add photos");
  await captureScreen(page, "board-photo-denied");
  await choosePhotos(page, createPhotoFiles(), "Choose photos");
  await page.getByText("Adding photo 2 of 5").waitFor();
  await captureScreen(page, "board-photo-progress");
  await setDevSettings(page, { photoCopy: "fail" });
  await page.getByText(/couldn’t be added/).waitFor();
  await captureScreen(page, "board-photo-failed");
});

test("extreme boards", async ({ page }) => {
  await openBoard(page, "Everything", { data: "extreme" });
  await captureScreen(page, "board-extreme");
  await pressButton(page, "Back");
  await captureScreen(page, "board-shelf-extreme");
});

test("new board", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Practice");
  await pressButton(page, "New board");
  await captureScreen(page, "board-name");
});
