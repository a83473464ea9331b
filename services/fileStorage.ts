/** "photos" is permanent. "temporary" is emptied at launch. */
export type StorageDirectory = "photos" | "temporary";

export interface FileStorage {
  /** The result is valid only for this launch, because the iOS container path changes. */
  getFileUri(directory: StorageDirectory, fileName: string): string;
  listFileNames(directory: StorageDirectory): string[];
  moveIntoStorage(sourceUri: string, directory: StorageDirectory, fileName: string): Promise<void>;
  deleteFile(directory: StorageDirectory, fileName: string): void;
}
