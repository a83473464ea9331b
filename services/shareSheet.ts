export interface ShareSheet {
  /** Resolves when the sheet closes. The system does not report whether the user cancelled. */
  shareFile(uri: string, mimeType: "image/png" | "application/json"): Promise<void>;
}
