import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage, StorageDirectory } from "@/services/fileStorage";

function getDirectory(name: StorageDirectory): Directory {
  return new Directory(name === "photos" ? Paths.document : Paths.cache, name);
}

function ensureDirectory(name: StorageDirectory): Directory {
  const directory = getDirectory(name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function createDeviceFileStorage(): FileStorage {
  return {
    getFileUri: (directory, fileName) => new File(getDirectory(directory), fileName).uri,
    listFileNames: (directory) =>
      ensureDirectory(directory)
        .list()
        .map((file) => file.name),
    moveIntoStorage: async (sourceUri, directory, fileName) =>
      new File(sourceUri).move(new File(ensureDirectory(directory), fileName)),
    deleteFile: (directory, fileName) => new File(getDirectory(directory), fileName).delete(),
  };
}
