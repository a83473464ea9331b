import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_APP_DATA } from "@/domain/appData";
import type { Services } from "@/services/services";

import type { AppState } from "./appState";
import { createCardSlice } from "./cardSlice";
import { createCollectionSlice } from "./collectionSlice";
import { createFeedbackSlice } from "./feedbackSlice";
import { createPreferencesSlice } from "./preferencesSlice";
import { createStorageSlice } from "./storageSlice";

export type AppStore = StoreApi<AppState>;

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((setState, getState) => {
    const context = { services, getState, setState };
    return {
      ...DEFAULT_APP_DATA,
      ...createStorageSlice(context),
      ...createFeedbackSlice(context),
      ...createCollectionSlice(context),
      ...createCardSlice(context),
      ...createPreferencesSlice(context),
    };
  });
}
