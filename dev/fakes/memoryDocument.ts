import type { PickedDocument } from "@/services/documentPicker";

const CHUNK_BYTES = 64 * 1024;

export function createMemoryDocument(name: string, bytes: Uint8Array): PickedDocument {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    *readChunks() {
      for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        yield bytes.subarray(start, start + CHUNK_BYTES);
      }
    },
  };
}
