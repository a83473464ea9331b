import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { DocumentPicker } from "@/services/documentPicker";

const CHUNK_BYTES = 256 * 1024;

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

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const asset = (await getDocumentAsync({ type: "*/*" })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: () => file.bytes(),
        readChunks: () => readFileChunks(file),
      };
    },
  };
}
