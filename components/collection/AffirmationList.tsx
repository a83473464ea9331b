import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import { FLOATING_BUTTON_CLEARANCE } from "@/constants/spacing";
import type { Affirmation } from "@/domain/collection/affirmation";
import { getSourceKey } from "@/domain/collection/sourceFilter";
import type { CollectionFilter } from "@/hooks/useCollectionFilter";
import type { RowActionHandler } from "@/hooks/useRowActions";

import AffirmationRow from "./AffirmationRow";
import NoResults from "./NoResults";
import SwipeActions from "./SwipeActions";

/** The screen that saved the row has closed by then, and the row is laid out. */
const REVEAL_DELAY_MS = 300;

type Props = {
  filter: CollectionFilter;
  selectedIds: ReadonlySet<string> | null;
  /** The height of the header that lies over the list. */
  topInset: number;
  onAction: RowActionHandler;
  onScroll: FlashListProps<Affirmation>["onScroll"];
};

export default function AffirmationList({
  filter,
  selectedIds,
  topInset,
  onAction,
  onScroll,
}: Props): ReactElement {
  const { query, source, visibleAffirmations, revealedId } = filter;
  const sourceKey = getSourceKey(source);
  const listRef = useRef<FlashListRef<Affirmation>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, sourceKey]);

  const scrollToRow = useEffectEvent((affirmationId: string) => {
    const index = visibleAffirmations.findIndex(({ id }) => id === affirmationId);
    void listRef.current?.scrollToIndex({ index, viewOffset: -topInset, animated: false });
  });

  useEffect(() => {
    if (revealedId === null) return;
    const timeoutId = setTimeout(() => scrollToRow(revealedId), REVEAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [revealedId]);

  return (
    <FlashList
      ref={listRef}
      data={visibleAffirmations}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingTop: topInset, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      scrollIndicatorInsets={{ top: topInset }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      onScrollBeginDrag={() => setSwipedId(null)}
      ListEmptyComponent={<NoResults filter={filter} />}
      renderItem={({ item }) => (
        <SwipeActions
          affirmation={item}
          isEnabled={selectedIds === null}
          isLastSwiped={selectedIds === null && item.id === swipedId}
          onSwipeStart={setSwipedId}
          onAction={onAction}
          renderRow={(isOpen) => (
            <AffirmationRow
              isDisabled={isOpen}
              affirmation={item}
              query={query}
              isSelected={selectedIds?.has(item.id)}
              isRevealed={item.id === revealedId}
              onAction={onAction}
            />
          )}
        />
      )}
    />
  );
}
