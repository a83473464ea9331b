import { useRef, useState } from "react";

import { useAppStore, useStoreApi } from "@/contexts/StoreContext";
import { type Affirmation, getAffirmationTextError } from "@/domain/collection/affirmation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

import { useAffirmationDeletion } from "./useAffirmationDeletion";

interface InitialValues {
  affirmationId?: string;
  categoryId?: string;
  initialText?: string;
}

interface AffirmationForm {
  /** The edited affirmation as it was when the form opened. Undefined for a new one. */
  original: Affirmation | undefined;
  text: string;
  categoryId: string | null;
  isValid: boolean;
  isClosing: boolean;
  /** How many affirmations `saveAndReset` has stored. */
  addedCount: number;
  setText(text: string): void;
  setCategoryId(categoryId: string | null): void;
  saveAndClose(): void;
  saveAndReset(): Promise<void>;
  deleteAndClose(): Promise<void>;
}

export function useAffirmationForm(initialValues: InitialValues): AffirmationForm {
  const store = useStoreApi();
  const addAffirmation = useAppStore((state) => state.addAffirmation);
  const updateAffirmations = useAppStore((state) => state.updateAffirmations);
  const confirmDeletion = useAffirmationDeletion();
  const [original] = useState(() =>
    store.getState().affirmations.find(({ id }) => id === initialValues.affirmationId),
  );
  const initialText = original?.text ?? initialValues.initialText ?? "";
  const [text, setText] = useState(initialText);
  const [categoryId, setCategoryId] = useState(
    original?.categoryId ?? initialValues.categoryId ?? null,
  );
  const [isClosing, setIsClosing] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isTextSaved = useRef(false);

  const isTextChanged = text.trim() !== initialText.trim();
  const closeScreen = useDiscardGuard(
    original
      ? isTextChanged || categoryId !== original.categoryId
      : isTextChanged && text.trim() !== "",
  );

  async function saveAffirmation(): Promise<boolean> {
    if (isTextSaved.current) return false;
    isTextSaved.current = true;
    return original
      ? updateAffirmations([original.id], { text, categoryId })
      : addAffirmation({ text, categoryId });
  }

  return {
    original,
    text,
    categoryId,
    isValid: getAffirmationTextError(text) === null,
    isClosing,
    addedCount,
    setCategoryId,

    setText(nextText) {
      // The keyboard can still apply a correction while the screen closes.
      if (isClosing) return;
      isTextSaved.current = false;
      setText(nextText);
    },

    saveAndClose() {
      void saveAffirmation();
      setIsClosing(true);
      closeScreen();
    },

    async saveAndReset() {
      setText("");
      if (await saveAffirmation()) setAddedCount((count) => count + 1);
    },

    async deleteAndClose() {
      if (original && (await confirmDeletion([original.id]))) closeScreen();
    },
  };
}
