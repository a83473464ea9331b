import { createBackupCollector } from "./backupCollector";
import type { Backup, BackupFault, BackupPhoto } from "./backupFormat";
import { normalizeBackup } from "./backupNormalizer";
import {
  addPhotoSize,
  EMPTY_BACKUP_SIZE,
  exceedsBackupLimits,
  MAX_PHOTO_BASE64_LENGTH,
} from "./backupSize";
import { createFieldStream } from "./fieldStream";

/** No record is longer than a photo, whose slashes a JSON writer may have escaped. */
const MAX_UNFINISHED_BYTES = MAX_PHOTO_BASE64_LENGTH * 1.1;

export type BackupParseResult =
  { success: true; backup: Backup } | ({ success: false } & BackupFault);

/**
 * Reads a backup file with one chunk and one photo in memory at a time. `onPhoto` can be called
 * for a file that later proves invalid. `onProgress` is awaited after each chunk. No content makes
 * the promise reject, but an error thrown by `chunks` or by a callback does.
 */
export async function parseBackup(
  chunks: Iterable<Uint8Array>,
  onPhoto: (photo: BackupPhoto) => void | Promise<void>,
  onProgress?: (readByteCount: number) => void | Promise<void>,
): Promise<BackupParseResult> {
  const stream = createFieldStream();
  const collector = createBackupCollector();
  let size = EMPTY_BACKUP_SIZE;
  let readByteCount = 0;
  let unfinishedByteCount = 0;

  for (const chunk of chunks) {
    const events = stream.write(chunk);
    if (!events) return { success: false, reason: "notJson" };
    // Bytes from this chunk on may belong to a photo that is not counted yet.
    if (events.length > 0) size = { ...size, fileBytes: readByteCount };
    unfinishedByteCount = events.length > 0 ? 0 : unfinishedByteCount + chunk.length;
    readByteCount += chunk.length;

    for (const event of events) {
      const photo = collector.addField(event);
      if (!photo) continue;
      size = addPhotoSize(size, photo.base64);
      if (exceedsBackupLimits(size)) return { success: false, reason: "tooLarge" };
      await onPhoto(photo);
    }

    const fault = collector.getEarlyFault();
    if (fault) return { success: false, ...fault };
    size = { ...size, categoryCount: collector.getCategoryCount() };
    if (exceedsBackupLimits(size) || unfinishedByteCount > MAX_UNFINISHED_BYTES) {
      return { success: false, reason: "tooLarge" };
    }
    await onProgress?.(readByteCount);
  }

  if (!stream.isComplete()) return { success: false, reason: "notJson" };
  const result = collector.getResult();
  if ("reason" in result) return { success: false, ...result };
  if (exceedsBackupLimits({ ...size, fileBytes: readByteCount })) {
    return { success: false, reason: "tooLarge" };
  }
  return { success: true, backup: normalizeBackup(result) };
}
