import {
  compareVisionBoards,
  exceedsBoardSizeLimit,
  type VisionBoard,
} from "@/domain/boards/visionBoard";

import { getBaseId, reserveCopyId } from "./copyIds";
import { createTally, indexById, isNewer, type MergedList } from "./mergeTally";

function addMissingTiles(newer: VisionBoard, older: VisionBoard): VisionBoard {
  const tileIds = new Set(newer.tiles.map(({ id }) => id));
  const missingTiles = older.tiles.filter(({ id }) => !tileIds.has(id));
  return missingTiles.length === 0 ? newer : { ...newer, tiles: [...newer.tiles, ...missingTiles] };
}

function isCopyOf(copy: VisionBoard, board: VisionBoard): boolean {
  return (
    copy.id !== board.id &&
    getBaseId(copy.id) === getBaseId(board.id) &&
    copy.updatedAt === board.updatedAt
  );
}

/**
 * The newer version of a board wins and gains the tiles that only the older has. If the result
 * would exceed the size limit, the older version is kept as a board of its own.
 */
export function mergeVisionBoards(
  local: readonly VisionBoard[],
  incoming: readonly VisionBoard[],
): MergedList<VisionBoard> {
  const merged = indexById(local);
  const usedIds = new Set([...local, ...incoming].map(({ id }) => id));
  let addedCount = 0;
  let updatedCount = 0;
  for (const board of incoming) {
    const current = merged.get(board.id);
    if (!current) {
      merged.set(board.id, board);
      addedCount += 1;
      continue;
    }
    const [newer, older] = isNewer(board, current) ? [board, current] : [current, board];
    const combined = addMissingTiles(newer, older);
    if (combined === current) continue;
    if (!exceedsBoardSizeLimit(combined)) {
      merged.set(board.id, combined);
      updatedCount += 1;
    } else if (newer !== current || !local.some((other) => isCopyOf(other, older))) {
      const copyId = reserveCopyId(board.id, usedIds);
      merged.set(board.id, newer).set(copyId, { ...older, id: copyId });
      addedCount += 1;
    }
  }
  return {
    records: [...merged.values()].sort(compareVisionBoards),
    tally: createTally(incoming.length, addedCount, updatedCount),
  };
}
