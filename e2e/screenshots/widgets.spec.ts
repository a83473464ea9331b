import { test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { openImport, previewLines } from "@/e2e/helpers/import";
import { captureScreen } from "@/e2e/helpers/screenshots";

async function openWidgets(page, settings = {}) {
  await openApp(page, { ownedPlan: "yearly", billingDelayMs: "0", ...settings });
  await openTab(page, "Widgets");
  await page.getByText("Synced just now").waitFor();
}

function chooseOption(page, name) {
  return getControl(page, "radio", name).click();
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

test("widgets tab with premium", async ({ page }) => {
  await openWidgets(page);
  await captureScreen(page, "widgets");
  await scrollToTop(getControl(page, "heading", "Lock Screen"));
  await captureScreen(page, "widgets-lock-screen");
  await pressButton(page, /^Slot 2 source/);
  await captureScreen(page, "widgets-source");
});

test("widgets tab after a lapse", async ({ page }) => {
  await openWidgets(page, { ownedPlan: "none" });
  await captureScreen(page, "widgets-lapsed");
  await scrollToTop(getControl(page, "heading", "Lock Screen"));
  await captureScreen(page, "widgets-locked-slots");
  await pressButton(page, /^Medium source/);
  await captureScreen(page, "widgets-source-pinned");
});

test("widgets tab for a user who never had premium", async ({ page }) => {
  await openWidgets(page, { data: "empty", ownedPlan: "none" });
  await openImport(page);
  await previewLines(page, ["I am calm, and I have time.", "I begin again", "I can rest tonight."]);
  await pressButton(page, /^Add 3/);
  await openTab(page, "Widgets");
  await page.getByText(/^Added 3/).waitFor({ state: "hidden" });
  await captureScreen(page, "widgets-free");
  await scrollToTop(getControl(page, "button", /^Make them yours/));
  await captureScreen(page, "widgets-free-showcase");
});

test("widgets tab when empty, syncing and failed", async ({ page }) => {
  await openWidgets(page, { data: "empty", ownedPlan: "none" });
  await captureScreen(page, "widgets-empty");
  await setDevSettings(page, { widgetSync: "fail" });
  await pressButton(page, "Sync now");
  await captureScreen(page, "widgets-sync-failed");
  await setDevSettings(page, { widgetSync: "slow" });
  await pressButton(page, "Sync now");
  await captureScreen(page, "widgets-syncing");
});

test("widgets with extreme content", async ({ page }) => {
  await openWidgets(page, { data: "extreme" });
  await captureScreen(page, "widgets-extreme");
  await scrollToTop(getControl(page, "heading", "Lock Screen"));
  await captureScreen(page, "widgets-repeated-slots");
  await pressButton(page, "Design Small");
  await captureScreen(page, "builder-extreme");
  await pressButton(page, "Back");
  await pressButton(page, "Design Slot 1");
  await captureScreen(page, "builder-lock-extreme");
});

test("home screen builder", async ({ page }) => {
  await openWidgets(page);
  await pressButton(page, "Design Medium");
  await captureScreen(page, "builder-presets");
  for (const name of ["Surface", "Layout", "Glyph", "Source"]) {
    await openTab(page, name);
    await captureScreen(page, `builder-${name.toLowerCase()}`);
  }
});

test("builder colors and preview modes", async ({ page }) => {
  await openWidgets(page);
  await pressButton(page, "Design Medium");
  await openTab(page, "Text");
  await chooseOption(page, "Custom");
  await chooseOption(page, "Ivory");
  await captureScreen(page, "builder-text-unreadable");
  await pressButton(page, "Make it readable");
  await openTab(page, "Surface");
  await pressButton(page, /^Color 2/);
  await chooseOption(page, "Later");
  await captureScreen(page, "builder-color-picker");
  await chooseOption(page, "Tinted");
  await captureScreen(page, "builder-tinted");
  await pressButton(page, "More design actions");
  await captureScreen(page, "builder-menu");
});

test("lock screen builder", async ({ page }) => {
  await openWidgets(page);
  await pressButton(page, "Design Slot 2");
  await captureScreen(page, "builder-lock-small");
  await pressButton(page, /^Inline widget/);
  await captureScreen(page, "builder-lock-inline");
  await pressButton(page, "Back");
  await pressButton(page, "Design Rectangular");
  await captureScreen(page, "builder-lock-rectangular");
});

test("pinning from the collection", async ({ page }) => {
  await openWidgets(page);
  await openTab(page, "Collection");
  await pressButton(page, "Options for I am calm, and I have time.");
  await pressButton(page, "Pin to widget");
  await captureScreen(page, "widgets-pin");
});

test("widget guide", async ({ page }) => {
  await openWidgets(page);
  await pressButton(page, "How to add a widget");
  await captureScreen(page, "widget-guide-home");
  await chooseOption(page, "Lock Screen");
  await captureScreen(page, "widget-guide-lock");
});

test("widgets on android", async ({ page }) => {
  await openWidgets(page, { platform: "android" });
  await captureScreen(page, "widgets-android");
  await pressButton(page, "How to add a widget");
  await captureScreen(page, "widget-guide-android");
});

test.describe("contact sheet", () => {
  test.use({ viewport: { width: 1660, height: 5200 }, deviceScaleFactor: 1 });

  test("every preset, layout, glyph and lock style", async ({ page }) => {
    await page.goto("/?contactSheet");
    for (const name of ["presets", "layouts", "glyphs", "lock-styles"]) {
      await getControl(page, "region", name).screenshot({
        path: `screenshots/widget-contact-sheet-${name}.png`,
      });
    }
  });
});
