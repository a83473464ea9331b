import type { SliceContext } from "./appState";

export type BackupSlice = object;

export function createBackupSlice(_context: SliceContext): BackupSlice {
  return {};
}
