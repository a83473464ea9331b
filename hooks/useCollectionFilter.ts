import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { affirmationSearch } from "@/domain/collection/affirmationSearch";
import { type CollectionView, findSavedAffirmations } from "@/domain/collection/savedAffirmations";
import {
  ALL_SOURCE,
  filterBySource,
  resolveSource,
  type SourceFilter,
} from "@/domain/collection/sourceFilter";
import { useSearchMatches } from "@/hooks/useSearchMatches";

const REVEAL_DURATION_MS = 2500;

export interface CollectionFilter {
  query: string;
  source: SourceFilter;
  /** The affirmations that match `query` in any source. */
  matches: readonly Affirmation[];
  visibleAffirmations: readonly Affirmation[];
  /** The row to scroll to and tint for a moment. */
  revealedId: string | null;
  /** How many affirmations that were just saved the filter hides. */
  hiddenCount: number;
  setQuery(query: string): void;
  setSource(source: SourceFilter): void;
  revealHidden(): void;
  dismissHidden(): void;
}

/** Holds the search and the chip, and accounts for what other screens saved meanwhile. */
export function useCollectionFilter(): CollectionFilter {
  const navigation = useNavigation();
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const [query, setQuery] = useState("");
  const [selectedSource, setSelectedSource] = useState(ALL_SOURCE);
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [hiddenIds, setHiddenIds] = useState<readonly string[]>([]);
  const viewAtBlur = useRef<CollectionView | null>(null);

  const source = resolveSource(selectedSource, categories);
  const matches = useSearchMatches(affirmationSearch, affirmations, query);
  const visibleAffirmations = filterBySource(matches, source);

  const handleBlur = useEffectEvent(() => {
    viewAtBlur.current = { affirmations, visibleAffirmations };
  });

  const handleFocus = useEffectEvent(() => {
    const previousView = viewAtBlur.current;
    if (!previousView || previousView.affirmations === affirmations) return;
    const saved = findSavedAffirmations(previousView, { affirmations, visibleAffirmations });
    setRevealedId(saved.firstAddedId);
    setHiddenIds(saved.hiddenIds);
  });

  useEffect(() => navigation.addListener("blur", () => handleBlur()), [navigation]);
  useEffect(() => navigation.addListener("focus", () => handleFocus()), [navigation]);

  useEffect(() => {
    if (revealedId === null) return;
    const timeoutId = setTimeout(() => setRevealedId(null), REVEAL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [revealedId]);

  function changeFilter(nextQuery: string, nextSource: SourceFilter): void {
    setQuery(nextQuery);
    setSelectedSource(nextSource);
    setHiddenIds([]);
  }

  return {
    query,
    source,
    matches,
    visibleAffirmations,
    revealedId,
    hiddenCount: hiddenIds.length,
    setQuery: (nextQuery) => changeFilter(nextQuery, source),
    setSource: (nextSource) => changeFilter(query, nextSource),
    dismissHidden: () => setHiddenIds([]),
    revealHidden() {
      changeFilter("", ALL_SOURCE);
      setRevealedId(hiddenIds[0] ?? null);
    },
  };
}
