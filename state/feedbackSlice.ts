import type { SliceContext } from "./appState";

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Disables the confirm button for this long, so that a double tap cannot confirm. */
  confirmDelayMs?: number;
  /** A third choice. The confirmation resolves to false after `onPress` has been called. */
  secondaryAction?: { label: string; onPress: () => void };
}

export interface FeedbackSlice {
  toast: ToastMessage | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The ids of the open sheets and dialogs, bottom to top. */
  overlayIds: readonly string[];
  showToast(toast: ToastMessage): void;
  dismissToast(): void;
  /** Shows a dialog and resolves to true if the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  answerConfirmation(isConfirmed: boolean): void;
  /** Returns the function that unregisters the overlay. */
  registerOverlay(overlayId: string): () => void;
}

export function createFeedbackSlice({ getState, setState }: SliceContext): FeedbackSlice {
  function answerConfirmation(isConfirmed: boolean): void {
    getState().confirmation?.resolve(isConfirmed);
    setState({ confirmation: null });
  }

  return {
    toast: null,
    confirmation: null,
    overlayIds: [],
    showToast: (toast) => setState({ toast }),
    dismissToast: () => setState({ toast: null }),
    answerConfirmation,

    requestConfirmation(confirmation) {
      answerConfirmation(false);
      return new Promise((resolve) => setState({ confirmation: { ...confirmation, resolve } }));
    },

    registerOverlay(overlayId) {
      setState({ overlayIds: [...getState().overlayIds, overlayId] });
      return () => setState({ overlayIds: getState().overlayIds.filter((id) => id !== overlayId) });
    },
  };
}
