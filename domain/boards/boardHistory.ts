import { MAX_UNDO_STEPS } from "@/constants/boards";

import type { VisionBoard } from "./visionBoard";

/** The part of a board that Undo restores. */
export type BoardContent = Pick<VisionBoard, "tiles" | "backgroundColor">;

export type HistoryDirection = "undo" | "redo";

export interface BoardHistory {
  /** Both stacks have their top at the end. */
  undo: readonly BoardContent[];
  redo: readonly BoardContent[];
  /** Consecutive edits with the same key, such as those of one color drag, are one step. */
  groupKey?: string;
}

export const EMPTY_BOARD_HISTORY: BoardHistory = { undo: [], redo: [] };

export function getBoardContent({ tiles, backgroundColor }: BoardContent): BoardContent {
  return { tiles, backgroundColor };
}

export function recordEdit(
  history: BoardHistory,
  previousContent: BoardContent,
  groupKey?: string,
): BoardHistory {
  if (groupKey !== undefined && groupKey === history.groupKey) return history;
  return { undo: [...history.undo, previousContent].slice(-MAX_UNDO_STEPS), redo: [], groupKey };
}

/** Returns the content to restore and the history after that, or null if the stack is empty. */
export function stepHistory(
  history: BoardHistory,
  currentContent: BoardContent,
  direction: HistoryDirection,
): { content: BoardContent; history: BoardHistory } | null {
  const content = history[direction].at(-1);
  if (!content) return null;
  const { undo, redo } = history;
  return direction === "undo"
    ? { content, history: { undo: undo.slice(0, -1), redo: [...redo, currentContent] } }
    : { content, history: { undo: [...undo, currentContent], redo: redo.slice(0, -1) } };
}
