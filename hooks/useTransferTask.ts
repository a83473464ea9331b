import { useEffect, useRef, useState } from "react";

import type { TransferTask } from "@/state/backupSlice";

interface TransferControls {
  /** From 0 to 1 in whole percent, or null while no transfer runs. */
  progress: number | null;
  /** Resolves to null, without calling `transfer`, while another one runs. */
  runTransfer<Result>(transfer: (task: TransferTask) => Promise<Result>): Promise<Result | null>;
  cancelTransfer(): void;
}

/** Tracks one export or read at a time, and cancels it when the component unmounts. */
export function useTransferTask(): TransferControls {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTransfer<Result>(
    transfer: (task: TransferTask) => Promise<Result>,
  ): Promise<Result | null> {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    const result = await transfer({
      signal: controller.signal,
      onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100),
    });
    controllerRef.current = null;
    setProgress(null);
    return result;
  }

  return { progress, runTransfer, cancelTransfer: () => controllerRef.current?.abort() };
}
