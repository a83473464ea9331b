import { type CloudSettings, cloudSettingsSchema } from "@/domain/cloud/cloudSettings";

import type { SliceContext } from "./appState";

export interface CloudSlice {
  updateCloudSettings(changes: Partial<CloudSettings>): void;
}

export function createCloudSlice({ getState }: SliceContext): CloudSlice {
  return {
    updateCloudSettings(changes) {
      const { cloudSettings, commitData } = getState();
      const nextSettings = cloudSettingsSchema.parse({ ...cloudSettings, ...changes });
      void commitData({ cloudSettings: nextSettings });
    },
  };
}
