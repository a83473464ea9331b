import { z } from "zod";

import { BACKUP_SCHEMA_VERSION } from "@/constants/backup";
import { dateTimeSchema } from "@/domain/fieldSchemas";

import {
  type Backup,
  type BackupFault,
  type BackupPhoto,
  backupPhotoSchema,
  type BackupSections,
  SECTION_FORMATS,
} from "./backupFormat";
import type { FieldEvent } from "./fieldStream";

const REQUIRED_SECTION_NAMES = ["affirmations", "categories"];

/** Validates the fields of a file as they are read, in any order. */
export interface BackupCollector {
  /** Returns the photo if `event` is a valid one. Photo data is not retained. */
  addField(event: FieldEvent): BackupPhoto | null;
  getCategoryCount(): number;
  /** Returns a fault as soon as the rest of the file cannot change its cause. */
  getEarlyFault(): BackupFault | null;
  /** Call after the last field. */
  getResult(): Backup | BackupFault;
}

interface ListState {
  schema: z.ZodType;
  idField: string;
  ids: Set<string>;
  records: unknown[];
}

function createListState(schema: z.ZodType, idField: string): ListState {
  return { schema: z.compile(schema), idField, ids: new Set(), records: [] };
}

export function createBackupCollector(): BackupCollector {
  const photos = createListState(backupPhotoSchema, "name");
  const lists = new Map([["photos", photos]]);
  const objectSchemas = new Map<string, z.ZodType>();
  for (const [name, { schema, idField }] of Object.entries(SECTION_FORMATS)) {
    if (idField) lists.set(name, createListState(schema, idField));
    else objectSchemas.set(name, schema);
  }
  const sections = new Map<string, unknown>();
  let schemaVersion: unknown;
  let createdAt: string | null = null;
  let isRootObject = true;
  let hasCollectionField = false;
  let fieldFault: BackupFault | null = null;

  function reportFault(reason: "invalidField" | "duplicateId", path: PropertyKey[]): null {
    fieldFault ??= { reason, fieldPath: z.core.toDotPath(path) };
    return null;
  }

  function validateValue(schema: z.ZodType, value: unknown, path: PropertyKey[]): unknown {
    const { data, error } = schema.safeParse(value);
    return error ? reportFault("invalidField", [...path, ...(error.issues[0]?.path ?? [])]) : data;
  }

  function validateRecord(list: ListState, value: unknown, path: PropertyKey[]): unknown {
    const record = validateValue(list.schema, value, path) as Record<string, unknown> | null;
    if (!record) return null;
    const id = String(record[list.idField]);
    if (list.ids.has(id)) return reportFault("duplicateId", [...path, list.idField]);
    list.ids.add(id);
    return record;
  }

  function addSection(name: string, value: unknown): void {
    const list = lists.get(name);
    const objectSchema = objectSchemas.get(name);
    if (objectSchema) sections.set(name, validateValue(objectSchema, value, [name]));
    else if (list && !Array.isArray(value)) reportFault("invalidField", [name]);
    else if (list && list !== photos) sections.set(name, list.records);
  }

  function addElement(name: string, index: number, value: unknown): BackupPhoto | null {
    const list = lists.get(name);
    const record = list && validateRecord(list, value, [name, index]);
    if (!record) return null;
    if (list === photos) return record as BackupPhoto;
    list.records.push(record);
    return null;
  }

  function getEarlyFault(): BackupFault | null {
    if (!isRootObject) return { reason: "notBackup" };
    if (typeof schemaVersion === "number" && schemaVersion > BACKUP_SCHEMA_VERSION) {
      return { reason: "newerVersion" };
    }
    // In a file of another version or another app, an invalid field is not the cause.
    return schemaVersion === BACKUP_SCHEMA_VERSION && hasCollectionField ? fieldFault : null;
  }

  return {
    getEarlyFault,
    getCategoryCount: () => lists.get("categories")?.ids.size ?? 0,

    addField({ name, index, value }) {
      if (name === null) {
        isRootObject = false;
        return null;
      }
      hasCollectionField ||= REQUIRED_SECTION_NAMES.includes(name);
      if (index !== null) return addElement(name, index, value);
      if (name === "schemaVersion") schemaVersion = value;
      else if (name === "createdAt") createdAt = dateTimeSchema.safeParse(value).data ?? null;
      else addSection(name, value);
      return null;
    },

    getResult() {
      const earlyFault = getEarlyFault();
      if (earlyFault) return earlyFault;
      if (schemaVersion === undefined || !hasCollectionField) return { reason: "notBackup" };
      const invalidName =
        schemaVersion === BACKUP_SCHEMA_VERSION
          ? REQUIRED_SECTION_NAMES.find((name) => !sections.has(name))
          : "schemaVersion";
      if (invalidName) return { reason: "invalidField", fieldPath: invalidName };
      const validSections = Object.fromEntries(sections) as BackupSections;
      return { ...validSections, createdAt, photoNames: [...photos.ids] };
    },
  };
}
