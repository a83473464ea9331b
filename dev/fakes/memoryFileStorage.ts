import type { FileStorage, StorageDirectory } from "@/services/fileStorage";

export type FileBytes = Uint8Array<ArrayBuffer>;

interface MemoryFileOptions {
  /** File contents by "directory/fileName". */
  files: Map<string, FileBytes>;
  getUri(path: string): string;
  readUri(uri: string): Promise<FileBytes>;
  onChange?(path: string): void;
}

function getPath(directory: StorageDirectory, fileName: string): string {
  return `${directory}/${fileName}`;
}

/** The file storage of the browser preview and of the tests. */
export function createMemoryFileStorage(options: MemoryFileOptions): FileStorage {
  const { files, getUri, readUri, onChange } = options;
  return {
    getFileUri: (directory, fileName) => getUri(getPath(directory, fileName)),
    listFileNames: (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    async moveIntoStorage(sourceUri, directory, fileName) {
      files.set(getPath(directory, fileName), await readUri(sourceUri));
      onChange?.(getPath(directory, fileName));
    },
    deleteFile(directory, fileName) {
      files.delete(getPath(directory, fileName));
      onChange?.(getPath(directory, fileName));
    },
  };
}
