import { z } from "zod";

import { type AppData, type SectionName, STARTUP_SECTION_NAMES } from "@/domain/appData";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { splitIntoBatches } from "@/utils/arrays";

import { readGeneration, readValue } from "./generations";
import { parseGroup, parseJsonArray } from "./section";
import { getSection } from "./sections";
import { getIndexKey, getSectionPrefix } from "./storageKeys";

/** Reading in batches returns control to the UI while a large section loads. */
const READ_BATCH_SIZE = 200;

/**
 * A startup section lists its groups in an index, so that launch time does not depend on the
 * number of keys in other sections. Other sections, and a corrupt index, use a key scan.
 */
export async function listGroupKeys(
  storage: KeyValueStorage,
  generation: number,
  name: SectionName,
): Promise<string[]> {
  if (STARTUP_SECTION_NAMES.includes(name)) {
    const index = parseJsonArray((await readValue(storage, getIndexKey(generation, name))) ?? "[]");
    if (index) return index.map(String);
  }
  const prefix = getSectionPrefix(generation, name);
  const allKeys = await storage.getAllKeys();
  return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export interface SectionContent<Data> {
  data: Data;
  invalidRecords: { groupKey: string; json: string }[];
}

export async function readSection<Name extends SectionName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<SectionContent<AppData[Name]>> {
  const section = getSection(name);
  // A compiled schema validates several times faster on an engine without a JIT.
  const recordSchema = z.compile(section.recordSchema);
  const generation = await readGeneration(storage);
  const prefix = getSectionPrefix(generation, name);
  const keys = (await listGroupKeys(storage, generation, name)).map((key) => prefix + key);
  const records: unknown[] = [];
  const invalidRecords: SectionContent<unknown>["invalidRecords"] = [];
  for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    for (const [key, value] of await storage.multiGet(batch)) {
      if (value === null) continue;
      const group = parseGroup(recordSchema, value);
      const groupKey = key.slice(prefix.length);
      records.push(...group.records);
      invalidRecords.push(...group.invalidValues.map((json) => ({ groupKey, json })));
    }
  }
  return { data: section.fromRecords(records), invalidRecords };
}
