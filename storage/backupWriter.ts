import { getReferencedPhotoNames } from "@/domain/appData";
import type { UserData } from "@/domain/backup/backupFormat";
import {
  BACKUP_FILE_END,
  BACKUP_FILE_PREFIX,
  getBackupFileName,
  serializePhoto,
  serializeRecords,
} from "@/domain/backup/backupSerializer";
import { addPhotoSize, EMPTY_BACKUP_SIZE, exceedsBackupLimits } from "@/domain/backup/backupSize";
import type { FileStorage, FileWriter } from "@/services/fileStorage";

import { reportProgress, type TransferTask } from "./transferTask";

const CHUNK_LENGTH = 128 * 1024;

/** For progress, one photo counts as this many records. */
const PHOTO_WEIGHT = 200;

/** A progress of 1 means that the file is complete and can no longer be cancelled. */
const MAX_PARTIAL_PROGRESS = 0.99;

/** A complete backup in the temporary directory. */
export interface BackupFile {
  fileName: string;
  byteCount: number;
}

/** Returns the number of bytes written, or null as soon as a backup limit is exceeded. */
async function writeContent(
  fileStorage: FileStorage,
  writer: FileWriter,
  data: UserData,
  now: Date,
  task: TransferTask,
): Promise<number | null> {
  const storedNames = new Set(fileStorage.listFileNames("photos"));
  const photoNames = [...getReferencedPhotoNames(data)].filter((name) => storedNames.has(name));
  const totalWeight =
    1 + data.affirmations.length + data.journalEntries.length + photoNames.length * PHOTO_WEIGHT;
  let size = { ...EMPTY_BACKUP_SIZE, categoryCount: data.categories.length };
  let writtenWeight = 0;

  async function writeChunk(text: string): Promise<boolean> {
    const bytes = new TextEncoder().encode(text);
    size = { ...size, fileBytes: size.fileBytes + bytes.length };
    if (exceedsBackupLimits(size)) return false;
    writer.write(bytes);
    await reportProgress(task, Math.min(writtenWeight / totalWeight, MAX_PARTIAL_PROGRESS));
    return true;
  }

  let pendingText = "";
  for (const piece of serializeRecords(data, now)) {
    pendingText += piece;
    writtenWeight += 1;
    if (pendingText.length < CHUNK_LENGTH) continue;
    if (!(await writeChunk(pendingText))) return null;
    pendingText = "";
  }
  if (!(await writeChunk(pendingText))) return null;

  for (const [index, name] of photoNames.entries()) {
    const base64 = await fileStorage.readBase64("photos", name);
    size = addPhotoSize(size, base64);
    writtenWeight += PHOTO_WEIGHT;
    if (!(await writeChunk(serializePhoto({ name, base64 }, index)))) return null;
  }
  return (await writeChunk(BACKUP_FILE_END)) ? size.fileBytes : null;
}

/**
 * Writes `data` and its photos to a temporary file, which replaces any earlier one. Resolves to
 * null if the file would exceed a limit. Only a complete file is left behind.
 */
export async function writeBackupFile(
  fileStorage: FileStorage,
  data: UserData,
  now: Date,
  task: TransferTask,
): Promise<BackupFile | null> {
  for (const name of fileStorage.listFileNames("temporary")) {
    if (name.startsWith(BACKUP_FILE_PREFIX)) fileStorage.deleteFile("temporary", name);
  }
  const fileName = getBackupFileName(now);
  const writer = fileStorage.openWriter("temporary", fileName);
  let byteCount: number | null = null;
  try {
    byteCount = await writeContent(fileStorage, writer, data, now, task);
    if (byteCount === null) return null;
    task.onProgress(1);
    return { fileName, byteCount };
  } finally {
    writer.close();
    if (byteCount === null) fileStorage.deleteFile("temporary", fileName);
  }
}
