import { readFile } from "node:fs/promises";

import { pressButton } from "./app";

export async function openBackupScreen(page) {
  await pressButton(page, "Settings");
  await pressButton(page, /^Backup/);
}

/** Starts on the Backup screen, and returns the bytes of the saved file. */
export async function saveBackup(page) {
  const download = page.waitForEvent("download");
  await pressButton(page, "Save to a folder");
  return readFile(await (await download).path());
}

export async function chooseFile(page, content, buttonName = "Choose a file") {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const name = "mornleaf-backup-2027-01-11-094100.json";
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
