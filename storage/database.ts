import type { AppData, SectionName } from "@/domain/appData";
import type { Services } from "@/services/services";

import { removeUnusedGenerations, writeNextGeneration } from "./generations";
import { getChangedGroupKeys } from "./section";
import { readSection } from "./sectionReader";
import { getSection } from "./sections";
import { type GroupKeysBySection, writeGroups } from "./sectionWriter";
import { QUARANTINE_PREFIX } from "./storageKeys";

export interface Database {
  /** Copies invalid records to quarantine keys. Rejects if the read or that copy fails. */
  loadSection<Name extends SectionName>(
    name: Name,
  ): Promise<{ data: AppData[Name]; quarantinedCount: number }>;
  markChanged<Name extends SectionName>(
    name: Name,
    previousData: AppData[Name],
    nextData: AppData[Name],
  ): void;
  /** Writes every changed group from `getData()`. After a rejection they remain changed. */
  flushChanges(getData: () => AppData): Promise<void>;
  /** Stores all of `data` or, after a rejection, none of it. */
  replaceData(data: AppData): Promise<void>;
  removeUnusedGenerations(): Promise<void>;
  hasQuarantinedRecords(): Promise<boolean>;
}

export function createDatabase({
  keyValueStorage: storage,
  idGenerator,
}: Pick<Services, "keyValueStorage" | "idGenerator">): Database {
  let changedGroups: GroupKeysBySection = new Map();
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  function addChangedGroups(name: SectionName, groupKeys: Iterable<string>): void {
    const mergedKeys = new Set([...(changedGroups.get(name) ?? []), ...groupKeys]);
    if (mergedKeys.size > 0) changedGroups.set(name, mergedKeys);
  }

  return {
    async loadSection(name) {
      const { data, invalidRecords } = await readSection(storage, name);
      for (const { json } of invalidRecords) {
        const quarantineKey = `${QUARANTINE_PREFIX}${name}:${idGenerator.createId()}`;
        await enqueueWrite(() => storage.multiSet([[quarantineKey, json]]));
      }
      addChangedGroups(
        name,
        invalidRecords.map(({ groupKey }) => groupKey),
      );
      return { data, quarantinedCount: invalidRecords.length };
    },

    markChanged(name, previousData, nextData) {
      addChangedGroups(name, getChangedGroupKeys(getSection(name), previousData, nextData));
    },

    flushChanges: (getData) =>
      enqueueWrite(async () => {
        if (changedGroups.size === 0) return;
        const writtenGroups = changedGroups;
        changedGroups = new Map();
        try {
          await writeGroups(storage, getData(), writtenGroups);
        } catch (error) {
          writtenGroups.forEach((groupKeys, name) => addChangedGroups(name, groupKeys));
          throw error;
        }
      }),

    replaceData: (data) =>
      enqueueWrite(async () => {
        await writeNextGeneration(storage, data);
        changedGroups = new Map();
      }),

    removeUnusedGenerations: () => enqueueWrite(() => removeUnusedGenerations(storage)),

    async hasQuarantinedRecords() {
      return (await storage.getAllKeys()).some((key) => key.startsWith(QUARANTINE_PREFIX));
    },
  };
}
