import { type ReactElement, type RefObject, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useAppStore } from "@/contexts/StoreContext";
import type { VisionBoard } from "@/domain/boards/visionBoard";
import { useElementSize } from "@/hooks/useElementSize";
import { usePhotoImport } from "@/hooks/usePhotoImport";

import BoardCanvas from "./BoardCanvas";
import EditorSheets, { type EditorSheetName } from "./EditorSheets";
import HistoryBar from "./HistoryBar";
import PhotoImportProgress from "./PhotoImportProgress";
import TileToolbar from "./TileToolbar";
import Toolbar from "./Toolbar";

type Props = { board: VisionBoard; imageRef: RefObject<View | null> };

export default function BoardEditor({ board, imageRef }: Props): ReactElement {
  const clearBoardHistory = useAppStore((state) => state.clearBoardHistory);
  const [canvasSize, handleCanvasLayout] = useElementSize();
  const [selectedTileId, setSelectedTileId] = useState<string | null>(null);
  const [sheetName, setSheetName] = useState<EditorSheetName | null>(null);
  const { isBusy, progress, error, importPhotos, dismissError } = usePhotoImport(board.id);
  const selectedTile = board.tiles.find(({ id }) => id === selectedTileId);

  // A restore may have replaced the board since it was last open.
  useEffect(() => clearBoardHistory(board.id), [board.id, clearBoardHistory]);

  function handleTap(tileId: string | null): void {
    if (tileId === selectedTileId && selectedTile?.kind === "text") setSheetName("editText");
    else setSelectedTileId(tileId);
  }

  return (
    <>
      <View onLayout={handleCanvasLayout} style={styles.canvas}>
        {canvasSize && (
          <BoardCanvas
            board={board}
            size={canvasSize}
            selectedTileId={selectedTileId}
            imageRef={imageRef}
            onTap={handleTap}
            onSelect={setSelectedTileId}
          />
        )}
        {error && (
          <View style={styles.error}>
            <Notice tone="error" {...error} onDismiss={dismissError} />
          </View>
        )}
      </View>
      <HistoryBar boardId={board.id}>
        {selectedTile?.kind === "text" && (
          <Button
            label="Edit text"
            variant="raised"
            isCompact
            onPress={() => setSheetName("editText")}
          />
        )}
        {selectedTile && <Button label="Done" isCompact onPress={() => setSelectedTileId(null)} />}
        {!selectedTile && progress && <PhotoImportProgress {...progress} />}
        {!selectedTile && !progress && board.tiles.length > 0 && (
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.hint}
          >
            {"Tap to select · drag to move\nPinch to resize and turn"}
          </AppText>
        )}
      </HistoryBar>
      {selectedTile ? (
        <TileToolbar
          board={board}
          tileId={selectedTile.id}
          onSelect={setSelectedTileId}
          onOpenSheet={setSheetName}
        />
      ) : (
        <Toolbar
          tools={[
            {
              label: "Photos",
              accessibilityLabel: "Add photos",
              icon: "images-outline",
              isDisabled: isBusy,
              onPress: importPhotos,
            },
            {
              label: "Text",
              accessibilityLabel: "Add text",
              icon: "text-outline",
              onPress: () => setSheetName("addText"),
            },
            {
              label: "Affirmation",
              accessibilityLabel: "Add affirmation",
              icon: "leaf-outline",
              onPress: () => setSheetName("addAffirmation"),
            },
            {
              label: "Background",
              icon: "color-fill-outline",
              onPress: () => setSheetName("background"),
            },
          ]}
        />
      )}
      {sheetName && (
        <EditorSheets
          sheetName={sheetName}
          board={board}
          selectedTile={selectedTile}
          onSelect={setSelectedTileId}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  error: { position: "absolute", left: SPACING.lg, right: SPACING.lg, bottom: SPACING.sm },
  hint: { flexShrink: 1, textAlign: "right" },
});
