import {
  type AppData,
  SECTION_NAMES,
  type SectionName,
  STARTUP_SECTION_NAMES,
} from "@/domain/appData";
import type { KeyValuePair, KeyValueStorage } from "@/services/keyValueStorage";

import { readGeneration } from "./generations";
import { serializeGroups } from "./section";
import { listGroupKeys } from "./sectionReader";
import { getSection } from "./sections";
import { getIndexKey, getSectionPrefix } from "./storageKeys";

export type GroupKeysBySection = Map<SectionName, Set<string>>;

/** Returns the index write that `groupKeys` need, or no write if they are all listed. */
async function getIndexWrites(
  storage: KeyValueStorage,
  generation: number,
  name: SectionName,
  groupKeys: readonly string[],
): Promise<KeyValuePair[]> {
  if (!STARTUP_SECTION_NAMES.includes(name)) return [];
  const listedKeys = await listGroupKeys(storage, generation, name);
  const requiredKeys = [...new Set([...listedKeys, ...groupKeys])];
  if (requiredKeys.length === listedKeys.length) return [];
  return [[getIndexKey(generation, name), JSON.stringify(requiredKeys)]];
}

/**
 * Writes the changed groups in an order of which every prefix loads as valid data: an index
 * before its groups, a referenced section before the sections that refer to it, and removals last.
 */
export async function writeGroups(
  storage: KeyValueStorage,
  data: AppData,
  changedGroups: GroupKeysBySection,
): Promise<void> {
  const generation = await readGeneration(storage);
  const pairs: KeyValuePair[] = [];
  const removedKeys: string[] = [];
  for (const name of SECTION_NAMES) {
    const groupKeys = changedGroups.get(name);
    if (!groupKeys) continue;
    const groups = serializeGroups(getSection(name), data[name], groupKeys);
    const prefix = getSectionPrefix(generation, name);
    pairs.push(...(await getIndexWrites(storage, generation, name, [...groups.keys()])));
    for (const groupKey of groupKeys) {
      const json = groups.get(groupKey);
      if (json === undefined) removedKeys.push(prefix + groupKey);
      else pairs.push([prefix + groupKey, json]);
    }
  }
  if (pairs.length > 0) await storage.multiSet(pairs);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}
