import { devSettings } from "@/dev/devSettings";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { PhotoLibrary } from "@/services/photoLibrary";

import { waitFor } from "./delay";

const SLOW_COPY_MS = 3000;

function assertSuccess(name: "storageReads" | "storageWrites" | "photoCopy"): void {
  if (devSettings.getState()[name] === "fail") throw new Error(`Dev setting ${name} is "fail"`);
}

export function withStorageFaults(storage: KeyValueStorage): KeyValueStorage {
  return {
    async getAllKeys() {
      assertSuccess("storageReads");
      return storage.getAllKeys();
    },
    async multiGet(keys) {
      assertSuccess("storageReads");
      const isJournalRead = keys.some((key) => key.includes(":journalEntries:"));
      if (isJournalRead && devSettings.getState().storageReads === "failJournal") {
        throw new Error('Dev setting storageReads is "failJournal"');
      }
      return storage.multiGet(keys);
    },
    async multiSet(pairs) {
      assertSuccess("storageWrites");
      return storage.multiSet(pairs);
    },
    async multiRemove(keys) {
      assertSuccess("storageWrites");
      return storage.multiRemove(keys);
    },
  };
}

export function withPhotoFaults(photoLibrary: PhotoLibrary): PhotoLibrary {
  return {
    ...photoLibrary,
    isAccessDenied: async () =>
      devSettings.getState().photoAccess === "denied" || photoLibrary.isAccessDenied(),
    async createScaledCopy(uri, maxDimension) {
      if (devSettings.getState().photoCopy === "slow") await waitFor(SLOW_COPY_MS);
      assertSuccess("photoCopy");
      return photoLibrary.createScaledCopy(uri, maxDimension);
    },
  };
}
