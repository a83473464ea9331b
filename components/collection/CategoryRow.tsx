import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { Category } from "@/domain/collection/category";
import { formatCount } from "@/utils/text";

type Props = { category: Category; affirmationCount: number; onPress: () => void };

export default function CategoryRow({ category, affirmationCount, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.raisedBackground }]}>
      <Sortable.Handle style={styles.handle}>
        <View testID={`drag-handle-${category.name}`}>
          <Icon name="reorder-two" size={24} color="iconColor" />
        </View>
      </Sortable.Handle>
      <View style={styles.body}>
        <Row
          label={category.name}
          description={formatCount(affirmationCount, "affirmation")}
          trailing={<Icon name="ellipsis-horizontal" size={20} color="iconColor" />}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingRight: SPACING.lg, borderRadius: RADII.group },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.control,
    minHeight: SIZES.control,
  },
  body: { flex: 1 },
});
