import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { BOARD_WIDTH } from "@/constants/boards";
import { SPACING } from "@/constants/spacing";
import type { VisionBoard } from "@/domain/boards/visionBoard";
import { formatCount } from "@/utils/text";

import BoardPreview from "./BoardPreview";

type Props = { board: VisionBoard; width: number; onPress: (boardId: string) => void };

export default function BoardThumbnail({ board, width, onPress }: Props): ReactElement {
  return (
    <Touchable
      label={`${board.name}, ${formatCount(board.tiles.length, "tile")}`}
      onPress={() => onPress(board.id)}
      style={[styles.thumbnail, { width }]}
    >
      <BoardPreview board={board} scale={width / BOARD_WIDTH} />
      <AppText variant="detailMedium" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {board.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { gap: SPACING.sm },
});
