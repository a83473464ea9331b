import { expect, test } from "@playwright/test";

import { dragBy, getControl, openApp, pressButton } from "@/e2e/helpers/app";

function getCard(page, position) {
  return getControl(page, "button", new RegExp(` ${position} of 24$`));
}

test("a pointer tap shows the next card", async ({ page }) => {
  await openApp(page);
  await getCard(page, 12).click();
  await expect(getCard(page, 13)).toBeVisible();
});

test("a pointer swipe to the right shows the previous card", async ({ page }) => {
  await openApp(page);
  await dragBy(page, getCard(page, 12), 130, 0);
  await expect(getCard(page, 11)).toBeVisible();
});

test("the card style persists after a reload", async ({ page }) => {
  await openApp(page);
  await pressButton(page, "Customize");
  await getControl(page, "radio", "Night").click();
  await pressButton(page, "Done");
  await page.reload();
  await pressButton(page, "Customize");
  await expect(getControl(page, "radio", "Night")).toBeChecked();
});
