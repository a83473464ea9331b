import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileStorage, FileWriter, StorageDirectory } from "@/services/fileStorage";

/** The error codes with which Android and iOS report a dismissed directory picker. */
const PICKER_CANCELLED_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

function getDirectory(name: StorageDirectory): Directory {
  return new Directory(name === "photos" ? Paths.document : Paths.cache, name);
}

export function ensureDirectory(name: StorageDirectory): Directory {
  const directory = getDirectory(name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function getFile(directory: StorageDirectory, fileName: string): File {
  return new File(getDirectory(directory), fileName);
}

/** Uses a handle, because an appending `File.write` cannot report a full disk on iOS. */
function openWriter(directory: StorageDirectory, fileName: string): FileWriter {
  const file = new File(ensureDirectory(directory), fileName);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes((error as { code?: string }).code)) return null;
    throw error;
  }
}

export function createDeviceFileStorage(): FileStorage {
  return {
    getFileUri: (directory, fileName) => getFile(directory, fileName).uri,
    listFileNames: (directory) =>
      ensureDirectory(directory)
        .list()
        .map((file) => file.name),
    moveIntoStorage: async (sourceUri, directory, fileName) =>
      new File(sourceUri).move(new File(ensureDirectory(directory), fileName)),
    deleteFile(directory, fileName) {
      const file = getFile(directory, fileName);
      if (file.exists) file.delete();
    },
    readBase64: (directory, fileName) => getFile(directory, fileName).base64(),
    writeBase64: (directory, fileName, base64) =>
      new File(ensureDirectory(directory), fileName).write(base64, { encoding: "base64" }),
    openWriter,
    async copyToPickedDirectory(directory, fileName) {
      const destination = await pickDirectory();
      if (!destination) return false;
      await getFile(directory, fileName).copy(destination);
      return true;
    },
  };
}
