const MEGABYTE = 1024 * 1024;

export const BACKUP_SCHEMA_VERSION = 1;

export const MAX_BACKUP_BYTES = 2048 * MEGABYTE;
export const MAX_BACKUP_PHOTO_BYTES = 20 * MEGABYTE;
/** Everything in the file but the photos' base64 data. */
export const MAX_BACKUP_RECORD_BYTES = 128 * MEGABYTE;
export const MAX_BACKUP_PHOTO_COUNT = 20_000;
/** Storage lists every category id in one value, which must stay under 512 KB. */
export const MAX_BACKUP_CATEGORY_COUNT = 5000;

export const BACKUP_REMINDER_DAYS = 30;
