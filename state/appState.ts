import type { AppData } from "@/domain/appData";
import type { Services } from "@/services/services";

import type { CardSlice } from "./cardSlice";
import type { CollectionSlice } from "./collectionSlice";
import type { FeedbackSlice } from "./feedbackSlice";
import type { PreferencesSlice } from "./preferencesSlice";
import type { StorageSlice } from "./storageSlice";

export type AppState = AppData &
  StorageSlice &
  FeedbackSlice &
  CollectionSlice &
  CardSlice &
  PreferencesSlice;

export interface SliceContext {
  services: Services;
  getState: () => AppState;
  /** For state that is not stored. Stored sections change through `commitData`. */
  setState: (changes: Partial<AppState>) => void;
}
