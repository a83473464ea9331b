export interface WidgetBridge {
  /** False on Android, which has no Lock Screen widget families. */
  readonly supportsLockScreen: boolean;
  /** Stores the snapshot and reloads the widgets. A rejection is an `Error` with a `code`. */
  writeSnapshot(snapshotJson: string): Promise<void>;
}
