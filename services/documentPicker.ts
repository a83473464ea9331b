export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads the file from its start, with one chunk in memory at a time. */
  readChunks(): Iterable<Uint8Array>;
}

export interface DocumentPicker {
  /** Offers files of every type, because Android reports unreliable ones. Null means cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}
