import { type AppData, DEFAULT_APP_DATA } from "@/domain/appData";
import type { Services } from "@/services/services";
import { createDatabase } from "@/storage/database";

import { createSampleCollection } from "./sampleCollection";
import type { SampleSize } from "./sampleSize";

/** "fresh" is a first launch, and "empty" has only finished onboarding. */
export const DATA_SET_NAMES = ["fresh", "empty", "sample", "extreme", "large"] as const;

export type DataSetName = (typeof DATA_SET_NAMES)[number];

async function createSampleData(services: Services, size: SampleSize): Promise<Partial<AppData>> {
  return createSampleCollection(size, services.clock.getNow());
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
