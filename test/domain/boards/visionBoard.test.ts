import { compareVisionBoards, visionBoardSchema } from "@/domain/boards/visionBoard";
import { createBoard, createBoardRecord, createLargeGrapheme } from "@/test/helpers/boardRecords";

describe("visionBoardSchema", () => {
  test("gives a tile without style fields the default style", () => {
    expect(createBoard([{}]).tiles[0]).toMatchObject({ font: "serifB", isFilled: true });
  });

  test("accepts a board just under 400 KB", () => {
    const record = createBoardRecord([{ text: createLargeGrapheme(399) }]);
    expect(visionBoardSchema.safeParse(record).success).toBe(true);
  });

  test.each([
    ["a board over 400 KB", createBoardRecord([{ text: createLargeGrapheme(400) }])],
    ["a blank name", createBoardRecord([], { name: "  " })],
    ["a name over 60 characters", createBoardRecord([], { name: "a".repeat(61) })],
    ["a text over 280 characters", createBoardRecord([{ text: "a".repeat(281) }])],
    ["an imagePath with a directory", createBoardRecord([{ imagePath: "../photo.jpg" }])],
    ["a coordinate that is not finite", createBoardRecord([{ x: Infinity }])],
    ["duplicate tile ids", createBoardRecord([{ id: "same" }, { id: "same" }])],
  ])("rejects %s", (_description, record) => {
    expect(visionBoardSchema.safeParse(record).success).toBe(false);
  });
});

describe("compareVisionBoards", () => {
  test("orders by createdAt, whatever updatedAt is", () => {
    const older = createBoard([], {
      id: "b",
      createdAt: "2026-01-01T00:00:00Z",
      updatedAt: "2027-06-01T00:00:00Z",
    });
    const newer = createBoard([], { id: "a", createdAt: "2026-02-01T00:00:00Z" });
    expect([newer, older].sort(compareVisionBoards)).toEqual([older, newer]);
  });

  test("orders boards without createdAt by id", () => {
    const boards = ["b", "a"].map((id) => createBoard([], { id }));
    expect(boards.sort(compareVisionBoards).map(({ id }) => id)).toEqual(["a", "b"]);
  });
});
