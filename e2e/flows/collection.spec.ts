import { expect, test } from "@playwright/test";

import { dragBy, getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";

/** Rows are measured and animated between the steps of a gesture, with no event to await. */
const SETTLE_MS = 800;
const FIRST_TEXT = "I am calm, and I have time.";
const SECOND_TEXT = "My breath is a calm place I can always come back to.";

async function openCollection(page, data = "sample") {
  await openApp(page, { data });
  await openTab(page, "Collection");
}

async function scrollList(page, deltaY) {
  await page.mouse.move(190, 500);
  await page.mouse.wheel(0, deltaY);
}

test("a swipe to the left uncovers Delete", async ({ page }) => {
  await openCollection(page);
  await dragBy(page, getControl(page, "button", FIRST_TEXT), -140, 0);
  await pressButton(page, "Delete");
  await expect(getControl(page, "heading", "Delete this affirmation?")).toBeVisible();
});

test("a swipe on a second row closes the first", async ({ page }) => {
  await openCollection(page);
  await dragBy(page, getControl(page, "button", FIRST_TEXT), -140, 0);
  await dragBy(page, getControl(page, "button", SECOND_TEXT), -140, 0);
  await expect(getControl(page, "button", "Delete")).toHaveCount(1);
});

test("a swipe to the right toggles the favorite", async ({ page }) => {
  await openCollection(page);
  await dragBy(page, getControl(page, "button", SECOND_TEXT), 140, 0);
  await expect(getControl(page, "radio", "Favorites, 8")).toBeVisible();
});

test("a tap on a swiped row closes it without opening the editor", async ({ page }) => {
  await openCollection(page);
  const row = getControl(page, "button", FIRST_TEXT);
  const { y, height } = await row.boundingBox();
  await dragBy(page, row, -140, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.mouse.click(20, y + height / 2);
  await expect(row).toBeEnabled();
});

test("a long press selects the row", async ({ page }) => {
  await openCollection(page);
  await getControl(page, "button", FIRST_TEXT).click({ delay: 800 });
  await expect(getControl(page, "checkbox", FIRST_TEXT)).toBeChecked();
});

test("the title collapses on a scroll down and returns on a scroll up", async ({ page }) => {
  await openCollection(page);
  const title = getControl(page, "heading", "Collection");
  await scrollList(page, 600);
  await expect(title).not.toBeInViewport();
  await scrollList(page, -100);
  await expect(title).toBeInViewport();
});

test("the list scrolls to a row added to 10,000", async ({ page }) => {
  await openCollection(page, "large");
  await pressButton(page, "Add affirmation");
  await getControl(page, "textbox", "Affirmation").fill("The newest row");
  await pressButton(page, "Save");
  await expect(getControl(page, "button", "The newest row")).toBeInViewport({ ratio: 1 });
});

test("a query typed far down the list shows its first match", async ({ page }) => {
  await openCollection(page, "large");
  await scrollList(page, 200_000);
  await page.waitForTimeout(SETTLE_MS);
  await getControl(page, "searchbox", "Search affirmations").pressSequentially("coracao calm");
  await expect(page.getByTestId("search-highlight").first()).toBeInViewport();
  await expect(getControl(page, "heading", "Collection")).toBeInViewport();
});

test("a dragged category keeps its index after a reload", async ({ page }) => {
  await openCollection(page);
  await pressButton(page, "Categories");
  await page.waitForTimeout(SETTLE_MS);
  const { x, y } = await page.getByTestId("drag-handle-Health").boundingBox();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(SETTLE_MS);
  await page.mouse.move(x, y + 90, { steps: 20 });
  await page.waitForTimeout(SETTLE_MS);
  await page.mouse.up();
  await page.waitForTimeout(SETTLE_MS);
  await page.reload();
  await openTab(page, "Collection");
  await expect(page.getByRole("radio")).toHaveText([
    /All/,
    /Fav/,
    /Work/,
    /Health/,
    /Self/,
    /Rest/,
  ]);
});
