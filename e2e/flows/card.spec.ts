import { expect, test } from "@playwright/test";

import { dragBy, getControl, openApp, pressButton, reloadApp } from "@/e2e/helpers/app";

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
  await reloadApp(page);
  await pressButton(page, "Customize");
  await expect(getControl(page, "radio", "Night")).toBeChecked();
});

test("a 280-character text scrolls to its end on a card that cannot hold it", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { data: "extreme" });
  await pressButton(page, /Today’s card/);
  await expect(page.getByText("Scroll to read it all")).toBeVisible();
  const text = page.getByText(/^When the day asks/);
  await text.locator("../..").hover();
  await page.mouse.wheel(0, 1000);
  const { y: captionTop } = await page.getByText("Scroll to read it all").boundingBox();
  await expect
    .poll(() => text.evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThan(captionTop);
});
