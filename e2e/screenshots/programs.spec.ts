import { test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { captureScreen } from "@/e2e/helpers/screenshots";

async function openPractice(page, settings) {
  await openApp(page, { ownedPlan: "yearly", ...settings });
  await openTab(page, "Practice");
  await getControl(page, "button", /^A Life That Fits/).scrollIntoViewIfNeeded();
}

test("locked program list", async ({ page }) => {
  await openPractice(page, { ownedPlan: "none", data: "empty" });
  await captureScreen(page, "programs-locked");
});

test("program in progress", async ({ page }) => {
  await openPractice(page);
  await captureScreen(page, "programs");
  await pressButton(page, /^A Kinder Voice/);
  await captureScreen(page, "program");
  await pressButton(page, "Restart program");
  await captureScreen(page, "program-restart");
  await pressButton(page, "Cancel");
  await setDevSettings(page, { ownedPlan: "none" });
  await captureScreen(page, "program-lapsed");
});

test("first day", async ({ page }) => {
  await openPractice(page);
  await pressButton(page, /^Steady Mornings/);
  await captureScreen(page, "program-new");
  await pressButton(page, "Begin day 1");
  await captureScreen(page, "session");
  await pressButton(page, "Complete without writing");
  await getControl(page, "textbox", "Your reflection").fill(
    "I’d keep the tea. The scrolling just happens to me.",
  );
  await captureScreen(page, "session-draft");
  await pressButton(page, "Save to journal");
  await page.getByText("Saved to your journal").waitFor();
  await page.getByText("Saved to your journal").waitFor({ state: "hidden" });
  await captureScreen(page, "session-day-complete");
});

test("last step", async ({ page }) => {
  await openPractice(page, { data: "extreme" });
  await pressButton(page, /^A Kinder Voice/);
  await pressButton(page, "Continue day 7");
  await pressButton(page, "Complete without writing");
  await captureScreen(page, "session-program-complete");
  await pressButton(page, "Done");
  await captureScreen(page, "program-complete");
});
