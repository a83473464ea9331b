import { getDocumentAsync } from "expo-document-picker";
import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import { captureRef } from "react-native-view-shot";

import type { PickedDocument } from "@/services/documentPicker";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { Services } from "@/services/services";

import { createBrowserFileStorage } from "./browserFileStorage";
import { createMemoryDocument } from "./memoryDocument";

/** AsyncStorage uses localStorage in a browser, which is too small for the large data set. */
function createBrowserKeyValueStorage(): KeyValueStorage {
  const store = createStore("mornleaf-values", "values");
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (pairs) =>
      setMany(
        pairs.map(([key, value]) => [key, value]),
        store,
      ),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}

async function pickDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? createMemoryDocument(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}

async function downloadFile(uri: string, mimeType: string): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = `mornleaf.${mimeType.split("/")[1]}`;
  link.click();
}

export async function createBrowserServices(): Promise<Partial<Services>> {
  return {
    keyValueStorage: createBrowserKeyValueStorage(),
    fileStorage: await createBrowserFileStorage(),
    documentPicker: { pickDocument },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    shareSheet: { shareFile: downloadFile },
    systemSettings: { openAppSettings: async () => console.info("Opened the system settings") },
    viewCapture: { captureView: (view) => captureRef(view, { result: "data-uri" }) },
  };
}
