import { MAX_UNDO_STEPS } from "@/constants/boards";
import { getOverlapArea } from "@/domain/boards/tileBounds";
import { UnreadablePhotoError } from "@/services/photoLibrary";
import { createPickedPhotos } from "@/test/fakes/fakePhotoLibrary";
import { createBoard, createLargeGrapheme } from "@/test/helpers/boardRecords";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

async function launchWithBoard(tileItems = [], fields = {}) {
  const services = await createServicesWithData({ visionBoards: [createBoard(tileItems, fields)] });
  const store = await launchStore(services);
  const getBoard = () => store.getState().visionBoards[0];
  const getTileIds = () => getBoard().tiles.map(({ id }) => id);
  return { services, store, actions: store.getState(), getBoard, getTileIds };
}

function addPhotos(actions, photoCount, onProgress = jest.fn()) {
  const sourceUris = createPickedPhotos(photoCount).map(({ uri }) => uri);
  return actions.addPhotoTiles("board", sourceUris, onProgress);
}

async function restartStore(store, services) {
  await store.getState().flushChanges();
  return (await launchStore(services)).getState();
}

describe("boards", () => {
  test("keep their order after an edit and a restart", async () => {
    const { services, store, actions } = await launchWithBoard();
    actions.createBoard("Home");
    services.clock.setNow(new Date(2027, 5, 1));
    actions.renameBoard("board", "Next year");
    const { visionBoards } = await restartStore(store, services);
    expect(visionBoards.map(({ name }) => name)).toEqual(["Next year", "Home"]);
  });

  test("an edit sets updatedAt", async () => {
    const { services, actions, getBoard } = await launchWithBoard([{}]);
    actions.adjustTile("board", "tile-0", "moveDown");
    expect(getBoard().updatedAt).toBe(services.clock.getNow().toISOString());
  });

  test("an edit past 400 KB is refused with a message", async () => {
    const { store, actions, getTileIds } = await launchWithBoard([
      { text: createLargeGrapheme(250) },
    ]);
    expect(actions.duplicateTile("board", "tile-0")).toBeNull();
    expect(getTileIds()).toEqual(["tile-0"]);
    expect(store.getState().toast.message).toMatch(/board is full.*400 KB/);
  });
});

describe("tiles", () => {
  test("an edit keeps the identity of the other tiles", async () => {
    const { actions, getBoard } = await launchWithBoard([{}, {}]);
    const [unchangedTile] = getBoard().tiles;
    actions.adjustTile("board", "tile-1", "enlarge");
    expect(getBoard().tiles[0]).toBe(unchangedTile);
  });

  test("new text on a dark board has a light label", async () => {
    const { actions, getBoard } = await launchWithBoard([], { backgroundColor: "#1B2236" });
    actions.addTextTile("board", "steady");
    expect(getBoard().tiles[0].color).toBe("#FFFDF8");
  });

  test("new text takes the style of the front text tile", async () => {
    const { actions, getBoard } = await launchWithBoard([{ font: "serifD" }]);
    actions.addTextTile("board", "steady");
    expect(getBoard().tiles[1]).toMatchObject({ text: "steady", font: "serifD" });
  });

  test("a longer text makes its tile larger", async () => {
    const { actions, getBoard } = await launchWithBoard([{ text: "Rest" }]);
    actions.setTileText("board", "tile-0", "Rest is part of the work");
    expect(getBoard().tiles[0].w).toBeGreaterThan(120);
  });

  test("a duplicate in a corner is offset from its original", async () => {
    const { actions, getBoard } = await launchWithBoard([{ x: 9000, y: 9000 }]);
    actions.duplicateTile("board", "tile-0");
    const [original, copy] = getBoard().tiles;
    expect(copy).toMatchObject({ x: original.x - 16, y: original.y - 16 });
  });

  test.each([
    ["forward", "tile-0", ["tile-1", "tile-2", "tile-0"]],
    ["back", "tile-2", ["tile-2", "tile-0", "tile-1"]],
  ])("a step %s passes the next overlapping tile", async (direction, tileId, expectedIds) => {
    const { actions, getTileIds } = await launchWithBoard([{}, { y: 300 }, {}]);
    actions.changeTileLayer("board", tileId, direction);
    expect(getTileIds()).toEqual(expectedIds);
  });

  test("a step forward with no overlap passes one tile", async () => {
    const { actions, getTileIds } = await launchWithBoard([{}, { y: 200 }, { y: 300 }]);
    actions.changeTileLayer("board", "tile-0", "forward");
    expect(getTileIds()).toEqual(["tile-1", "tile-0", "tile-2"]);
  });

  test("a new tile is in front of a tile with the largest z", async () => {
    const { actions, getBoard } = await launchWithBoard([{ z: Number.MAX_SAFE_INTEGER }]);
    actions.addTextTile("board", "steady");
    expect(getBoard().tiles.map(({ z }) => z)).toEqual([0, 1]);
  });
});

describe("history", () => {
  test("undo restores a deleted tile", async () => {
    const { actions, getTileIds } = await launchWithBoard([{}]);
    actions.deleteTile("board", "tile-0");
    actions.stepBoardHistory("board", "undo");
    expect(getTileIds()).toEqual(["tile-0"]);
  });

  test("redo repeats an undone edit", async () => {
    const { actions, getTileIds } = await launchWithBoard([{}]);
    actions.deleteTile("board", "tile-0");
    actions.stepBoardHistory("board", "undo");
    actions.stepBoardHistory("board", "redo");
    expect(getTileIds()).toEqual([]);
  });

  test("an edit after undo empties the redo stack", async () => {
    const { store, actions } = await launchWithBoard([{}]);
    actions.deleteTile("board", "tile-0");
    actions.stepBoardHistory("board", "undo");
    actions.addTextTile("board", "steady");
    expect(store.getState().boardHistories.board.redo).toEqual([]);
  });

  test("consecutive background colors are one step", async () => {
    const { actions, getBoard } = await launchWithBoard([], { backgroundColor: "#111111" });
    actions.setBoardColor("board", "#222222");
    actions.setBoardColor("board", "#333333");
    actions.stepBoardHistory("board", "undo");
    expect(getBoard().backgroundColor).toBe("#111111");
  });

  test("holds at most MAX_UNDO_STEPS", async () => {
    const { store, actions } = await launchWithBoard([{}]);
    for (let step = 0; step <= MAX_UNDO_STEPS; step += 1) {
      actions.adjustTile("board", "tile-0", "rotateRight");
    }
    expect(store.getState().boardHistories.board.undo).toHaveLength(MAX_UNDO_STEPS);
  });
});

describe("photos", () => {
  test("are copied within 2048 pixels", async () => {
    const { services, actions } = await launchWithBoard();
    await addPhotos(actions, 1);
    expect(services.photoLibrary.createScaledCopy).toHaveBeenCalledWith(expect.any(String), 2048);
  });

  test("report progress before each copy", async () => {
    const { actions } = await launchWithBoard();
    const onProgress = jest.fn();
    await addPhotos(actions, 3, onProgress);
    expect(onProgress.mock.calls).toEqual([[0], [1], [2]]);
  });

  test("added together do not overlap on an empty board", async () => {
    const { actions, getBoard } = await launchWithBoard();
    await addPhotos(actions, 2);
    expect(getOverlapArea(...getBoard().tiles)).toBe(0);
  });

  test("added together are one undo step", async () => {
    const { actions, getTileIds } = await launchWithBoard();
    await addPhotos(actions, 3);
    actions.stepBoardHistory("board", "undo");
    expect(getTileIds()).toEqual([]);
  });

  test("after an unreadable one are still added", async () => {
    const { services, actions, getTileIds } = await launchWithBoard();
    services.photoLibrary.createScaledCopy.mockRejectedValueOnce(new UnreadablePhotoError());
    expect(await addPhotos(actions, 3)).toEqual(["unreadable"]);
    expect(getTileIds()).toHaveLength(2);
  });

  test("add no tile when the move into storage fails", async () => {
    const { services, actions, getTileIds } = await launchWithBoard();
    jest.spyOn(services.fileStorage, "moveIntoStorage").mockRejectedValue(new Error("ENOSPC"));
    expect(await addPhotos(actions, 1)).toEqual(["storage"]);
    expect(getTileIds()).toEqual([]);
  });

  test("stop being copied when the board is deleted", async () => {
    const { services, actions } = await launchWithBoard();
    const pendingImport = addPhotos(actions, 3);
    actions.deleteBoard("board");
    await pendingImport;
    expect(services.photoLibrary.createScaledCopy).toHaveBeenCalledTimes(1);
  });

  test("keep their file while a deleted tile can be undone", async () => {
    const { services, actions, getTileIds } = await launchWithBoard();
    await addPhotos(actions, 1);
    actions.deleteTile("board", getTileIds()[0]);
    expect(services.fileStorage.listFileNames("photos")).toHaveLength(1);
  });

  test("are removed at the next launch only when no tile names them", async () => {
    const { services, store, actions, getBoard, getTileIds } = await launchWithBoard();
    await addPhotos(actions, 2);
    actions.deleteTile("board", getTileIds()[0]);
    await restartStore(store, services);
    expect(services.fileStorage.listFileNames("photos")).toEqual([getBoard().tiles[0].imagePath]);
  });
});
