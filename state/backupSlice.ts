import { getReferencedPhotoNames, SECTION_NAMES } from "@/domain/appData";
import type { BackupFault } from "@/domain/backup/backupFormat";
import { planRestore, type RestoreMode, type RestoreSummary } from "@/domain/backup/restorePlan";
import type { Preferences } from "@/domain/preferences/preferences";
import type { PickedDocument } from "@/services/documentPicker";
import { readBackupFile, removeStagedPhotos, type StagedBackup } from "@/storage/backupReader";
import { type BackupFile, writeBackupFile } from "@/storage/backupWriter";
import { type TransferTask, yieldToEventLoop } from "@/storage/transferTask";

import type { SliceContext } from "./appState";
import { getLoadStatus } from "./storageSlice";

export type { StagedBackup, TransferTask };

export type ExportDestination = "shareSheet" | "directory";

/** "shared" means only that the share sheet closed, which a cancel also causes. */
export type ExportResult =
  | { status: "shared" | "saved"; file: BackupFile }
  | { status: "cancelled" | "tooLarge" | "writeFailed" | "deliveryFailed" };

export type BackupReadResult =
  | { status: "staged"; stagedBackup: StagedBackup }
  | { status: "refused"; fault: BackupFault }
  | { status: "cancelled" | "failed" };

export interface BackupSlice {
  /** Waits for every section, and fails if one cannot be loaded. Never rejects. */
  exportBackup(destination: ExportDestination, task: TransferTask): Promise<ExportResult>;
  /** Changes no data. Pass a staged backup to `restoreBackup` or `discardBackup`. */
  readBackup(document: PickedDocument, task: TransferTask): Promise<BackupReadResult>;
  /** Resolves to null if nothing was stored, in which case `stagedBackup` can be tried again. */
  restoreBackup(stagedBackup: StagedBackup, mode: RestoreMode): Promise<RestoreSummary | null>;
  /** Removes those of the staged photos that no data refers to. */
  discardBackup(stagedBackup: StagedBackup): void;
  dismissBackupReminder(): void;
}

export function createBackupSlice({ services, getState }: SliceContext): BackupSlice {
  const { clock, fileStorage, shareSheet } = services;
  let isRestoring = false;

  async function loadAllSections(): Promise<void> {
    await getState().loadSections(SECTION_NAMES);
    const loadStatus = getLoadStatus(getState(), SECTION_NAMES);
    if (loadStatus !== "loaded") {
      throw new Error(`Invalid load status: expected "loaded", received "${loadStatus}"`);
    }
  }

  function changePreferences(changes: Partial<Preferences>): Promise<boolean> {
    return getState().commitData({ preferences: { ...getState().preferences, ...changes } });
  }

  async function deliverFile(
    file: BackupFile,
    destination: ExportDestination,
  ): Promise<ExportResult> {
    if (destination === "shareSheet") {
      const uri = fileStorage.getFileUri("temporary", file.fileName);
      await shareSheet.shareFile(uri, "application/json");
      return { status: "shared", file };
    }
    const isSaved = await fileStorage.copyToPickedDirectory("temporary", file.fileName);
    return isSaved ? { status: "saved", file } : { status: "cancelled" };
  }

  async function storeBackup(
    { backup, stagedFileNames }: StagedBackup,
    mode: RestoreMode,
  ): Promise<RestoreSummary> {
    await loadAllSections();
    await yieldToEventLoop();
    const storedPhotoNames = new Set(fileStorage.listFileNames("photos"));
    const options = { mode, now: clock.getNow(), stagedFileNames, storedPhotoNames };
    const { data, summary } = planRestore(getState(), backup, options);
    await getState().replaceData(data);
    // An Undo that is still offered refers to the data before the restore.
    getState().dismissToast();
    return summary;
  }

  function discardBackup({ stagedFileNames }: StagedBackup): void {
    // The data that is being stored may refer to these photos.
    if (isRestoring) return;
    try {
      removeStagedPhotos(fileStorage, stagedFileNames, getReferencedPhotoNames(getState()));
    } catch {
      // The next launch removes what remains.
    }
  }

  return {
    discardBackup,

    async exportBackup(destination, task) {
      const now = clock.getNow();
      let file: BackupFile | null;
      try {
        await loadAllSections();
        file = await writeBackupFile(fileStorage, getState(), now, task);
      } catch {
        return { status: task.signal.aborted ? "cancelled" : "writeFailed" };
      }
      if (!file) return { status: "tooLarge" };
      const result = await deliverFile(file, destination).catch(() => null);
      if (result && "file" in result) {
        const timestamp = now.toISOString();
        await changePreferences({ lastBackupAt: timestamp, backedUpUntil: timestamp });
      }
      return result ?? { status: "deliveryFailed" };
    },

    async readBackup(document, task) {
      try {
        const result = await readBackupFile(services, document, task);
        return "reason" in result
          ? { status: "refused", fault: result }
          : { status: "staged", stagedBackup: result };
      } catch {
        return { status: task.signal.aborted ? "cancelled" : "failed" };
      }
    },

    async restoreBackup(stagedBackup, mode) {
      if (isRestoring) return null;
      isRestoring = true;
      const summary = await storeBackup(stagedBackup, mode).catch(() => null);
      isRestoring = false;
      if (summary) discardBackup(stagedBackup);
      return summary;
    },

    dismissBackupReminder() {
      void changePreferences({ backupReminderDismissedAt: clock.getNow().toISOString() });
    },
  };
}
