import type { ReactElement, RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { SHADOWS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { getBoardLayout } from "@/domain/boards/boardLayout";
import type { TileAdjustment } from "@/domain/boards/tileAdjustments";
import { getVisibleTiles } from "@/domain/boards/tileLayers";
import type { Tile, VisionBoard } from "@/domain/boards/visionBoard";
import { useCanvasGestures } from "@/hooks/useCanvasGestures";
import type { Size } from "@/utils/geometry";

import CanvasTile from "./CanvasTile";
import EmptyBoard from "./EmptyBoard";
import SelectionOverlay from "./SelectionOverlay";

type Props = {
  board: VisionBoard;
  /** The space for the board and its margin, in points. */
  size: Size;
  selectedTileId: string | null;
  /** Receives the board without its selection and rounded corners. */
  imageRef: RefObject<View | null>;
  onTap: (tileId: string | null) => void;
  onSelect: (tileId: string) => void;
};

export default function BoardCanvas({
  board,
  size,
  selectedTileId,
  imageRef,
  onTap,
  onSelect,
}: Props): ReactElement {
  const updateTile = useAppStore((state) => state.updateTile);
  const adjustTile = useAppStore((state) => state.adjustTile);
  const { id: boardId, backgroundColor } = board;
  const tiles = getVisibleTiles(board.tiles);
  const photoTiles = board.tiles.filter(({ kind }) => kind === "image");
  const selectedTile = tiles.find(({ id }) => id === selectedTileId);
  const layout = getBoardLayout(size, SPACING.lg);
  const { scale, ...boardStyle } = layout;
  const { gesture, draft } = useCanvasGestures({
    tiles,
    layout,
    selectedTileId,
    onTap,
    onGestureStart: onSelect,
    onGestureEnd: (tileId, bounds) => updateTile(boardId, tileId, bounds),
  });

  function getTileLabel(tile: Tile): string {
    if (tile.kind === "text") return tile.text || "Text";
    return `Photo ${photoTiles.findIndex(({ id }) => id === tile.id) + 1}`;
  }

  function handleAdjust(tile: Tile, adjustment: TileAdjustment): void {
    adjustTile(boardId, tile.id, adjustment);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.canvas}>
        <View testID="board" style={[styles.board, boardStyle]}>
          <View style={styles.corners}>
            <View ref={imageRef} collapsable={false} style={[styles.image, { backgroundColor }]}>
              {tiles.map((tile) => (
                <CanvasTile
                  key={tile.id}
                  tile={tile}
                  label={getTileLabel(tile)}
                  scale={scale}
                  draft={draft}
                  isSelected={tile.id === selectedTileId}
                  onActivate={onTap}
                  onAdjust={handleAdjust}
                />
              ))}
            </View>
            {tiles.length === 0 && <EmptyBoard backgroundColor={backgroundColor} />}
          </View>
          {selectedTile && (
            <SelectionOverlay
              key={selectedTile.id}
              tile={selectedTile}
              scale={scale}
              draft={draft}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden" },
  board: { position: "absolute", borderRadius: RADII.group, boxShadow: SHADOWS.control },
  corners: { flex: 1, overflow: "hidden", borderRadius: RADII.group },
  image: { flex: 1, overflow: "hidden" },
});
