import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";

import { useAffirmationDeletion } from "./useAffirmationDeletion";

export type RowAction =
  "openMenu" | "edit" | "move" | "showOnCard" | "pin" | "copy" | "select" | "delete";

export type RowActionHandler = (action: RowAction, affirmation: Affirmation) => void;

export interface RowActions {
  /** The action that is waiting in a sheet. */
  openSheet: { action: RowAction; affirmation: Affirmation } | null;
  runAction: RowActionHandler;
  closeSheet(): void;
}

/** Runs what a row asks for, whether by a press, a swipe or its menu. */
export function useRowActions(onSelect: (affirmationId: string) => void): RowActions {
  const navigation = useNavigation();
  const showOnCard = useAppStore((state) => state.showOnCard);
  const showToast = useAppStore((state) => state.showToast);
  const confirmDeletion = useAffirmationDeletion();
  const [openSheet, setOpenSheet] = useState<RowActions["openSheet"]>(null);

  async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({ message: isCopied ? "Copied" : "Couldn’t copy. Try again." });
  }

  function runAction(action: RowAction, affirmation: Affirmation): void {
    const affirmationId = affirmation.id;
    switch (action) {
      case "edit":
        return navigation.navigate("AffirmationEditor", { affirmationId });
      case "showOnCard":
        showOnCard(affirmationId);
        return navigation.navigate("Tabs", { screen: "Today" });
      case "copy":
        return void copyText(affirmation.text);
      case "select":
        return onSelect(affirmationId);
      case "delete":
        return void confirmDeletion([affirmationId]);
      default:
        return setOpenSheet({ action, affirmation });
    }
  }

  return { openSheet, runAction, closeSheet: () => setOpenSheet(null) };
}
