import { useState } from "react";

interface RowSelection {
  selectedTexts: string[];
  isSelected: (text: string) => boolean;
  toggleText: (text: string) => void;
  toggleAll: () => void;
}

/** Tracks which of `texts` are selected. Every text starts selected. */
export function useRowSelection(texts: readonly string[]): RowSelection {
  const [excludedTexts, setExcludedTexts] = useState<readonly string[]>([]);
  const selection = new Set(texts);
  for (const text of excludedTexts) selection.delete(text);
  return {
    selectedTexts: [...selection],
    isSelected: (text) => selection.has(text),
    toggleText: (text) =>
      setExcludedTexts((excluded) =>
        excluded.includes(text) ? excluded.filter((other) => other !== text) : [...excluded, text],
      ),
    toggleAll: () => setExcludedTexts(selection.size === texts.length ? texts : []),
  };
}
