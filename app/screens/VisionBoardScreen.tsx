import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import BoardEditor from "@/components/boards/BoardEditor";
import BoardMenu from "@/components/boards/BoardMenu";
import BackHeader from "@/components/layout/BackHeader";
import PageLayout from "@/components/layout/PageLayout";
import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import { useImageShare } from "@/hooks/useImageShare";

type Props = RootScreenProps<"VisionBoard">;

/** Opens from the shelf, so the boards are loaded. A deleted board leaves it blank as it closes. */
export default function VisionBoardScreen({ navigation, route }: Props): ReactElement {
  const { boardId } = route.params;
  const board = useAppStore((state) => state.visionBoards.find(({ id }) => id === boardId));
  const deleteBoard = useAppStore((state) => state.deleteBoard);
  const { viewRef, isSharing, shareImage } = useImageShare();

  function handleDelete(): void {
    navigation.goBack();
    deleteBoard(boardId);
  }

  const actions = board && (
    <>
      <IconButton
        icon="share-outline"
        label="Share board"
        isDisabled={isSharing || board.tiles.length === 0}
        onPress={shareImage}
      />
      <BoardMenu board={board} onDelete={handleDelete} />
    </>
  );
  return (
    <PageLayout header={<BackHeader title={board?.name ?? ""} actions={actions} />} isGrouped>
      {board && <BoardEditor board={board} imageRef={viewRef} />}
    </PageLayout>
  );
}
