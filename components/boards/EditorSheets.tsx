import type { ReactElement } from "react";

import AffirmationPickerSheet from "@/components/collection/AffirmationPickerSheet";
import { useAppStore } from "@/contexts/StoreContext";
import type { Tile, VisionBoard } from "@/domain/boards/visionBoard";

import BoardColorSheet from "./BoardColorSheet";
import TileAdjustSheet from "./TileAdjustSheet";
import TileStyleSheet from "./TileStyleSheet";
import TileTextSheet from "./TileTextSheet";

export type EditorSheetName =
  "addText" | "addAffirmation" | "background" | "editText" | "style" | "adjust";

type Props = {
  sheetName: EditorSheetName;
  board: VisionBoard;
  selectedTile: Tile | undefined;
  onSelect: (tileId: string) => void;
  onClose: () => void;
};

export default function EditorSheets({
  sheetName,
  board,
  selectedTile,
  onSelect,
  onClose,
}: Props): ReactElement | null {
  const addTextTile = useAppStore((state) => state.addTextTile);
  const setTileText = useAppStore((state) => state.setTileText);

  function addText(text: string): boolean {
    const tileId = addTextTile(board.id, text);
    if (tileId) onSelect(tileId);
    return tileId !== null;
  }

  if (sheetName === "addText") return <TileTextSheet onSubmit={addText} onClose={onClose} />;
  if (sheetName === "background") return <BoardColorSheet board={board} onClose={onClose} />;
  if (sheetName === "addAffirmation") {
    return (
      <AffirmationPickerSheet
        title="Add an affirmation"
        onPick={({ text }) => addText(text)}
        onClose={onClose}
      />
    );
  }
  if (!selectedTile) return null;
  if (sheetName === "style") {
    return <TileStyleSheet board={board} tile={selectedTile} onClose={onClose} />;
  }
  if (sheetName === "adjust") {
    return <TileAdjustSheet board={board} tileId={selectedTile.id} onClose={onClose} />;
  }
  return (
    <TileTextSheet
      initialText={selectedTile.text ?? ""}
      onSubmit={(text) => setTileText(board.id, selectedTile.id, text)}
      onClose={onClose}
    />
  );
}
