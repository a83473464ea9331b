import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { BOARD_HEIGHT, BOARD_WIDTH } from "@/constants/boards";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { VisionBoard } from "@/domain/boards/visionBoard";
import { useElementSize } from "@/hooks/useElementSize";

import BoardThumbnail from "./BoardThumbnail";

const COLUMN_COUNT = 3;
const GAP = 10;

type Props = {
  boards: readonly VisionBoard[];
  onOpen: (boardId: string) => void;
  onCreate: () => void;
};

/** Thumbnails in a row. Once they scroll, the New board button narrows and comes first. */
export default function BoardList({ boards, onOpen, onCreate }: Props): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  const width = size ? (size.width - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT : 0;
  const isScrollable = boards.length >= COLUMN_COUNT;
  const buttonSize = {
    width: isScrollable ? SIZES.control : width,
    height: (width * BOARD_HEIGHT) / BOARD_WIDTH,
  };
  const newBoardButton = (
    <Touchable
      label="New board"
      onPress={() => onCreate()}
      style={[styles.newBoard, buttonSize, { borderColor: colors.iconColor }]}
    >
      <Icon name="add" size={26} />
    </Touchable>
  );
  return (
    <View onLayout={handleLayout} style={styles.row}>
      {size && (
        <FlatList
          horizontal
          data={boards}
          renderItem={({ item }) => <BoardThumbnail board={item} width={width} onPress={onOpen} />}
          ListHeaderComponent={isScrollable ? newBoardButton : null}
          ListFooterComponent={isScrollable ? null : newBoardButton}
          scrollEnabled={isScrollable}
          showsHorizontalScrollIndicator={false}
          initialNumToRender={COLUMN_COUNT}
          windowSize={3}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
  // The list scrolls to the edges of the screen, past the padding of the page.
  list: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  listContent: { columnGap: GAP, paddingHorizontal: SPACING.screen },
  newBoard: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.group,
  },
});
