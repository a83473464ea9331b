import { type ReactElement, useState } from "react";

import ActionSheet from "@/components/ui/ActionSheet";
import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import type { VisionBoard } from "@/domain/boards/visionBoard";

import BoardNameDialog from "./BoardNameDialog";

type Props = { board: VisionBoard; onDelete: () => void };

/** The header button that renames or deletes a board. */
export default function BoardMenu({ board, onDelete }: Props): ReactElement {
  const renameBoard = useAppStore((state) => state.renameBoard);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const [openOverlay, setOpenOverlay] = useState<"actions" | "rename" | null>(null);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this board?",
      message: `“${board.name}” and everything on it will be deleted. The photos in your library stay.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Board options"
        onPress={() => setOpenOverlay("actions")}
      />
      {openOverlay === "actions" && (
        <ActionSheet
          title={board.name}
          onClose={() => setOpenOverlay(null)}
          actions={[
            {
              label: "Rename board",
              icon: "pencil-outline",
              onPress: () => setOpenOverlay("rename"),
            },
            {
              label: "Delete board",
              icon: "trash-outline",
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
      {openOverlay === "rename" && (
        <BoardNameDialog
          initialName={board.name}
          onSubmit={(name) => renameBoard(board.id, name)}
          onClose={() => setOpenOverlay(null)}
        />
      )}
    </>
  );
}
