import { test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";
import { getPhrases, holdPhrase, openCloud } from "@/e2e/helpers/cloud";
import { captureScreen } from "@/e2e/helpers/screenshots";

async function addStarterPacks(page, titles) {
  await pressButton(page, "Browse starter packs");
  for (const title of titles) {
    await pressButton(page, `${title}, 15 affirmations`);
    await pressButton(page, "Add 15 affirmations");
  }
  await pressButton(page, "Back");
  await page.getByText("Added 15 affirmations").waitFor({ state: "hidden" });
}

test("cloud", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Practice");
  await captureScreen(page, "cloud-preview-card");
  await pressButton(page, "Affirmation cloud");
  await captureScreen(page, "cloud-dawn");
  await getPhrases(page).nth(4).click({ force: true });
  await page.waitForTimeout(300);
  await page.screenshot({ path: "screenshots/cloud-highlight.png" });
  await holdPhrase(page, getPhrases(page).nth(4));
  await captureScreen(page, "cloud-card");
  await pressButton(page, "Close card");
  await pressButton(page, "Source: All affirmations");
  await captureScreen(page, "cloud-source");
  await getControl(page, "radio", /^Favorites/).click();
  await captureScreen(page, "cloud-favorites");
});

test("cloud themes", async ({ page }) => {
  await openApp(page);
  await openCloud(page);
  for (const theme of ["Mist", "Night", "Rose"]) {
    await pressButton(page, "Cloud settings");
    await getControl(page, "radio", theme).click();
    await pressButton(page, "Done");
    await captureScreen(page, `cloud-${theme.toLowerCase()}`);
  }
});

test("cloud settings", async ({ page }) => {
  await openApp(page);
  await openCloud(page);
  await pressButton(page, "Cloud settings");
  await captureScreen(page, "cloud-settings");
  await page.emulateMedia({ reducedMotion: "reduce" });
  await getControl(page, "radio", "Custom color").click();
  await page.getByRole("textbox", { name: "Hex color" }).fill("#E08A9B");
  await getControl(page, "radio", "Custom color").click();
  await captureScreen(page, "cloud-settings-warnings");
});

test("cloud with 0 and 1 affirmations", async ({ page }) => {
  await openApp(page, { data: "empty" });
  await openTab(page, "Practice");
  await captureScreen(page, "cloud-preview-card-empty");
  await pressButton(page, "Affirmation cloud");
  await captureScreen(page, "cloud-0");
  await pressButton(page, "Write an affirmation");
  await getControl(page, "textbox", "Affirmation").fill("I am enough");
  await pressButton(page, "Save");
  await captureScreen(page, "cloud-1");
  await pressButton(page, "Source: All affirmations");
  await getControl(page, "radio", /^Favorites/).click();
  await captureScreen(page, "cloud-empty-source");
});

test("cloud with 30 affirmations", async ({ page }) => {
  await openApp(page, { data: "empty" });
  await openCloud(page);
  await addStarterPacks(page, ["Calm", "Courage"]);
  await captureScreen(page, "cloud-30");
});

test("cloud with extreme texts", async ({ page }) => {
  await openApp(page, { data: "extreme" });
  await openCloud(page);
  await captureScreen(page, "cloud-extreme");
  await holdPhrase(page, getPhrases(page).filter({ hasText: "When the day" }));
  await captureScreen(page, "cloud-card-longest");
});
