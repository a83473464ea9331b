import type { ReactElement } from "react";

import { useAppStore } from "@/contexts/StoreContext";

import Button from "./Button";
import Dialog from "./Dialog";

/** Shows the question passed to `requestConfirmation`. */
export default function ConfirmationDialog(): ReactElement | null {
  const confirmation = useAppStore((state) => state.confirmation);
  const answerConfirmation = useAppStore((state) => state.answerConfirmation);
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
