import type { PickedDocument } from "@/services/documentPicker";

const CHUNK_BYTES = 64 * 1024;

export function* splitIntoChunks(
  bytes: Uint8Array,
  chunkBytes = CHUNK_BYTES,
): Iterable<Uint8Array> {
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    yield bytes.subarray(start, start + chunkBytes);
  }
}

export function createMemoryDocument(name: string, bytes: Uint8Array): PickedDocument {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    openChunks: async () => splitIntoChunks(bytes),
  };
}
