import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useAppStore } from "@/contexts/StoreContext";

/**
 * Asks before the screen closes while `hasChanges` is true, whether by button, gesture or the
 * Android back key. Returns a function that closes the screen without asking, for use after Save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed =
      isExitAllowed.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "What you changed here hasn’t been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function closeScreen() {
    if (isExitAllowed.current) return;
    isExitAllowed.current = true;
    navigation.goBack();
  };
}
