import { expect, test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";

test("typed text is a draft after a reload with the editor open", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Journal");
  await pressButton(page, "New entry");
  await getControl(page, "textbox", "Entry").pressSequentially("Every word counts");
  await page.getByText("Draft kept").waitFor();
  await page.reload();
  await openTab(page, "Journal");
  await expect(getControl(page, "button", "Draft, Every word counts")).toBeVisible();
});

test("a new entry is in view after Save from a scrolled archive", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Journal");
  await getControl(page, "button", /^Monday, January 11/).hover();
  await page.mouse.wheel(0, 5000);
  await expect(getControl(page, "heading", "January 2027")).not.toBeInViewport();
  await pressButton(page, "New entry");
  await getControl(page, "textbox", "Entry").fill("The newest entry");
  await pressButton(page, "Save");
  await expect(getControl(page, "button", /2027, The newest entry$/)).toBeInViewport();
});

test("the last row scrolls clear of the floating button", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Journal");
  await getControl(page, "button", /^Monday, January 11/).hover();
  const lastRow = getControl(page, "button", /It was a lovely day/);
  const buttonBox = await getControl(page, "button", "New entry").boundingBox();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const rowBox = await lastRow.boundingBox();
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(buttonBox.y);
  }).toPass();
});
