export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Opens the file for one pass from its start, with one chunk in memory at a time. */
  openChunks(): Promise<Iterable<Uint8Array>>;
}

export interface DocumentPicker {
  /**
   * Offers files of every type, because Android reports unreliable ones. Null means cancelled.
   * The result is readable until the next call.
   */
  pickDocument(): Promise<PickedDocument | null>;
}
