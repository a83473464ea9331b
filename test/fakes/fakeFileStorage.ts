import { createMemoryFileStorage } from "@/dev/fakes/memoryFileStorage";

/** A file outside app storage has its own URI as its content. */
export function createFakeFileStorage({ files = new Map(), rootUri = "file:///container" } = {}) {
  const fileStorage = createMemoryFileStorage({
    files,
    getUri: (path) => `${rootUri}/${path}`,
    readUri: async (uri) => new TextEncoder().encode(uri),
  });
  return { ...fileStorage, files };
}
