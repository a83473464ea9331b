import { expect, test } from "@playwright/test";

import { openApp, pressButton } from "@/e2e/helpers/app";
import { chooseFile, openBackupScreen, saveBackup } from "@/e2e/helpers/backup";

/** Returns a backup file without its date, and with each photo's data in place of its name. */
function getFileContent(bytes) {
  const { createdAt: _createdAt, photos, ...sections } = JSON.parse(bytes);
  const photosByName = new Map(photos.map(({ name, base64 }) => [name, base64]));
  const json = JSON.stringify(sections, (_key, value) => photosByName.get(value) ?? value);
  return { ...JSON.parse(json), photoCount: photos.length };
}

test("a fresh install restored from Onboarding exports the same content", async ({ page }) => {
  await openApp(page, { data: "extreme" });
  await openBackupScreen(page);
  const originalBytes = await saveBackup(page);

  await openApp(page, { data: "fresh" });
  await pressButton(page, "Restore from backup");
  await chooseFile(page, originalBytes);
  await pressButton(page, "Restore");
  await pressButton(page, "Go to Today");
  await openBackupScreen(page);
  const restoredContent = getFileContent(await saveBackup(page));
  expect(restoredContent.photoCount).toBeGreaterThan(0);
  expect(restoredContent).toEqual(getFileContent(originalBytes));
});
