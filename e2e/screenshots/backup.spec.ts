import { test } from "@playwright/test";

import { openApp, openTab, pressButton, setDevSettings } from "@/e2e/helpers/app";
import { chooseFile, openBackupScreen, saveBackup } from "@/e2e/helpers/backup";
import { captureScreen } from "@/e2e/helpers/screenshots";

/** Stops a transfer at its next yield to the event loop. */
function suspendTransfers(page) {
  return page.evaluate(() => {
    const setSystemTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs) => delayMs !== 0 && setSystemTimeout(callback, delayMs);
  });
}

async function exportDataSet(page, data) {
  await openApp(page, { data });
  await openBackupScreen(page);
  return saveBackup(page);
}

test("export", async ({ page }) => {
  await openApp(page);
  await openBackupScreen(page);
  await captureScreen(page, "backup");
  await saveBackup(page);
  await captureScreen(page, "backup-saved");
  await pressButton(page, "Share backup");
  await page.getByText("Backup file created", { exact: true }).waitFor();
  await captureScreen(page, "backup-shared");
  await suspendTransfers(page);
  await pressButton(page, "Share backup");
  await captureScreen(page, "backup-exporting");
});

test("restore with Merge", async ({ page }) => {
  const backup = JSON.parse(await exportDataSet(page, "sample"));
  await pressButton(page, /^Restore from backup/);
  await captureScreen(page, "restore");
  await chooseFile(page, "I am calm");
  await captureScreen(page, "restore-not-json");
  await chooseFile(page, JSON.stringify({ ...backup, cardStyle: {} }), "Choose another file");
  await captureScreen(page, "restore-invalid-field");

  backup.affirmations.push({ ...backup.affirmations[0], id: "added", text: "I am new here." });
  backup.journalEntries[0].body = "Another version of this entry.";
  backup.visionBoards[0].id = "added";
  backup.visionBoards[0].tiles.find((tile) => tile.imagePath).imagePath = "missing.jpg";
  await chooseFile(page, JSON.stringify(backup), "Choose another file");
  await page.getByText("Backed up on").waitFor();
  await captureScreen(page, "restore-preview");
  await pressButton(page, "Replace");
  await captureScreen(page, "restore-replace");
  await pressButton(page, "Cancel");
  await setDevSettings(page, { storageWrites: "fail" });
  await pressButton(page, "Merge");
  await captureScreen(page, "restore-failed");
  await setDevSettings(page, { storageWrites: "success" });
  await pressButton(page, "Merge");
  await page.getByText("Backup merged").waitFor();
  await captureScreen(page, "restore-merged");
});

test("restore from Onboarding", async ({ page }) => {
  const bytes = await exportDataSet(page, "large");
  await openApp(page, { data: "fresh" });
  await pressButton(page, "Restore from backup");
  await chooseFile(page, bytes);
  await page.getByText("Backed up on").waitFor();
  await captureScreen(page, "restore-fresh-preview");
  await pressButton(page, "Restore");
  await page.getByText("Backup restored").waitFor();
  await captureScreen(page, "restore-fresh-result");
});

test("reading", async ({ page }) => {
  const bytes = await exportDataSet(page, "extreme");
  await pressButton(page, /^Restore from backup/);
  await suspendTransfers(page);
  await chooseFile(page, bytes);
  await captureScreen(page, "restore-reading");
});

test("reminder", async ({ page }) => {
  await openApp(page);
  await setDevSettings(page, { clockOffsetHours: "960" });
  await openTab(page, "Journal");
  await captureScreen(page, "backup-reminder");
});
