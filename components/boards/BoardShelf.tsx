import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import SectionGate from "@/components/layout/SectionGate";
import { useAppStore } from "@/contexts/StoreContext";

import BoardList from "./BoardList";
import BoardNameDialog from "./BoardNameDialog";
import EmptyShelf from "./EmptyShelf";

export default function BoardShelf(): ReactElement {
  const navigation = useNavigation();
  const boards = useAppStore((state) => state.visionBoards);
  const createBoard = useAppStore((state) => state.createBoard);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openBoard(boardId: string | null): void {
    if (boardId) navigation.navigate("VisionBoard", { boardId });
  }

  return (
    <SectionGate sectionNames={["visionBoards"]} subject="your boards">
      {boards.length === 0 ? (
        <EmptyShelf onCreate={() => setIsDialogOpen(true)} />
      ) : (
        <BoardList boards={boards} onOpen={openBoard} onCreate={() => setIsDialogOpen(true)} />
      )}
      {isDialogOpen && (
        <BoardNameDialog
          onSubmit={(name) => openBoard(createBoard(name))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </SectionGate>
  );
}
