import { test } from "@playwright/test";

import { openApp, openTab, pressButton } from "@/e2e/helpers/app";
import { captureScreen } from "@/e2e/helpers/screenshots";

test("collection", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Collection");
  await captureScreen(page, "collection");
  await pressButton(page, "I am calm, and I have time.");
  await captureScreen(page, "editor");
  await pressButton(page, "Delete affirmation");
  await captureScreen(page, "editor-delete");
});
