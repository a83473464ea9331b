import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";

import type { DocumentPicker } from "@/services/documentPicker";

import { ensureDirectory } from "./deviceFileStorage";

const CHUNK_BYTES = 64 * 1024;

/** Each picked file replaces the one before it under this name, so copies do not accumulate. */
const COPY_FILE_NAME = "picked-document";

function* readFileChunks(file: File): Iterable<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    let chunk = handle.readBytes(CHUNK_BYTES);
    while (chunk.length > 0) {
      yield chunk;
      chunk = handle.readBytes(CHUNK_BYTES);
    }
  } finally {
    handle.close();
  }
}

/**
 * `copyToCacheDirectory` is off because that copy blocks the main thread, precedes any size check
 * and is never removed. iOS then returns a copy that the app owns. Android returns a content URI
 * of the user's own file, which may be a stream that a file handle cannot read.
 */
export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
      const asset = result.assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      const copy = new File(ensureDirectory("temporary"), COPY_FILE_NAME);
      const isOwnedByApp = Platform.OS === "ios";
      if (isOwnedByApp) await file.move(copy, { overwrite: true });
      return {
        name: asset.name,
        byteCount: asset.size ?? file.size,
        readBytes: () => file.bytes(),
        async openChunks() {
          if (!isOwnedByApp) await file.copy(copy, { overwrite: true });
          return readFileChunks(copy);
        },
      };
    },
  };
}
