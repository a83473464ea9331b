import type { ReactElement } from "react";

import ColorChoices from "@/components/ui/ColorChoices";
import { BOARD_COLORS } from "@/constants/boards";
import { useAppStore } from "@/contexts/StoreContext";
import type { VisionBoard } from "@/domain/boards/visionBoard";

import BoardPreviewSheet from "./BoardPreviewSheet";

type Props = { board: VisionBoard; onClose: () => void };

export default function BoardColorSheet({ board, onClose }: Props): ReactElement {
  const setBoardColor = useAppStore((state) => state.setBoardColor);
  return (
    <BoardPreviewSheet title="Background" board={board} onClose={onClose}>
      <ColorChoices
        label="Background color"
        presets={BOARD_COLORS}
        color={board.backgroundColor}
        onChange={(color) => setBoardColor(board.id, color)}
      />
    </BoardPreviewSheet>
  );
}
