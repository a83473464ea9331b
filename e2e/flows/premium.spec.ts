import { expect, test } from "@playwright/test";

import { getControl, openApp, pressButton, reloadApp } from "@/e2e/helpers/app";

async function openPaywall(page, settings) {
  await openApp(page, { billingDelayMs: "0", ...settings });
  await pressButton(page, "Settings");
  await pressButton(page, "See Premium plans");
}

test("keeps a purchase after a reload", async ({ page }) => {
  await openPaywall(page);
  await pressButton(page, /^Buy yearly/);
  await page.getByText("Premium · Yearly").waitFor();
  await reloadApp(page);
  await pressButton(page, "Settings");
  await expect(page.getByText("Premium · Yearly")).toBeVisible();
});

test.describe("at 360x640", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("shows the last plan without scrolling", async ({ page }) => {
    await openPaywall(page);
    await expect(getControl(page, "radio", /^Lifetime/)).toBeInViewport({ ratio: 1 });
  });

  test("scrolls the store's message into view", async ({ page }) => {
    await openPaywall(page, { billingOutcome: "fail" });
    await pressButton(page, /^Buy yearly/);
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  });
});
