import { createMemoryFileStorage } from "@/dev/fakes/memoryFileStorage";

/** A file outside app storage has its own URI as its content. */
export function createFakeFileStorage({ files = new Map(), rootUri = "file:///container" } = {}) {
  const memoryStorage = createMemoryFileStorage({
    files,
    getUri: (path) => `${rootUri}/${path}`,
    readUri: async (uri) => new TextEncoder().encode(uri),
    exportFile: (fileName, bytes) => fileStorage.exportFile(fileName, bytes),
  });

  const fileStorage = {
    ...memoryStorage,
    files,
    /** Receives each file that is copied to a picked directory. */
    exportFile: jest.fn(async () => true),
    /** Calls of `writeBase64` and of a writer fail once this many more have succeeded. */
    remainingWriteCount: Infinity,

    writeBase64(directory, fileName, base64) {
      // A write that fails still leaves a file behind.
      memoryStorage.writeBase64(directory, fileName, "");
      countWrite(fileName);
      memoryStorage.writeBase64(directory, fileName, base64);
    },
    openWriter(directory, fileName) {
      const writer = memoryStorage.openWriter(directory, fileName);
      return {
        ...writer,
        write(bytes) {
          countWrite(fileName);
          writer.write(bytes);
        },
      };
    },
  };

  function countWrite(fileName) {
    if (fileStorage.remainingWriteCount <= 0) throw new Error(`No disk space for ${fileName}`);
    fileStorage.remainingWriteCount -= 1;
  }

  return fileStorage;
}
