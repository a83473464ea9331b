import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import FloatingButton from "@/components/ui/FloatingButton";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { getSourceCategoryId } from "@/domain/collection/sourceFilter";
import { useAffirmationSelection } from "@/hooks/useAffirmationSelection";
import { useCollapsingHeader } from "@/hooks/useCollapsingHeader";
import { useCollectionFilter } from "@/hooks/useCollectionFilter";
import { useElementSize } from "@/hooks/useElementSize";
import { useRowActions } from "@/hooks/useRowActions";

import AffirmationList from "./AffirmationList";
import CollectionHeader from "./CollectionHeader";
import FilterControls from "./FilterControls";
import RowSheet from "./RowSheet";
import SelectionBar from "./SelectionBar";
import SelectionHeader from "./SelectionHeader";

/** The list of a collection that is not empty, under a title that scrolls away and its filters. */
export default function CollectionBrowser(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const filter = useCollectionFilter();
  const selection = useAffirmationSelection(filter.visibleAffirmations);
  const rowActions = useRowActions(selection.toggleId);
  const isSelecting = selection.selectedIds !== null;

  // A search without a result has its own button for adding.
  const offersQuery = filter.query.trim() !== "" && filter.visibleAffirmations.length === 0;

  const [headerSize, handleHeaderLayout] = useElementSize();
  const [titleSize, handleTitleLayout] = useElementSize();
  const collapsibleHeight = isSelecting || !titleSize ? 0 : titleSize.height - SPACING.sm;
  const { headerStyle, handleScroll } = useCollapsingHeader(collapsibleHeight);

  function openEditor(): void {
    navigation.navigate("AffirmationEditor", { categoryId: getSourceCategoryId(filter.source) });
  }

  return (
    <View style={styles.browser}>
      <Animated.View
        onLayout={handleHeaderLayout}
        style={[styles.header, { backgroundColor: colors.background }, headerStyle]}
      >
        <View onLayout={handleTitleLayout}>
          {isSelecting ? (
            <SelectionHeader
              selection={selection}
              visibleAffirmations={filter.visibleAffirmations}
            />
          ) : (
            <CollectionHeader onStartSelection={() => selection.selectIds([])} />
          )}
        </View>
        <FilterControls filter={filter} />
      </Animated.View>
      {headerSize && (
        <AffirmationList
          filter={filter}
          selectedIds={selection.selectedIds}
          topInset={headerSize.height}
          onAction={rowActions.runAction}
          onScroll={handleScroll}
        />
      )}
      {isSelecting && (
        <SelectionBar
          affirmations={selection.selectedAffirmations}
          onFinish={selection.endSelection}
        />
      )}
      {!isSelecting && !offersQuery && (
        <FloatingButton icon="add" label="Add affirmation" onPress={openEditor} />
      )}
      <RowSheet rowActions={rowActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, overflow: "hidden" },
  header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
});
