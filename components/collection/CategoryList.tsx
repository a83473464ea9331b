import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import FloatingButton from "@/components/ui/FloatingButton";
import { FLOATING_BUTTON_CLEARANCE, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import type { Category } from "@/domain/collection/category";
import { countBySource } from "@/domain/collection/sourceFilter";
import { playLightHaptic } from "@/utils/haptics";

import CategoryMenu from "./CategoryMenu";
import CategoryNameDialog from "./CategoryNameDialog";
import CategoryRow from "./CategoryRow";

/** The sortable grid mounts every row that it is given, and an import can create hundreds. */
const PAGE_SIZE = 40;

type Props = { onCreate: () => void };

export default function CategoryList({ onCreate }: Props): ReactElement {
  const categories = useAppStore((state) => state.categories);
  const affirmations = useAppStore((state) => state.affirmations);
  const moveCategory = useAppStore((state) => state.moveCategory);
  const [menuCategory, setMenuCategory] = useState<Category | null>(null);
  const [renamedCategory, setRenamedCategory] = useState<Category | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const counts = countBySource(affirmations);
  return (
    <>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <Sortable.Grid
          data={categories.slice(0, rowLimit)}
          keyExtractor={({ id }) => id}
          rowGap={SPACING.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={0.7}
          overDrag="vertical"
          scrollableRef={scrollRef}
          onDragEnd={({ key, toIndex }) => {
            playLightHaptic();
            moveCategory(key, toIndex);
          }}
          renderItem={({ item }) => (
            <CategoryRow
              category={item}
              affirmationCount={counts.get(item.id) ?? 0}
              onPress={() => setMenuCategory(item)}
            />
          )}
        />
        {categories.length > rowLimit && (
          <Button
            label="Show more categories"
            variant="tinted"
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
        {categories.length > 1 && (
          <AppText variant="detail" color="secondaryText" isCentered>
            Drag a handle to change the order.
          </AppText>
        )}
      </Animated.ScrollView>
      <FloatingButton icon="add" label="New category" onPress={onCreate} />
      {menuCategory && (
        <CategoryMenu
          category={menuCategory}
          affirmationCount={counts.get(menuCategory.id) ?? 0}
          onRename={() => setRenamedCategory(menuCategory)}
          onClose={() => setMenuCategory(null)}
        />
      )}
      {renamedCategory && (
        <CategoryNameDialog category={renamedCategory} onClose={() => setRenamedCategory(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
