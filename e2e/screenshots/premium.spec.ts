import { test } from "@playwright/test";

import { STORE_DIALOG_TIMEOUT_MS } from "@/constants/premium";
import { getControl, openApp, openTab, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { captureScreen } from "@/e2e/helpers/screenshots";

const NEVER_MS = "600000";

async function openSettings(page, settings = {}) {
  await openApp(page, { billingDelayMs: "0", ...settings });
  await pressButton(page, "Settings");
}

async function openPaywall(page, settings = {}) {
  await openSettings(page, settings);
  await pressButton(page, /See Premium plans|Change plan/);
}

function selectPlan(page, name) {
  return getControl(page, "radio", new RegExp(`^${name}`)).click();
}

test("paywall", async ({ page }) => {
  await openPaywall(page);
  await captureScreen(page, "paywall");
  await setDevSettings(page, { billingDelayMs: NEVER_MS });
  await pressButton(page, /^Buy yearly/);
  await captureScreen(page, "paywall-purchasing");
});

test("paywall on Android", async ({ page }) => {
  await openPaywall(page, { platform: "android" });
  await selectPlan(page, "Lifetime");
  await captureScreen(page, "paywall-android");
});

test("paywall while prices load", async ({ page }) => {
  await openPaywall(page, { billingDelayMs: NEVER_MS });
  await captureScreen(page, "paywall-loading");
});

test("paywall without prices", async ({ page }) => {
  await openPaywall(page, { billingOutcome: "offline" });
  await captureScreen(page, "paywall-prices-unavailable");
});

for (const billingOutcome of ["cancel", "fail", "offline", "empty", "pending"]) {
  test(`paywall after a purchase with outcome ${billingOutcome}`, async ({ page }) => {
    await openPaywall(page);
    await getControl(page, "button", /^Buy yearly/).waitFor();
    await setDevSettings(page, { billingOutcome });
    await pressButton(page, /^Buy yearly/);
    await captureScreen(page, `paywall-purchase-${billingOutcome}`);
  });
}

test("paywall with a product missing from the store", async ({ page }) => {
  await openPaywall(page, { missingProduct: "monthly" });
  await captureScreen(page, "paywall-missing-product");
});

test("paywall after the store dialog times out", async ({ page }) => {
  await page.clock.install();
  await openPaywall(page);
  await getControl(page, "button", /^Buy yearly/).waitFor();
  await setDevSettings(page, { billingDelayMs: NEVER_MS });
  await pressButton(page, /^Buy yearly/);
  await page.clock.fastForward(STORE_DIALOG_TIMEOUT_MS);
  await captureScreen(page, "paywall-timeout");
});

test("paywall restore", async ({ page }) => {
  await openPaywall(page, { billingOutcome: "empty" });
  await pressButton(page, "Restore purchases");
  await captureScreen(page, "paywall-nothing-to-restore");
  await setDevSettings(page, { billingDelayMs: NEVER_MS });
  await pressButton(page, "Restore purchases");
  await captureScreen(page, "paywall-restoring");
});

test("paywall for a subscriber", async ({ page }) => {
  await openPaywall(page, { ownedPlan: "yearly" });
  await captureScreen(page, "paywall-subscriber");
  await selectPlan(page, "Monthly");
  await pressButton(page, /^Switch to monthly/);
  await captureScreen(page, "paywall-switch-deferred");
  await selectPlan(page, "Lifetime");
  await captureScreen(page, "paywall-lifetime-overlap");
  await pressButton(page, /^Buy lifetime/);
  await captureScreen(page, "paywall-lifetime");
});

test("settings", async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, "settings-free");
  await setDevSettings(page, { ownedPlan: "monthly" });
  await captureScreen(page, "settings-premium");
  await setDevSettings(page, { billingOutcome: "offline" });
  await pressButton(page, "Restore purchases");
  await captureScreen(page, "settings-restore-offline");
  await page.goto("/?billingOutcome=offline&clockOffsetHours=960");
  await pressButton(page, "Settings");
  await captureScreen(page, "settings-paused");
});

test("premium screen after a lapse", async ({ page }) => {
  await openApp(page, { ownedPlan: "yearly" });
  await openTab(page, "Practice");
  await pressButton(page, /^A Kinder Voice/);
  await setDevSettings(page, { ownedPlan: "none" });
  await captureScreen(page, "premium-gate");
});

test("legal pages", async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^Privacy/);
  await captureScreen(page, "legal-privacy");
  await pressButton(page, "Back");
  await pressButton(page, "Terms of use");
  await captureScreen(page, "legal-terms");
  await pressButton(page, "Back");
  await pressButton(page, "Licenses");
  await captureScreen(page, "legal-licenses");
  await pressButton(page, /^Lora/);
  await captureScreen(page, "legal-license-text");
});
