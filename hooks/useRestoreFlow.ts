import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import type { BackupFault } from "@/domain/backup/backupFormat";
import type { RestoreMode, RestoreSummary } from "@/domain/backup/restorePlan";
import type { PickedDocument } from "@/services/documentPicker";
import type { StagedBackup } from "@/state/backupSlice";

import { useTransferTask } from "./useTransferTask";

type RestoreStep =
  | { name: "prompt"; failure: BackupFault | "openFailed" | null; isPicking: boolean }
  | { name: "reading"; fileName: string }
  | {
      name: "preview";
      fileName: string;
      stagedBackup: StagedBackup;
      activeMode: RestoreMode | null;
      hasFailed: boolean;
    }
  | { name: "result"; summary: RestoreSummary };

interface RestoreFlow {
  step: RestoreStep;
  readProgress: number;
  pickFile(): Promise<void>;
  cancelReading(): void;
  startRestore(mode: RestoreMode): Promise<void>;
}

const FIRST_STEP = { name: "prompt", failure: null, isPicking: false } as const;

/** Leads from a picked file to a stored restore. Leaving the preview discards the staged photos. */
export function useRestoreFlow(): RestoreFlow {
  const { documentPicker } = useServices();
  const readBackup = useAppStore((state) => state.readBackup);
  const restoreBackup = useAppStore((state) => state.restoreBackup);
  const discardBackup = useAppStore((state) => state.discardBackup);
  const { progress, runTransfer, cancelTransfer } = useTransferTask();
  const [step, setStep] = useState<RestoreStep>(FIRST_STEP);
  const stagedBackup = step.name === "preview" ? step.stagedBackup : null;

  useEffect(() => {
    if (stagedBackup) return () => discardBackup(stagedBackup);
  }, [stagedBackup, discardBackup]);

  async function readDocument(document: PickedDocument): Promise<RestoreStep> {
    const fileName = document.name;
    setStep({ name: "reading", fileName });
    const result = await runTransfer((task) => readBackup(document, task));
    if (result?.status === "refused") return { ...FIRST_STEP, failure: result.fault };
    if (result?.status === "failed") return { ...FIRST_STEP, failure: "openFailed" };
    if (result?.status !== "staged") return FIRST_STEP;
    const { stagedBackup } = result;
    return { name: "preview", fileName, stagedBackup, activeMode: null, hasFailed: false };
  }

  async function pickFile(): Promise<void> {
    if (step.name !== "prompt") return;
    setStep({ ...step, isPicking: true });
    const nextStep = await documentPicker.pickDocument().then(
      (document) => (document ? readDocument(document) : step),
      (): RestoreStep => ({ ...FIRST_STEP, failure: "openFailed" }),
    );
    setStep(nextStep);
  }

  async function startRestore(mode: RestoreMode): Promise<void> {
    if (step.name !== "preview" || step.activeMode) return;
    setStep({ ...step, activeMode: mode, hasFailed: false });
    const summary = await restoreBackup(step.stagedBackup, mode);
    setStep(summary ? { name: "result", summary } : { ...step, hasFailed: true });
  }

  return {
    step,
    readProgress: progress ?? 0,
    pickFile,
    cancelReading: cancelTransfer,
    startRestore,
  };
}
