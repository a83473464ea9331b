import { test } from "@playwright/test";

import { getControl, openApp, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { captureScreen } from "@/e2e/helpers/screenshots";

async function moveSlider(page, name, fraction) {
  const slider = getControl(page, "slider", name);
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 1 + fraction * (width - 2), y: height / 2 } });
}

test("onboarding", async ({ page }) => {
  await openApp(page, { data: "fresh" });
  for (const slideNumber of [1, 2, 3]) {
    await captureScreen(page, `onboarding-${slideNumber}`);
    await pressButton(page, "Continue");
  }
  await captureScreen(page, "onboarding-first-affirmation");
  await pressButton(page, "Skip");
  await captureScreen(page, "today-empty");
});

test("today", async ({ page }) => {
  await openApp(page);
  await captureScreen(page, "today");
  await pressButton(page, "Share card");
  await captureScreen(page, "today-share");
  await pressButton(page, "Close");
  await pressButton(page, "Customize");
  await captureScreen(page, "customize");
  await getControl(page, "radio", "Night").click();
  await getControl(page, "radio", "Midnight").click();
  await getControl(page, "radio", "Custom color").click();
  await captureScreen(page, "customize-color");
  await pressButton(page, "Done");
  await pressButton(page, /Today’s card/);
  await captureScreen(page, "today-selected");
});

test("today with the longest text on the smallest card, over a photo", async ({ page }) => {
  await openApp(page, { data: "extreme" });
  await pressButton(page, /Today’s card/);
  await captureScreen(page, "today-longest");
  await pressButton(page, "Customize");
  const fileChooser = page.waitForEvent("filechooser");
  await getControl(page, "radio", "Your photo").click();
  await (await fileChooser).setFiles("assets/images/icon.png");
  await moveSlider(page, "Card size", 0);
  await moveSlider(page, "Text size", 1);
  await pressButton(page, "Done");
  await captureScreen(page, "today-photo");
});

test("storage failures", async ({ page }) => {
  await openApp(page);
  await setDevSettings(page, { storageWrites: "fail" });
  await pressButton(page, "Remove from favorites");
  await captureScreen(page, "storage-write-failed");
  await page.goto("/?storageReads=fail");
  await getControl(page, "button", "Retry").waitFor();
  await captureScreen(page, "storage-read-failed");
});

test("today with a small collection", async ({ page }) => {
  await openApp(page, { data: "empty" });
  await pressButton(page, "Add an affirmation");
  await getControl(page, "textbox", "Affirmation").fill("I am calm");
  await pressButton(page, "Save and add another");
  await getControl(page, "textbox", "Affirmation").fill("I trust my pace");
  await pressButton(page, "Save");
  await pressButton(page, /Today’s card/);
  await captureScreen(page, "today-small-collection");
});

test("a quarantined record", async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const request = indexedDB.open("mornleaf-values");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction("values", "readwrite");
    transaction.objectStore("values").put("[{}]", "mornleaf:v1:generation:1:cardStyle:value");
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await page.reload();
  await page.getByText("couldn’t be read").waitFor();
  await captureScreen(page, "storage-quarantine");
});

test("the error boundary", async ({ page }) => {
  await page.addInitScript(() => delete Intl.DateTimeFormat.prototype.format);
  await openApp(page);
  await captureScreen(page, "error-boundary");
});
