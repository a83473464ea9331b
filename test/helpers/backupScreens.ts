import { flushEffects, pressButton } from "./renderApp";

export async function openBackupScreen() {
  await pressButton("Settings");
  await pressButton(/^Backup/);
}

/** Starts on the Backup screen, and returns the bytes that the share sheet received. */
export async function shareBackup({ fileStorage, shareSheet }) {
  await pressButton("Share backup");
  const fileName = shareSheet.shareFile.mock.lastCall[0].split("/").at(-1);
  return fileStorage.files.get(`temporary/${fileName}`);
}

/** Starts on the Backup screen or on Onboarding. `content` is text or bytes. */
export async function chooseBackupFile({ documentPicker }, content) {
  documentPicker.setDocument("backup.json", content);
  await pressButton(/^Restore from backup/);
  await pressButton("Choose a file");
  await flushEffects();
}
