import { visionBoardSchema } from "@/domain/boards/visionBoard";

/** Each item is a partial tile. Ids are "tile-0", "tile-1" and so on, back to front. */
function createTileRecords(items) {
  return items.map((item, index) => ({
    id: `tile-${index}`,
    kind: item.imagePath ? "image" : "text",
    text: item.imagePath ? null : `Tile ${index}`,
    imagePath: null,
    x: 40,
    y: 60,
    w: 120,
    h: 80,
    rotation: 0,
    z: index,
    ...item,
  }));
}

/** Has only the fields of the data model that have no default. */
export function createBoardRecord(tileItems = [], fields = {}) {
  return {
    id: "board",
    name: "This year",
    tiles: createTileRecords(tileItems),
    updatedAt: "2027-01-01T08:00:00.000Z",
    ...fields,
  };
}

export function createBoard(tileItems = [], fields = {}) {
  return visionBoardSchema.parse(createBoardRecord(tileItems, fields));
}

/** Returns one character that takes about `kilobyteCount` KB as UTF-8. */
export function createLargeGrapheme(kilobyteCount) {
  return `e${"\u0301".repeat(kilobyteCount * 512)}`;
}
