import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useAppStore } from "@/contexts/StoreContext";
import type { VisionBoard } from "@/domain/boards/visionBoard";

import { ADJUSTMENT_ROWS } from "./adjustmentControls";
import BoardPreviewSheet from "./BoardPreviewSheet";

type Props = { board: VisionBoard; tileId: string; onClose: () => void };

/** Buttons for everything that a drag or a pinch does. */
export default function TileAdjustSheet({ board, tileId, onClose }: Props): ReactElement {
  const adjustTile = useAppStore((state) => state.adjustTile);
  return (
    <BoardPreviewSheet title="Adjust" board={board} onClose={onClose}>
      <View style={styles.rows}>
        {ADJUSTMENT_ROWS.map((row) => (
          <View key={row.label} style={styles.row}>
            <AppText
              aria-hidden
              variant="bodyMedium"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.label}
            >
              {row.label}
            </AppText>
            {row.controls.map(({ name, label, icon }) => {
              const buttonProps = { label, onPress: () => adjustTile(board.id, tileId, name) };
              return icon ? (
                <IconButton key={name} {...buttonProps} icon={icon} variant="filled" />
              ) : (
                <Button key={name} {...buttonProps} variant="plain" isCompact />
              );
            })}
          </View>
        ))}
      </View>
    </BoardPreviewSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
