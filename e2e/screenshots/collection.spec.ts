import { test } from "@playwright/test";

import { dragBy, getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";
import { chooseImportFile, openImport } from "@/e2e/helpers/import";
import { captureScreen } from "@/e2e/helpers/screenshots";

const FIRST_TEXT = "I am calm, and I have time.";

async function openCollection(page, data = "sample") {
  await openApp(page, { data });
  await openTab(page, "Collection");
}

function enterQuery(page, query) {
  return getControl(page, "searchbox", "Search affirmations").fill(query);
}

test("collection search", async ({ page }) => {
  await openCollection(page);
  await enterQuery(page, "calm");
  await captureScreen(page, "collection-search");
  await getControl(page, "radio", /^Rest/).click();
  await captureScreen(page, "collection-no-matches-in-category");
  await enterQuery(page, "I am brave");
  await captureScreen(page, "collection-no-matches");
});

test("collection row actions", async ({ page }) => {
  await openCollection(page);
  await dragBy(page, getControl(page, "button", FIRST_TEXT), -140, 0);
  await captureScreen(page, "collection-swipe");
  await pressButton(page, "Move");
  await captureScreen(page, "collection-move");
  await pressButton(page, "Cancel");
  await pressButton(page, `Options for ${FIRST_TEXT}`);
  await captureScreen(page, "collection-row-menu");
});

test("collection selection", async ({ page }) => {
  await openCollection(page);
  await pressButton(page, "Collection menu");
  await captureScreen(page, "collection-menu");
  await pressButton(page, "Select affirmations");
  await getControl(page, "checkbox", FIRST_TEXT).click();
  await getControl(page, "checkbox", /^I speak calmly/).click();
  await captureScreen(page, "collection-selection");
  await pressButton(page, "Delete");
  await pressButton(page, "Delete");
  await captureScreen(page, "collection-undo");
});

test("collection with extreme content", async ({ page }) => {
  await openCollection(page, "extreme");
  await captureScreen(page, "collection-extreme");
  await getControl(page, "button", /^When the day/).click();
  await captureScreen(page, "editor-extreme");
  await pressButton(page, "Back");
  await pressButton(page, "Categories");
  await captureScreen(page, "categories-extreme");
});

test("collection of 10,000, scrolled", async ({ page }) => {
  await openCollection(page, "large");
  await enterQuery(page, "the ");
  await page.mouse.move(190, 500);
  await page.mouse.wheel(0, 900);
  await captureScreen(page, "collection-large");
});

test("empty collection and categories", async ({ page }) => {
  await openCollection(page, "empty");
  await captureScreen(page, "collection-empty");
  await pressButton(page, "Categories");
  await captureScreen(page, "categories-empty");
});

test("editor", async ({ page }) => {
  await openCollection(page);
  await getControl(page, "radio", /^Favorites/).click();
  await pressButton(page, "Add affirmation");
  await getControl(page, "textbox", "Affirmation").fill(FIRST_TEXT);
  await captureScreen(page, "editor-duplicate");
  await getControl(page, "textbox", "Affirmation").fill("I can take my time.");
  await pressButton(page, "Save and add another");
  await captureScreen(page, "editor-add-another");
  await pressButton(page, "Back");
  await captureScreen(page, "collection-hidden-notice");
});

test("categories", async ({ page }) => {
  await openCollection(page);
  await pressButton(page, "Categories");
  await captureScreen(page, "categories");
  await pressButton(page, "New category");
  await getControl(page, "textbox", "Category name").fill("health");
  await captureScreen(page, "categories-duplicate-name");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Work/);
  await captureScreen(page, "categories-menu");
  await pressButton(page, "Delete category");
  await captureScreen(page, "categories-delete");
});

test("500 categories", async ({ page }) => {
  const rows = Array.from({ length: 500 }, (_, index) => `I take step ${index},Topic ${index}`);
  await openApp(page);
  await openImport(page);
  await chooseImportFile(page, "list.csv", rows.join("\n"));
  await pressButton(page, "Add 500 affirmations");
  await page.getByText("Added 500 affirmations").waitFor();
  await page.getByText("Added 500 affirmations").waitFor({ state: "hidden" });
  // The list has scrolled to the new rows. Pressing its tab again returns to the header.
  await openTab(page, "Collection");
  await pressButton(page, "Categories");
  await getControl(page, "button", "Show more categories").scrollIntoViewIfNeeded();
  await captureScreen(page, "categories-many");
  await pressButton(page, "Back");
  await pressButton(page, "Add affirmation");
  await captureScreen(page, "editor-many-categories");
});

test("affirmation picker", async ({ page }) => {
  await openApp(page, { ownedPlan: "none" });
  await openTab(page, "Widgets");
  await getControl(page, "button", / source/)
    .first()
    .click();
  await page.getByRole("dialog").getByRole("radio").first().click();
  await enterQuery(page, "calm");
  await captureScreen(page, "affirmation-picker");
});
