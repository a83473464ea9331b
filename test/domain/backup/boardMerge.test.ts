import { createBoard, createTile, EARLIER, LATER } from "@/test/helpers/backups";
import { getValues, mergeSection } from "@/test/helpers/merges";

const older = createBoard({ tiles: [createTile({ id: "a", x: 1 }), createTile({ id: "b" })] });
const newer = createBoard({
  name: "New",
  updatedAt: LATER,
  tiles: [createTile({ id: "a", x: 2 })],
});

it.each([
  ["local", newer, older],
  ["incoming", older, newer],
])("gives the newer %s version the tiles that only the older has", (_side, local, incoming) => {
  expect(mergeSection("visionBoards", [local], [incoming])).toMatchObject([
    { name: "New", tiles: [{ id: "a", x: 2 }, { id: "b" }] },
  ]);
});

it("keeps both versions, once, when their tiles exceed the size of one board", () => {
  const [local, incoming] = [LATER, EARLIER].map((updatedAt) => {
    const tiles = Array.from({ length: 1200 }, (_, index) => createTile({ id: updatedAt + index }));
    return [createBoard({ updatedAt, tiles })];
  });
  const merged = mergeSection(
    "visionBoards",
    mergeSection("visionBoards", local, incoming),
    incoming,
  );
  expect(getValues(merged, "id")).toEqual(["board", "board-copy-1"]);
});
