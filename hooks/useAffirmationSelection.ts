import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { BackHandler } from "react-native";

import type { Affirmation } from "@/domain/collection/affirmation";

export interface AffirmationSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Only visible rows count, so that an action never reaches a row that the filter hides. */
  selectedAffirmations: readonly Affirmation[];
  /** Enters selection mode with exactly `ids` selected. */
  selectIds(ids: readonly string[]): void;
  /** Enters selection mode if necessary. */
  toggleId(id: string): void;
  endSelection(): void;
}

export function useAffirmationSelection(
  visibleAffirmations: readonly Affirmation[],
): AffirmationSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const handlesBackKey = useIsFocused() && selectedIds !== null;

  useEffect(() => {
    if (!handlesBackKey) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackKey]);

  function toggleId(id: string): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    selectedIds,
    selectedAffirmations: selectedIds
      ? visibleAffirmations.filter(({ id }) => selectedIds.has(id))
      : [],
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    toggleId,
    endSelection: () => setSelectedIds(null),
  };
}
