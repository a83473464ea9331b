import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_CATEGORY_COUNT,
  MAX_BACKUP_PHOTO_BYTES,
  MAX_BACKUP_PHOTO_COUNT,
  MAX_BACKUP_RECORD_BYTES,
} from "@/constants/backup";

export const MAX_PHOTO_BASE64_LENGTH = Math.ceil(MAX_BACKUP_PHOTO_BYTES / 3) * 4;

/** Running totals of a file. Export and restore keep the same ones, and so agree on the limits. */
export interface BackupSize {
  fileBytes: number;
  photoBase64Bytes: number;
  largestPhotoBase64Bytes: number;
  photoCount: number;
  categoryCount: number;
}

export const EMPTY_BACKUP_SIZE: BackupSize = {
  fileBytes: 0,
  photoBase64Bytes: 0,
  largestPhotoBase64Bytes: 0,
  photoCount: 0,
  categoryCount: 0,
};

export function addPhotoSize(size: BackupSize, base64: string): BackupSize {
  return {
    ...size,
    photoBase64Bytes: size.photoBase64Bytes + base64.length,
    largestPhotoBase64Bytes: Math.max(size.largestPhotoBase64Bytes, base64.length),
    photoCount: size.photoCount + 1,
  };
}

export function exceedsBackupLimits(size: BackupSize): boolean {
  return (
    size.fileBytes > MAX_BACKUP_BYTES ||
    size.fileBytes - size.photoBase64Bytes > MAX_BACKUP_RECORD_BYTES ||
    size.largestPhotoBase64Bytes > MAX_PHOTO_BASE64_LENGTH ||
    size.photoCount > MAX_BACKUP_PHOTO_COUNT ||
    size.categoryCount > MAX_BACKUP_CATEGORY_COUNT
  );
}
