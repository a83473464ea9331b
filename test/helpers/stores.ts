import { DEFAULT_APP_DATA } from "@/domain/appData";
import { createAppStore } from "@/state/appStore";
import { createDatabase } from "@/storage/database";
import { createFakeServices } from "@/test/fakes/fakeServices";

/** Returns fake services whose storage holds `data`, with onboarding completed. */
export async function createServicesWithData(data = {}, overrides = {}) {
  const services = createFakeServices(overrides);
  const preferences = { ...DEFAULT_APP_DATA.preferences, hasCompletedOnboarding: true };
  await createDatabase(services).replaceData({ ...DEFAULT_APP_DATA, preferences, ...data });
  services.keyValueStorage.writtenKeys.length = 0;
  return services;
}

/** Creates a store and loads it as a launch does. Call it again to simulate a restart. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await store.getState().loadStartupSections();
  await store.getState().loadDeferredSections();
  return store;
}
