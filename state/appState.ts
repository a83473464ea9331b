import type { AppData } from "@/domain/appData";
import type { Services } from "@/services/services";

import type { BackupSlice } from "./backupSlice";
import type { BoardSlice } from "./boardSlice";
import type { CardSlice } from "./cardSlice";
import type { CategorySlice } from "./categorySlice";
import type { CloudSlice } from "./cloudSlice";
import type { CollectionSlice } from "./collectionSlice";
import type { FeedbackSlice } from "./feedbackSlice";
import type { ImportSlice } from "./importSlice";
import type { JournalSlice } from "./journalSlice";
import type { PreferencesSlice } from "./preferencesSlice";
import type { PremiumSlice } from "./premiumSlice";
import type { ProgramSlice } from "./programSlice";
import type { StorageSlice } from "./storageSlice";
import type { WidgetSlice } from "./widgetSlice";

export type AppState = AppData &
  BackupSlice &
  BoardSlice &
  CardSlice &
  CategorySlice &
  CloudSlice &
  CollectionSlice &
  FeedbackSlice &
  ImportSlice &
  JournalSlice &
  PreferencesSlice &
  PremiumSlice &
  ProgramSlice &
  StorageSlice &
  WidgetSlice;

export interface SliceContext {
  services: Services;
  getState: () => AppState;
  /** For state that is not stored. Stored sections change through `commitData`. */
  setState: (changes: Partial<AppState>) => void;
}
