import { test } from "@playwright/test";

import { getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";
import { chooseImportFile, openImport, previewLines } from "@/e2e/helpers/import";
import { captureScreen } from "@/e2e/helpers/screenshots";

test("import", async ({ page }) => {
  await openApp(page);
  await openImport(page);
  await captureScreen(page, "import");
  await chooseImportFile(page, "list.txt", [0x63, 0x61, 0x66, 0xe9]);
  await captureScreen(page, "import-error");
  await previewLines(page, [
    "• I can take my time",
    "• I am enough",
    "• I sleep well\tSleep",
    "• أنا هادئ وقوي",
    "• 我很平静 🌱",
    "I keep going, one slow step after another. ".repeat(8),
  ]);
  await captureScreen(page, "import-preview");
  await pressButton(page, "Cancel");
  await chooseImportFile(page, "list.csv", "I let the day go,Sleep\nI do one thing,Work");
  await captureScreen(page, "import-preview-table");
  await pressButton(page, "Cancel");
  await previewLines(page, ["I am enough", "Breathe"]);
  await captureScreen(page, "import-nothing-new");
});

test("starter packs", async ({ page }) => {
  await openApp(page, { data: "empty" });
  await openTab(page, "Collection");
  await pressButton(page, "Browse starter packs");
  await captureScreen(page, "starter-packs");
  await pressButton(page, /^Calm,/);
  await getControl(page, "checkbox", "My shoulders can drop").click();
  await captureScreen(page, "starter-pack");
  await pressButton(page, "Add 14 affirmations");
  await pressButton(page, /^Calm,/);
  await captureScreen(page, "starter-pack-partly-added");
  await pressButton(page, "Add 1 affirmation");
  await pressButton(page, /^Calm,/);
  await captureScreen(page, "starter-pack-added");
});
