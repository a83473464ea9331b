import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_APP_DATA } from "@/domain/appData";
import type { Services } from "@/services/services";

import type { AppState } from "./appState";
import { createBackupSlice } from "./backupSlice";
import { createBoardSlice } from "./boardSlice";
import { createCardSlice } from "./cardSlice";
import { createCategorySlice } from "./categorySlice";
import { createCloudSlice } from "./cloudSlice";
import { createCollectionSlice } from "./collectionSlice";
import { createFeedbackSlice } from "./feedbackSlice";
import { createImportSlice } from "./importSlice";
import { createJournalSlice } from "./journalSlice";
import { createPreferencesSlice } from "./preferencesSlice";
import { createPremiumSlice } from "./premiumSlice";
import { createProgramSlice } from "./programSlice";
import { createStorageSlice } from "./storageSlice";
import { createWidgetSlice } from "./widgetSlice";

export type AppStore = StoreApi<AppState>;

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((setState, getState) => {
    const context = { services, getState, setState };
    return {
      ...DEFAULT_APP_DATA,
      ...createBackupSlice(context),
      ...createBoardSlice(context),
      ...createCardSlice(context),
      ...createCategorySlice(context),
      ...createCloudSlice(context),
      ...createCollectionSlice(context),
      ...createFeedbackSlice(context),
      ...createImportSlice(context),
      ...createJournalSlice(context),
      ...createPreferencesSlice(context),
      ...createPremiumSlice(context),
      ...createProgramSlice(context),
      ...createStorageSlice(context),
      ...createWidgetSlice(context),
    };
  });
}
