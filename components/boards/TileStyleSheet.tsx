import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import ColorChoices from "@/components/ui/ColorChoices";
import FontPicker from "@/components/ui/FontPicker";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { TILE_COLORS } from "@/constants/boards";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import type { Tile, VisionBoard } from "@/domain/boards/visionBoard";
import type { TileChanges } from "@/state/boardSlice";

import BoardPreviewSheet from "./BoardPreviewSheet";
import FrameChoices from "./FrameChoices";

const SLANT_OPTIONS = [
  { value: "regular", label: "Regular" },
  { value: "italic", label: "Italic" },
];
const FILL_OPTIONS = [
  { value: "filled", label: "Label" },
  { value: "plain", label: "Plain" },
];

type Props = { board: VisionBoard; tile: Tile; onClose: () => void };

export default function TileStyleSheet({ board, tile, onClose }: Props): ReactElement {
  const updateTile = useAppStore((state) => state.updateTile);

  function changeStyle(changes: TileChanges): void {
    updateTile(board.id, tile.id, changes, `style:${tile.id}`);
  }

  if (tile.kind === "image") {
    return (
      <BoardPreviewSheet title="Photo frame" board={board} onClose={onClose}>
        <FrameChoices
          tile={tile}
          backgroundColor={board.backgroundColor}
          onChange={(frame) => changeStyle({ frame })}
        />
      </BoardPreviewSheet>
    );
  }
  return (
    <BoardPreviewSheet title="Text style" board={board} onClose={onClose}>
      <FontPicker font={tile.font} onChange={(font) => changeStyle({ font })} />
      <View style={styles.row}>
        <View style={styles.column}>
          <SegmentedControl
            label="Slant"
            options={SLANT_OPTIONS}
            value={tile.isItalic ? "italic" : "regular"}
            onChange={(slant) => changeStyle({ isItalic: slant === "italic" })}
          />
        </View>
        <View style={styles.column}>
          <SegmentedControl
            label="Fill"
            options={FILL_OPTIONS}
            value={tile.isFilled ? "filled" : "plain"}
            onChange={(fill) => changeStyle({ isFilled: fill === "filled" })}
          />
        </View>
      </View>
      <ColorChoices
        label="Color"
        presets={TILE_COLORS}
        color={tile.color}
        onChange={(color) => changeStyle({ color })}
      />
    </BoardPreviewSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1 },
});
