import { type AppData, DEFAULT_APP_DATA } from "@/domain/appData";
import type { Services } from "@/services/services";
import { createDatabase } from "@/storage/database";

import { createSampleBoards } from "./sampleBoards";
import { createSampleCollection } from "./sampleCollection";
import { createSampleJournal } from "./sampleJournal";
import type { SampleSize } from "./sampleSize";
import { createSampleWidgets } from "./sampleWidgets";

/** "fresh" is a first launch, and "empty" has only finished onboarding. */
export const DATA_SET_NAMES = ["fresh", "empty", "sample", "extreme", "large"] as const;

export type DataSetName = (typeof DATA_SET_NAMES)[number];

async function createSampleData(services: Services, size: SampleSize): Promise<Partial<AppData>> {
  const now = services.clock.getNow();
  return {
    ...createSampleCollection(size, now),
    ...createSampleJournal(size, now),
    ...createSampleWidgets(size, now),
    ...(await createSampleBoards(size, services)),
  };
}

export async function loadDataSet(services: Services, name: DataSetName): Promise<void> {
  const database = createDatabase(services);
  await database.replaceData({
    ...DEFAULT_APP_DATA,
    preferences: { ...DEFAULT_APP_DATA.preferences, hasCompletedOnboarding: name !== "fresh" },
    ...(name !== "fresh" && name !== "empty" && (await createSampleData(services, name))),
  });
  await database.removeUnusedGenerations();
}
