export interface NetworkStatus {
  /** Reads the system's connectivity flag. It makes no request. */
  isOnline(): Promise<boolean>;
}
