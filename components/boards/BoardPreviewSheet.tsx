import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Sheet from "@/components/ui/Sheet";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { getBoardLayout } from "@/domain/boards/boardLayout";
import type { VisionBoard } from "@/domain/boards/visionBoard";
import { useElementSize } from "@/hooks/useElementSize";

import BoardPreview from "./BoardPreview";

type Props = { title: string; board: VisionBoard; onClose: () => void; children: ReactNode };

/** A sheet of controls, with the whole board in view above it. */
export default function BoardPreviewSheet({ board, ...sheetProps }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useElementSize();
  return (
    <Sheet
      {...sheetProps}
      size="preview"
      preview={
        <View style={[styles.backdrop, { backgroundColor: colors.groupedBackground }]}>
          <View onLayout={handleLayout} style={[styles.preview, { marginTop: insets.top }]}>
            {size && <BoardPreview board={board} scale={getBoardLayout(size, SPACING.lg).scale} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // It reaches behind the rounded corners of the sheet.
  backdrop: { position: "absolute", inset: 0, bottom: -RADII.sheet, paddingBottom: RADII.sheet },
  preview: { flex: 1, alignItems: "center", justifyContent: "center" },
});
