import { MAX_BACKUP_BYTES } from "@/constants/backup";
import type { Backup, BackupFault, BackupPhoto } from "@/domain/backup/backupFormat";
import { parseBackup } from "@/domain/backup/backupParser";
import type { PickedDocument } from "@/services/documentPicker";
import type { FileStorage } from "@/services/fileStorage";
import type { Services } from "@/services/services";

import { removeUnreferencedPhotos } from "./photoStorage";
import { reportProgress, type TransferTask } from "./transferTask";

/**
 * A valid backup whose photos are already in the photo directory. Nothing refers to them before
 * the restore is stored, so the next launch removes them if the app is stopped.
 */
export interface StagedBackup {
  backup: Backup;
  /** The new file of each photo, by its name in the backup. An identical local photo has none. */
  stagedFileNames: ReadonlyMap<string, string>;
}

export function removeStagedPhotos(
  fileStorage: FileStorage,
  stagedFileNames: StagedBackup["stagedFileNames"],
  keptNames: ReadonlySet<string> = new Set(),
): void {
  removeUnreferencedPhotos(fileStorage, [...stagedFileNames.values()], keptNames);
}

/** Rejects if `task` is cancelled or a file operation fails. Only success leaves photos staged. */
export async function readBackupFile(
  { fileStorage, idGenerator }: Pick<Services, "fileStorage" | "idGenerator">,
  document: PickedDocument,
  task: TransferTask,
): Promise<StagedBackup | BackupFault> {
  if (document.byteCount > MAX_BACKUP_BYTES) return { reason: "tooLarge" };
  const localNames = new Set(fileStorage.listFileNames("photos"));
  const stagedFileNames = new Map<string, string>();

  async function stagePhoto({ name, base64 }: BackupPhoto): Promise<void> {
    if (localNames.has(name) && (await fileStorage.readBase64("photos", name)) === base64) return;
    const fileName = `${idGenerator.createId()}.jpg`;
    stagedFileNames.set(name, fileName);
    fileStorage.writeBase64("photos", fileName, base64);
  }

  let isStaged = false;
  try {
    const result = await parseBackup(await document.openChunks(), stagePhoto, (readByteCount) =>
      reportProgress(task, readByteCount / Math.max(document.byteCount, readByteCount, 1)),
    );
    isStaged = result.success;
    return result.success ? { backup: result.backup, stagedFileNames } : result;
  } finally {
    if (!isStaged) removeStagedPhotos(fileStorage, stagedFileNames);
  }
}
