import { MAX_BOARD_BYTES } from "@/constants/boards";
import {
  type BoardContent,
  type BoardHistory,
  EMPTY_BOARD_HISTORY,
  getBoardContent,
  type HistoryDirection,
  recordEdit,
  stepHistory,
} from "@/domain/boards/boardHistory";
import { TILE_ADJUSTMENTS, type TileAdjustment } from "@/domain/boards/tileAdjustments";
import {
  createPhotoTile,
  createTextTile,
  createTileCopy,
  replaceTileText,
} from "@/domain/boards/tileCreation";
import {
  getVisibleTiles,
  type LayerDirection,
  moveTileLayer,
  renumberLayers,
} from "@/domain/boards/tileLayers";
import {
  createVisionBoard,
  exceedsBoardSizeLimit,
  type Tile,
  type VisionBoard,
  visionBoardSchema,
} from "@/domain/boards/visionBoard";
import { UnreadablePhotoError } from "@/services/photoLibrary";
import { storePhoto } from "@/storage/photoStorage";

import type { SliceContext } from "./appState";

const BOARD_FULL_MESSAGE = `This board is full: it holds up to ${MAX_BOARD_BYTES / 1024} KB without its photos. Delete a tile or start a new board.`;

export type TileChanges = Partial<Omit<Tile, "id" | "kind" | "text" | "imagePath" | "z">>;

export type PhotoFailure = "unreadable" | "storage" | "boardFull";

/**
 * A change that would exceed the size limit of a board is refused with a toast, and its action
 * returns false or null. An action that adds a board or a tile returns the new id.
 */
export interface BoardSlice {
  /** By board id. Not stored. */
  boardHistories: Partial<Record<string, BoardHistory>>;
  createBoard(name: string): string | null;
  renameBoard(boardId: string, name: string): void;
  deleteBoard(boardId: string): void;
  setBoardColor(boardId: string, backgroundColor: string): void;
  addTextTile(boardId: string, text: string): string | null;
  /** Copies one photo at a time, and resolves to the reason for each photo that was not added. */
  addPhotoTiles(
    boardId: string,
    sourceUris: readonly string[],
    onProgress: (completedCount: number) => void,
  ): Promise<PhotoFailure[]>;
  updateTile(boardId: string, tileId: string, changes: TileChanges, groupKey?: string): boolean;
  adjustTile(boardId: string, tileId: string, adjustment: TileAdjustment): void;
  setTileText(boardId: string, tileId: string, text: string): boolean;
  changeTileLayer(boardId: string, tileId: string, direction: LayerDirection): void;
  duplicateTile(boardId: string, tileId: string): string | null;
  deleteTile(boardId: string, tileId: string): void;
  stepBoardHistory(boardId: string, direction: HistoryDirection): void;
  clearBoardHistory(boardId: string): void;
}

export function createBoardSlice({ services, getState, setState }: SliceContext): BoardSlice {
  const { clock, idGenerator } = services;

  function findBoard(boardId: string): VisionBoard | undefined {
    return getState().visionBoards.find(({ id }) => id === boardId);
  }

  function getHistory(boardId: string): BoardHistory {
    return getState().boardHistories[boardId] ?? EMPTY_BOARD_HISTORY;
  }

  function setHistory(boardId: string, history: BoardHistory): void {
    setState({ boardHistories: { ...getState().boardHistories, [boardId]: history } });
  }

  function saveBoard(changedBoard: VisionBoard): boolean {
    const { visionBoards, commitData, showToast } = getState();
    const board = { ...changedBoard, updatedAt: clock.getNow().toISOString() };
    if (exceedsBoardSizeLimit(board)) {
      showToast({ message: BOARD_FULL_MESSAGE });
      return false;
    }
    // The parsed copy is not used, so that unchanged tiles keep their identity.
    visionBoardSchema.parse(board);
    void commitData({
      visionBoards: findBoard(board.id)
        ? visionBoards.map((otherBoard) => (otherBoard.id === board.id ? board : otherBoard))
        : [...visionBoards, board],
    });
    return true;
  }

  /** `edit` receives the tiles back to front, and the order that it returns sets their `z`. */
  function editBoard(
    boardId: string,
    edit: (content: BoardContent) => Partial<BoardContent>,
    groupKey?: string,
  ): boolean {
    const board = findBoard(boardId);
    if (!board) return false;
    const content = getBoardContent({ ...board, tiles: getVisibleTiles(board.tiles) });
    const { tiles, backgroundColor } = { ...content, ...edit(content) };
    if (!saveBoard({ ...board, backgroundColor, tiles: renumberLayers(tiles) })) return false;
    setHistory(boardId, recordEdit(getHistory(boardId), getBoardContent(board), groupKey));
    return true;
  }

  function editTile(
    boardId: string,
    tileId: string,
    edit: (tile: Tile, tiles: Tile[]) => Tile[],
    groupKey?: string,
  ): boolean {
    function editTiles({ tiles }: BoardContent): Partial<BoardContent> {
      const tile = tiles.find(({ id }) => id === tileId);
      return tile ? { tiles: edit(tile, tiles) } : {};
    }
    return editBoard(boardId, editTiles, groupKey);
  }

  function replaceTile(tiles: readonly Tile[], changedTile: Tile): Tile[] {
    return tiles.map((tile) => (tile.id === changedTile.id ? changedTile : tile));
  }

  return {
    boardHistories: {},

    createBoard(name) {
      const id = idGenerator.createId();
      const boardCount = getState().visionBoards.length;
      return saveBoard(createVisionBoard({ id, name }, boardCount, clock.getNow())) ? id : null;
    },

    renameBoard(boardId, name) {
      const board = findBoard(boardId);
      if (board) saveBoard({ ...board, name });
    },

    deleteBoard(boardId) {
      const { visionBoards, commitData } = getState();
      void commitData({ visionBoards: visionBoards.filter(({ id }) => id !== boardId) });
    },

    setBoardColor(boardId, backgroundColor) {
      editBoard(boardId, () => ({ backgroundColor }), "backgroundColor");
    },

    addTextTile(boardId, text) {
      const id = idGenerator.createId();
      const isAdded = editBoard(boardId, (content) => ({
        tiles: [...content.tiles, createTextTile(content, { id, text })],
      }));
      return isAdded ? id : null;
    },

    async addPhotoTiles(boardId, sourceUris, onProgress) {
      const groupKey = idGenerator.createId();
      const failures: PhotoFailure[] = [];
      for (const [index, sourceUri] of sourceUris.entries()) {
        onProgress(index);
        try {
          const photo = { ...(await storePhoto(services, sourceUri)), id: idGenerator.createId() };
          if (!findBoard(boardId)) break;
          const isAdded = editBoard(
            boardId,
            ({ tiles }) => ({
              tiles: [...tiles, createPhotoTile(tiles, photo, sourceUris.length)],
            }),
            groupKey,
          );
          if (!isAdded) failures.push("boardFull");
        } catch (error) {
          failures.push(error instanceof UnreadablePhotoError ? "unreadable" : "storage");
        }
      }
      return failures;
    },

    updateTile: (boardId, tileId, changes, groupKey) =>
      editTile(
        boardId,
        tileId,
        (tile, tiles) => replaceTile(tiles, { ...tile, ...changes }),
        groupKey,
      ),

    adjustTile(boardId, tileId, adjustment) {
      editTile(boardId, tileId, (tile, tiles) =>
        replaceTile(tiles, { ...tile, ...TILE_ADJUSTMENTS[adjustment](tile) }),
      );
    },

    setTileText: (boardId, tileId, text) =>
      editTile(boardId, tileId, (tile, tiles) => replaceTile(tiles, replaceTileText(tile, text))),

    changeTileLayer(boardId, tileId, direction) {
      editTile(boardId, tileId, (tile, tiles) => moveTileLayer(tiles, tile, direction));
    },

    duplicateTile(boardId, tileId) {
      const id = idGenerator.createId();
      const isAdded = editTile(boardId, tileId, (tile, tiles) => [
        ...tiles,
        createTileCopy(tile, id),
      ]);
      return isAdded ? id : null;
    },

    deleteTile(boardId, tileId) {
      editTile(boardId, tileId, (tile, tiles) => tiles.filter((otherTile) => otherTile !== tile));
    },

    stepBoardHistory(boardId, direction) {
      const board = findBoard(boardId);
      const step = board && stepHistory(getHistory(boardId), getBoardContent(board), direction);
      if (step && saveBoard({ ...board, ...step.content })) setHistory(boardId, step.history);
    },

    clearBoardHistory: (boardId) => setHistory(boardId, EMPTY_BOARD_HISTORY),
  };
}
