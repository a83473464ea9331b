import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import type { Affirmation } from "@/domain/collection/affirmation";
import { useFavoriteToggle } from "@/hooks/useFavoriteToggle";
import type { RowAction, RowActionHandler } from "@/hooks/useRowActions";

import ActionTile from "./ActionTile";

const TILE_WIDTH = 76;

type Props = {
  affirmation: Affirmation;
  isEnabled: boolean;
  /** The row closes when this turns false, as it does when the list recycles the row. */
  isLastSwiped: boolean;
  onSwipeStart: (affirmationId: string) => void;
  onAction: RowActionHandler;
  /** `isOpen` is true from the start of a swipe until the row has closed again. */
  renderRow: (isOpen: boolean) => ReactNode;
};

/** A swipe to the right toggles the favorite. A swipe to the left uncovers Move and Delete. */
export default function SwipeActions({
  affirmation,
  isEnabled,
  isLastSwiped,
  onSwipeStart,
  onAction,
  renderRow,
}: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const toggleFavorite = useFavoriteToggle(affirmation);
  // A closed row mounts no tiles, which keeps scrolling cheap and hides them from screen readers.
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isOpen && !isLastSwiped) swipeableRef.current?.close();
  }, [isOpen, isLastSwiped]);

  function handleSwipeStart(): void {
    setIsOpen(true);
    onSwipeStart(affirmation.id);
  }

  function handleWillOpen(direction: SwipeDirection): void {
    if (direction !== SwipeDirection.RIGHT) return;
    swipeableRef.current?.close();
    toggleFavorite();
  }

  function runAction(action: RowAction): void {
    swipeableRef.current?.close();
    onAction(action, affirmation);
  }

  const leadingTile = isOpen && (
    <ActionTile
      icon={affirmation.isFavorite ? "star" : "star-outline"}
      label="Favorite"
      color="primaryText"
      background="searchHighlight"
      onPress={toggleFavorite}
    />
  );
  const trailingTiles = isOpen && (
    <>
      <ActionTile
        icon="pricetag-outline"
        label="Move"
        background="primaryColor"
        onPress={() => runAction("move")}
      />
      <ActionTile
        icon="trash-outline"
        label="Delete"
        background="errorColor"
        onPress={() => runAction("delete")}
      />
    </>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={TILE_WIDTH}
      rightThreshold={TILE_WIDTH / 2}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableClose={() => setIsOpen(false)}
      renderLeftActions={() => <View style={styles.leading}>{leadingTile}</View>}
      renderRightActions={() => <View style={styles.trailing}>{trailingTiles}</View>}
    >
      {renderRow(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row", width: 1.25 * TILE_WIDTH },
  trailing: { flexDirection: "row", width: 2 * TILE_WIDTH },
});
