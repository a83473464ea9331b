import { createStore, del, entries, set } from "idb-keyval";

import type { FileStorage } from "@/services/fileStorage";

import { createMemoryFileStorage, type FileBytes } from "./memoryFileStorage";

async function downloadBytes(fileName: string, bytes: FileBytes): Promise<boolean> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = fileName;
  link.click();
  return true;
}

/** Keeps files in memory, mirrors them to IndexedDB and serves them as object URLs. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const store = createStore("mornleaf-files", "files");
  const files = new Map(await entries<string, FileBytes>(store));
  const objectUrls = new Map<string, string>();
  return createMemoryFileStorage({
    files,
    getUri(path) {
      const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([files.get(path) ?? ""]));
      objectUrls.set(path, url);
      return url;
    },
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    exportFile: downloadBytes,
    onChange(path) {
      objectUrls.delete(path);
      void (files.has(path) ? set(path, files.get(path), store) : del(path, store));
    },
  });
}
