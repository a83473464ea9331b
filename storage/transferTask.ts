/** Connects a long export or read to the screen that shows it. */
export interface TransferTask {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

/** Lets the UI render and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Yields to the event loop, then throws if the task was cancelled meanwhile. */
export async function reportProgress(task: TransferTask, progress: number): Promise<void> {
  task.onProgress(progress);
  await yieldToEventLoop();
  if (task.signal.aborted) throw new Error("Transfer was cancelled through its signal");
}
