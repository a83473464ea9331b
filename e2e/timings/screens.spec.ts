/** Prints how long each main action takes through the screens. It is a benchmark, not a test. */
import { test } from "@playwright/test";

import { createSentenceGenerator } from "@/dev/sampleData/generatedText";
import { getControl, openApp, openTab, pressButton } from "@/e2e/helpers/app";
import { chooseFile, openBackupScreen, saveBackup } from "@/e2e/helpers/backup";
import { openImport } from "@/e2e/helpers/import";

import { installStopwatch, measureAction } from "./stopwatch";

const FIRST_TEXT_BY_TAB = {
  Collection: "Favorites",
  Practice: "Steady Mornings",
  Journal: "January 2027",
  Widgets: "Sync now",
};

async function measureSlowestKeystroke(page, query) {
  const searchBox = page.getByRole("searchbox");
  const durations = [];
  await searchBox.focus();
  for (const character of query) {
    durations.push(await measureAction(page, () => page.keyboard.insertText(character)));
  }
  await searchBox.clear();
  return Math.max(...durations);
}

for (const data of ["sample", "large"]) {
  test(`${data} data`, async ({ page }) => {
    const printTiming = (label, durationMs) =>
      console.log(`  ${data.padEnd(8)}${label.padEnd(36)}${durationMs.toFixed(0).padStart(7)} ms`);
    const measureButton = async (label, name, text) =>
      printTiming(label, await measureAction(page, () => pressButton(page, name), text));

    await page.addInitScript(installStopwatch, "Today’s card");
    await openApp(page, { data, ownedPlan: "yearly" });
    await page.reload();
    printTiming("Launch to first card", await page.evaluate(() => window.launchTiming));
    await page.waitForTimeout(5000);
    await measureButton("Next card", /Today’s card ·/, "");

    for (const [name, text] of Object.entries(FIRST_TEXT_BY_TAB)) {
      printTiming(
        `${name}, first render`,
        await measureAction(page, () => openTab(page, name), text),
      );
    }
    await measureButton("Widget sync", "Sync now", "Synced just now");
    await measureButton("Builder, first render", "Design Medium", "Full color");
    await pressButton(page, "Back");

    await openTab(page, "Journal");
    printTiming("Journal search, slowest key", await measureSlowestKeystroke(page, "morning"));
    await pressButton(page, "New entry");
    await getControl(page, "textbox", "Entry").fill("A quiet morning.");
    await measureButton("Save a journal entry", "Save", "Saved");

    await openTab(page, "Collection");
    printTiming("Collection search, slowest key", await measureSlowestKeystroke(page, "morning"));
    await pressButton(page, "Add affirmation");
    await getControl(page, "textbox", "Affirmation").fill("I can take my time today.");
    await measureButton("Save an affirmation", "Save", "I can take my time today.Uncategorized");

    await openImport(page);
    const generateSentence = createSentenceGenerator(77);
    const lines = Array.from({ length: 500 }, (_, index) => `${generateSentence()} ${index}`);
    await getControl(page, "textbox", "One affirmation per line").fill(lines.join("\n"));
    await measureButton("Preview 500 lines", "Preview", "Add 500");
    await measureButton("Import 500 lines", /^Add 500/, "Added 500");

    await openTab(page, "Today");
    await openBackupScreen(page);
    let backupBytes;
    const exportBackup = async () => (backupBytes = await saveBackup(page));
    printTiming("Export", await measureAction(page, exportBackup, "Backup saved"));
    await pressButton(page, /^Restore from backup/);
    const readBackup = () => chooseFile(page, backupBytes);
    printTiming("Read the backup", await measureAction(page, readBackup, "Backed up on"));
    await measureButton("Merge the backup", "Merge", "Backup merged");
  });
}
