import { type ReactElement, useEffect, useState } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import type { Confirmation } from "@/state/feedbackSlice";

import Button from "./Button";
import Dialog from "./Dialog";

/** Shows the question passed to `requestConfirmation`. */
export default function ConfirmationDialog(): ReactElement | null {
  const confirmation = useAppStore((state) => state.confirmation);
  const answerConfirmation = useAppStore((state) => state.answerConfirmation);
  const [enabledConfirmation, setEnabledConfirmation] = useState<Confirmation | null>(null);

  useEffect(() => {
    if (!confirmation?.confirmDelayMs) return;
    const timeoutId = setTimeout(
      () => setEnabledConfirmation(confirmation),
      confirmation.confirmDelayMs,
    );
    return () => clearTimeout(timeoutId);
  }, [confirmation]);

  if (!confirmation) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive,
    secondaryAction,
  } = confirmation;
  return (
    <Dialog title={title} message={message} onClose={() => answerConfirmation(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isDisabled={Boolean(confirmation.confirmDelayMs) && enabledConfirmation !== confirmation}
        onPress={() => answerConfirmation(true)}
      />
      {secondaryAction && (
        <Button
          label={secondaryAction.label}
          variant="tinted"
          onPress={() => {
            secondaryAction.onPress();
            answerConfirmation(false);
          }}
        />
      )}
      <Button label={cancelLabel} variant="plain" onPress={() => answerConfirmation(false)} />
    </Dialog>
  );
}
