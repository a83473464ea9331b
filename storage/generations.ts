import { type AppData, SECTION_NAMES, STARTUP_SECTION_NAMES } from "@/domain/appData";
import type { KeyValuePair, KeyValueStorage } from "@/services/keyValueStorage";
import { splitIntoBatches } from "@/utils/arrays";

import { serializeGroups } from "./section";
import { getSection } from "./sections";
import {
  GENERATION_POINTER_KEY,
  GENERATIONS_PREFIX,
  getGenerationPrefix,
  getIndexKey,
  getSectionPrefix,
} from "./storageKeys";

const WRITE_BATCH_SIZE = 200;

export async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  const pairs = await storage.multiGet([key]);
  return pairs[0]?.[1] ?? null;
}

export async function readGeneration(storage: KeyValueStorage): Promise<number> {
  const pointer = (await readValue(storage, GENERATION_POINTER_KEY)) ?? "0";
  if (!/^\d+$/.test(pointer)) {
    throw new Error(`Invalid generation pointer: expected an integer, received "${pointer}"`);
  }
  return Number(pointer);
}

/** Removes the keys of every generation but the one that the stored pointer names. */
export async function removeUnusedGenerations(storage: KeyValueStorage): Promise<void> {
  const currentPrefix = getGenerationPrefix(await readGeneration(storage));
  const unusedKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(GENERATIONS_PREFIX) && !key.startsWith(currentPrefix),
  );
  if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
}

/** Writes `data` beside the current generation, then switches the pointer to it in one write. */
export async function writeNextGeneration(storage: KeyValueStorage, data: AppData): Promise<void> {
  await removeUnusedGenerations(storage);
  const generation = (await readGeneration(storage)) + 1;
  for (const name of SECTION_NAMES) {
    const groups = serializeGroups(getSection(name), data[name]);
    const prefix = getSectionPrefix(generation, name);
    const pairs = [...groups].map(([groupKey, json]): KeyValuePair => [prefix + groupKey, json]);
    if (STARTUP_SECTION_NAMES.includes(name)) {
      pairs.push([getIndexKey(generation, name), JSON.stringify([...groups.keys()])]);
    }
    for (const batch of splitIntoBatches(pairs, WRITE_BATCH_SIZE)) await storage.multiSet(batch);
  }
  await storage.multiSet([[GENERATION_POINTER_KEY, String(generation)]]);
}
