import type { FileStorage, StorageDirectory } from "@/services/fileStorage";

export type FileBytes = Uint8Array<ArrayBuffer>;

interface MemoryFileOptions {
  /** File contents by "directory/fileName". */
  files: Map<string, FileBytes>;
  getUri(path: string): string;
  readUri(uri: string): Promise<FileBytes>;
  /** Stands in for the directory picker. Resolves to false for a cancel. */
  exportFile?(fileName: string, bytes: FileBytes): Promise<boolean>;
  onChange?(path: string): void;
}

function getPath(directory: StorageDirectory, fileName: string): string {
  return `${directory}/${fileName}`;
}

function concatenateChunks(chunks: readonly Uint8Array[]): FileBytes {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The file storage of the browser preview and of the tests. */
export function createMemoryFileStorage(options: MemoryFileOptions): FileStorage {
  const { files, getUri, readUri, exportFile, onChange } = options;

  function readFile(directory: StorageDirectory, fileName: string): FileBytes {
    const bytes = files.get(getPath(directory, fileName));
    if (!bytes) throw new Error(`File does not exist: ${getPath(directory, fileName)}`);
    return bytes;
  }

  function writeFile(directory: StorageDirectory, fileName: string, bytes: FileBytes): void {
    files.set(getPath(directory, fileName), bytes);
    onChange?.(getPath(directory, fileName));
  }

  return {
    getFileUri: (directory, fileName) => getUri(getPath(directory, fileName)),
    listFileNames: (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    moveIntoStorage: async (sourceUri, directory, fileName) =>
      writeFile(directory, fileName, await readUri(sourceUri)),
    deleteFile(directory, fileName) {
      files.delete(getPath(directory, fileName));
      onChange?.(getPath(directory, fileName));
    },
    readBase64: async (directory, fileName) =>
      btoa(Array.from(readFile(directory, fileName), (byte) => String.fromCharCode(byte)).join("")),
    writeBase64(directory, fileName, base64) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      writeFile(directory, fileName, bytes);
    },
    openWriter(directory, fileName) {
      const chunks: Uint8Array[] = [];
      writeFile(directory, fileName, new Uint8Array());
      return {
        write: (bytes) => chunks.push(bytes),
        close: () => writeFile(directory, fileName, concatenateChunks(chunks)),
      };
    },
    copyToPickedDirectory: async (directory, fileName) =>
      exportFile?.(fileName, readFile(directory, fileName)) ?? false,
  };
}
