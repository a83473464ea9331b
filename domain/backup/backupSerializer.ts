import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";

import { BACKUP_SCHEMA_VERSION } from "@/constants/backup";

import {
  BACKUP_SECTION_NAMES,
  type BackupPhoto,
  SECTION_FORMATS,
  type UserData,
} from "./backupFormat";

export const BACKUP_FILE_PREFIX = "mornleaf-backup-";

/** Closes the photo list that `serializeRecords` opens. */
export const BACKUP_FILE_END = "\n  ]\n}\n";

/** Includes the local time, so that a second backup on one day does not replace the first. */
export function getBackupFileName(now: Date): string {
  return `${BACKUP_FILE_PREFIX}${lightFormat(now, "yyyy-MM-dd-HHmmss")}.json`;
}

function serializeElement(element: unknown, index: number): string {
  return `${index === 0 ? "" : ","}\n    ${JSON.stringify(element)}`;
}

/**
 * Yields the file up to its photos, with at most one record per piece. Throws on a record that
 * restoring would refuse.
 */
export function* serializeRecords(data: UserData, now: Date): Iterable<string> {
  yield `{\n  "schemaVersion": ${BACKUP_SCHEMA_VERSION},\n  "createdAt": "${now.toISOString()}",\n`;
  for (const name of BACKUP_SECTION_NAMES) {
    const section = data[name];
    const schema = z.compile(SECTION_FORMATS[name].schema);
    if (Array.isArray(section)) {
      yield `  "${name}": [`;
      for (const [index, record] of section.entries()) {
        yield serializeElement(schema.parse(record), index);
      }
      yield "\n  ],\n";
    } else {
      yield `  "${name}": ${JSON.stringify(schema.parse(section))},\n`;
    }
  }
  yield `  "photos": [`;
}

export function serializePhoto(photo: BackupPhoto, index: number): string {
  return serializeElement(photo, index);
}
