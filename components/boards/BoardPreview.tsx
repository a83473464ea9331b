import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BOARD_HEIGHT, BOARD_WIDTH } from "@/constants/boards";
import { RADII } from "@/constants/spacing";
import type { BoardContent } from "@/domain/boards/boardHistory";
import { getVisibleTiles } from "@/domain/boards/tileLayers";

import TileContent from "./TileContent";

type Props = {
  board: BoardContent;
  /** Points per board unit. */
  scale: number;
};

/** A board that cannot be edited. It is decorative, so its parent carries the label. */
export default function BoardPreview({ board, scale }: Props): ReactElement {
  const size = { width: BOARD_WIDTH * scale, height: BOARD_HEIGHT * scale };
  return (
    <View aria-hidden style={[styles.board, size, { backgroundColor: board.backgroundColor }]}>
      {getVisibleTiles(board.tiles).map((tile) => (
        <TileContent
          key={tile.id}
          tile={tile}
          scale={scale}
          style={{
            position: "absolute",
            left: tile.x * scale,
            top: tile.y * scale,
            transform: [{ rotate: `${tile.rotation}deg` }],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { overflow: "hidden", borderRadius: RADII.group },
});
