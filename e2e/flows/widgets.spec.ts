import { expect, test } from "@playwright/test";

import { dragBy, getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";

async function openSurfacePanel(page) {
  await openApp(page, { ownedPlan: "yearly", billingDelayMs: "0" });
  await openTab(page, "Widgets");
  await pressButton(page, "Design Medium");
  await openTab(page, "Surface");
}

test("the angle slider turns the gradient of the preview", async ({ page }) => {
  await openSurfacePanel(page);
  const gradient = getControl(page, "img", /^Preview/).locator("linearGradient");
  const initialStartX = await gradient.getAttribute("x1");
  const slider = getControl(page, "slider", "Angle");
  await slider.scrollIntoViewIfNeeded();
  await slider.click({ position: { x: 150, y: 20 } });
  await expect(gradient).not.toHaveAttribute("x1", initialStartX);
});

test("a drag in the color picker changes the color of the preview", async ({ page }) => {
  await openSurfacePanel(page);
  await pressButton(page, /^Color 1/);
  await dragBy(page, page.getByLabel("Saturation and brightness"), 60, 20);
  const firstStop = getControl(page, "img", /^Preview/)
    .locator("stop")
    .first();
  await expect(firstStop).not.toHaveAttribute("stop-color", "#FCE3C8");
});

test.describe("contact sheet", () => {
  test.use({ viewport: { width: 1660, height: 900 } });

  test("the browser draws every line in full and within its widget", async ({ page }) => {
    await page.goto("/?contactSheet");
    await getControl(page, "region", "presets").waitFor();
    const clippedLines = await page.locator("[aria-hidden=true] [dir=auto]").evaluateAll((lines) =>
      lines
        .filter((line) => {
          const range = document.createRange();
          range.selectNodeContents(line);
          const textBounds = range.getBoundingClientRect();
          const widgetBounds = line.parentElement.getBoundingClientRect();
          const isEllipsized = line.scrollWidth > line.clientWidth;
          return (
            isEllipsized ||
            textBounds.left < widgetBounds.left ||
            textBounds.right > widgetBounds.right
          );
        })
        .map((line) => line.textContent),
    );
    expect(clippedLines).toEqual([]);
  });
});
