/** "photos" is permanent. "temporary" is emptied at launch. */
export type StorageDirectory = "photos" | "temporary";

export interface FileWriter {
  /** Appends `bytes`. Throws if the disk is full. */
  write(bytes: Uint8Array): void;
  close(): void;
}

export interface FileStorage {
  /** The result is valid only for this launch, because the iOS container path changes. */
  getFileUri(directory: StorageDirectory, fileName: string): string;
  listFileNames(directory: StorageDirectory): string[];
  moveIntoStorage(sourceUri: string, directory: StorageDirectory, fileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(directory: StorageDirectory, fileName: string): void;
  readBase64(directory: StorageDirectory, fileName: string): Promise<string>;
  /** Creates or replaces the file with the decoded `base64`. Throws if the disk is full. */
  writeBase64(directory: StorageDirectory, fileName: string, base64: string): void;
  /** Creates or empties the file, to be written in chunks. */
  openWriter(directory: StorageDirectory, fileName: string): FileWriter;
  /** Asks the user for a directory and copies the file there. Resolves to false if they cancel. */
  copyToPickedDirectory(directory: StorageDirectory, fileName: string): Promise<boolean>;
}
