import { expect, test } from "@playwright/test";

import { dragBy, getControl, openApp, pressButton } from "@/e2e/helpers/app";
import { getPhrases, holdPhrase, openCloud } from "@/e2e/helpers/cloud";

const TRANSITION_TIMEOUT_MS = 600;

/** Reads all boxes in one frame. */
function getBoxes(page) {
  return getPhrases(page).evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

function countOverlaps(boxes) {
  return boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter((second) => first.left < second.right - 0.01 && second.left < first.right - 0.01)
      .filter((second) => first.top < second.bottom - 0.01 && second.top < first.bottom - 0.01),
  ).length;
}

async function isMoving(page) {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  const initialBoxes = await getBoxes(page);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  return JSON.stringify(await getBoxes(page)) !== JSON.stringify(initialBoxes);
}

async function openSampleCloud(page, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await openApp(page);
  await openCloud(page);
  await getPhrases(page).first().waitFor();
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
}

async function getStablePhrase(page, index) {
  const name = await getPhrases(page).nth(index).getByRole("button").getAttribute("aria-label");
  return getControl(page, "button", name);
}

test("acceptance 7: with reduce motion on, a pointer drag moves a phrase", async ({ page }) => {
  await openSampleCloud(page, "reduce");
  const phrase = await getStablePhrase(page, 0);
  const { y } = await phrase.boundingBox();

  await dragBy(page, phrase, 0, 240);

  await expect.poll(async () => (await phrase.boundingBox()).y - y).toBeGreaterThan(170);
});

test("no boxes overlap after a phrase is dropped on a moving neighbor", async ({ page }) => {
  await openSampleCloud(page, "no-preference");
  const phrase = await getStablePhrase(page, 0);
  const [origin, , , , , neighbor] = await getBoxes(page);

  await dragBy(page, phrase, neighbor.x - origin.x, neighbor.y - origin.y);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);

  expect(countOverlaps(await getBoxes(page))).toBe(0);
});

test("the phrases stop when reduce motion is switched on", async ({ page }) => {
  await openSampleCloud(page, "no-preference");
  expect(await isMoving(page)).toBe(true);

  await page.emulateMedia({ reducedMotion: "reduce" });

  expect(await isMoving(page)).toBe(false);
});

test("the phrases keep moving after the speed changes", async ({ page }) => {
  await openSampleCloud(page, "no-preference");
  await pressButton(page, "Cloud settings");
  await getControl(page, "slider", "Speed").click({ position: { x: 4, y: 20 } });
  await pressButton(page, "Done");

  expect(await isMoving(page)).toBe(true);
});

test("a pointer tap highlights a phrase", async ({ page }) => {
  await openSampleCloud(page, "reduce");
  const phrase = await getStablePhrase(page, 2);

  await phrase.click();

  await expect(phrase).toHaveAttribute("aria-selected", "true");
});

test("a pointer long press opens the card", async ({ page }) => {
  await openSampleCloud(page, "reduce");
  const phrase = await getStablePhrase(page, 2);
  const text = await phrase.getAttribute("aria-label");

  await holdPhrase(page, phrase);

  await expect(page.getByRole("dialog").getByText(text, { exact: true })).toBeVisible();
});
