import type { ReactElement } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import { getVisibleTiles } from "@/domain/boards/tileLayers";
import type { VisionBoard } from "@/domain/boards/visionBoard";

import Toolbar from "./Toolbar";

type Props = {
  board: VisionBoard;
  tileId: string;
  onSelect: (tileId: string | null) => void;
  onOpenSheet: (sheetName: "style" | "adjust") => void;
};

export default function TileToolbar({ board, tileId, onSelect, onOpenSheet }: Props): ReactElement {
  const changeTileLayer = useAppStore((state) => state.changeTileLayer);
  const duplicateTile = useAppStore((state) => state.duplicateTile);
  const deleteTile = useAppStore((state) => state.deleteTile);
  const layerIndex = getVisibleTiles(board.tiles).findIndex(({ id }) => id === tileId);
  return (
    <Toolbar
      tools={[
        { label: "Style", icon: "color-palette-outline", onPress: () => onOpenSheet("style") },
        { label: "Adjust", icon: "move-outline", onPress: () => onOpenSheet("adjust") },
        {
          label: "Forward",
          accessibilityLabel: "Bring forward",
          icon: "arrow-up-circle-outline",
          isDisabled: layerIndex === board.tiles.length - 1,
          onPress: () => changeTileLayer(board.id, tileId, "forward"),
        },
        {
          label: "Back",
          accessibilityLabel: "Send back",
          icon: "arrow-down-circle-outline",
          isDisabled: layerIndex === 0,
          onPress: () => changeTileLayer(board.id, tileId, "back"),
        },
        {
          label: "Duplicate",
          icon: "duplicate-outline",
          onPress: () => onSelect(duplicateTile(board.id, tileId) ?? tileId),
        },
        {
          label: "Delete",
          accessibilityLabel: "Delete tile",
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deleteTile(board.id, tileId),
        },
      ]}
    />
  );
}
