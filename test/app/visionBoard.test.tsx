import { screen } from "@testing-library/react-native";

import { createBoard, createLargeGrapheme } from "@/test/helpers/boardRecords";
import {
  dragBoardDown,
  getStoredBoards,
  getStoredTiles,
  pinchBoard,
  renderBoard,
  rotateOnBoard,
  runTileAction,
  tapBoard,
} from "@/test/helpers/boardScreen";
import { createAffirmations } from "@/test/helpers/records";
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderAppWithData,
} from "@/test/helpers/renderApp";

describe("boards", () => {
  async function submitNewBoard(name, visionBoards = []) {
    const services = await renderAppWithData({ visionBoards });
    await openTab("Practice");
    await pressButton("New board");
    await enterText("Board name", name);
    await pressButton("Create");
    return services;
  }

  test("opens a new board", async () => {
    await submitNewBoard("Home");
    expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  });

  test("stores a second board after the first", async () => {
    const services = await submitNewBoard("Home", [createBoard()]);
    expect((await getStoredBoards(services)).map(({ name }) => name)).toEqual([
      "This year",
      "Home",
    ]);
  });

  test("refuses a blank name", async () => {
    await submitNewBoard("  ");
    expect(screen.getByText("Give your board a name.")).toBeOnTheScreen();
  });

  test("shows a new name on the shelf", async () => {
    await renderBoard([{}]);
    await pressButton("Board options");
    await pressButton("Rename board");
    await enterText("Board name", "Someday");
    await pressButton("Rename");
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Someday, 1 tile" })).toBeOnTheScreen();
  });

  test.each([
    ["Delete", 0],
    ["Cancel", 1],
  ])("after %s in the confirmation, %d boards are stored", async (answer, expectedCount) => {
    const services = await renderBoard();
    await pressButton("Board options");
    await pressButton("Delete board");
    await pressButton(answer);
    expect(await getStoredBoards(services)).toHaveLength(expectedCount);
  });

  test("shares the board as an image", async () => {
    const services = await renderBoard([{}]);
    await pressButton("Share board");
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      "file:///cache/capture.png",
      "image/png",
    );
  });
});

describe("text tiles", () => {
  async function typeNewText(text, tileItems = []) {
    const services = await renderBoard(tileItems);
    await pressButton("Add text");
    await enterText("Your words", text);
    return services;
  }

  test("adds and selects typed text", async () => {
    await typeNewText(" steady ");
    await pressButton("Add to board");
    expect(screen.getByRole("button", { name: "steady" })).toBeSelected();
  });

  test("refuses text over 280 characters", async () => {
    await typeNewText("a".repeat(283));
    expect(screen.getByText("3 characters too long.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add to board" })).toBeDisabled();
  });

  test("asks before discarding typed text", async () => {
    await typeNewText("steady");
    await pressButton("Cancel");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Your words")).toHaveDisplayValue("steady");
  });

  test("keeps typed text that a full board refuses", async () => {
    const text = createLargeGrapheme(2);
    await typeNewText(text, [{ text: createLargeGrapheme(399) }]);
    await pressButton("Add to board");
    expect(screen.getByText(/This board is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your words")).toHaveDisplayValue(text);
  });

  test("adds the text of an affirmation", async () => {
    const services = await renderBoard([], { affirmations: createAffirmations(["I am calm"]) });
    await pressButton("Add affirmation");
    await pressButton(/^I am calm/);
    expect(await getStoredTiles(services)).toMatchObject([{ kind: "text", text: "I am calm" }]);
  });

  test("edits the text after a second tap", async () => {
    const services = await renderBoard([{}]);
    await tapBoard(100, 100);
    await tapBoard(100, 100);
    await enterText("Your words", "steady");
    await pressButton("Save");
    expect(await getStoredTiles(services)).toMatchObject([{ text: "steady" }]);
  });

  test("stores the font and color", async () => {
    const services = await renderBoard([{}]);
    await tapBoard(100, 100);
    await pressButton("Style");
    await pressControl("radio", "Garamond");
    await pressControl("radio", "Plum");
    expect(await getStoredTiles(services)).toMatchObject([{ font: "serifD", color: "#4B2A4D" }]);
  });
});

describe("gestures", () => {
  test("a tap on the background clears the selection", async () => {
    await renderBoard([{}]);
    await tapBoard(100, 100);
    await tapBoard(300, 400);
    expect(screen.getByRole("button", { name: "Tile 0" })).not.toBeSelected();
  });

  test("a drag stores the position in board units", async () => {
    const services = await renderBoard([{}]);
    await dragBoardDown(100, 100, 50);
    expect(await getStoredTiles(services)).toMatchObject([{ x: 40, y: expect.closeTo(110) }]);
  });

  test("a drag on the background writes nothing", async () => {
    const { keyValueStorage } = await renderBoard([{}]);
    keyValueStorage.writtenKeys.length = 0;
    await dragBoardDown(300, 400, 50);
    expect(keyValueStorage.writtenKeys).toEqual([]);
  });

  test("a pinch stores the size", async () => {
    const services = await renderBoard([{}]);
    await pinchBoard(100, 100, 1.5);
    expect(await getStoredTiles(services)).toMatchObject([{ w: 180, h: 120 }]);
  });

  test("a two-finger turn stores the rotation", async () => {
    const services = await renderBoard([{}]);
    await rotateOnBoard(100, 100, Math.PI / 6);
    expect(await getStoredTiles(services)).toMatchObject([{ rotation: expect.closeTo(30) }]);
  });
});

describe("buttons and accessibility actions", () => {
  test.each([
    ["moveRight", { x: 52 }],
    ["enlarge", { w: expect.closeTo(132) }],
    ["rotateLeft", { rotation: -5 }],
  ])("the %s action changes the tile", async (actionName, expectedTile) => {
    const services = await renderBoard([{}]);
    await runTileAction("Tile 0", actionName);
    expect(await getStoredTiles(services)).toMatchObject([expectedTile]);
  });

  test("the Adjust sheet straightens a tile", async () => {
    const services = await renderBoard([{ rotation: 20 }]);
    await runTileAction("Tile 0", "activate");
    await pressButton("Adjust");
    await pressButton("Straighten");
    expect(await getStoredTiles(services)).toMatchObject([{ rotation: 0 }]);
  });

  test.each([
    ["Bring forward", ["Tile 0", "Tile 2", "Tile 1"]],
    ["Send back", ["Tile 1", "Tile 0", "Tile 2"]],
    ["Duplicate", ["Tile 0", "Tile 1", "Tile 2", "Tile 1"]],
    ["Delete tile", ["Tile 0", "Tile 2"]],
  ])("%s applies to the selected tile", async (buttonName, expectedTexts) => {
    const services = await renderBoard([{}, {}, {}]);
    await runTileAction("Tile 1", "activate");
    await pressButton(buttonName);
    expect((await getStoredTiles(services)).map(({ text }) => text)).toEqual(expectedTexts);
  });

  test("Undo restores a deleted tile", async () => {
    await renderBoard([{}]);
    await runTileAction("Tile 0", "activate");
    await pressButton("Delete tile");
    await pressButton("Undo");
    expect(screen.getByRole("button", { name: "Tile 0" })).toBeOnTheScreen();
  });

  test("a tile restored outside the board can be tapped at its edge", async () => {
    await renderBoard([{ x: 1e300, y: -1e300 }]);
    await tapBoard(340, 20);
    expect(screen.getByRole("button", { name: "Tile 0" })).toBeSelected();
  });
});
