import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getBoardLayout } from "@/domain/boards/boardLayout";
import { createDatabase } from "@/storage/database";

import { createBoard } from "./boardRecords";
import { flushEffects, openTab, pressButton, renderAppWithData } from "./renderApp";

/** The layout for the size that the mock of `useElementSize` reports. */
export const BOARD_LAYOUT = getBoardLayout({ width: 350, height: 520 }, 16);

export async function openFirstBoard() {
  await openTab("Practice");
  await pressButton(/^This year, /);
}

export async function renderBoard(tileItems = [], data = {}) {
  const services = await renderAppWithData({ visionBoards: [createBoard(tileItems)], ...data });
  await openFirstBoard();
  return services;
}

export async function getStoredBoards(services) {
  return (await createDatabase(services).loadSection("visionBoards")).data;
}

export async function getStoredTiles(services) {
  return (await getStoredBoards(services))[0].tiles;
}

export async function runTileAction(name, actionName) {
  const tile = screen.getByRole("button", { name });
  fireEvent(tile, "accessibilityAction", { nativeEvent: { actionName } });
  await flushEffects();
}

/** Converts a point in board units to a point on the canvas. */
export function toCanvasPoint(x, y) {
  const { left, top, scale } = BOARD_LAYOUT;
  return { x: left + x * scale, y: top + y * scale };
}

/** `startEvent` is sent when the gesture starts, and `changes` are applied by its one update. */
export async function fireBoardGesture(name, startEvent, changes = {}) {
  const endEvent = { ...startEvent, ...changes };
  const events = [
    { ...startEvent, state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    { ...endEvent, state: State.ACTIVE },
    { ...endEvent, state: State.END },
  ];
  act(() => fireGestureHandler(getByGestureTestId(`board-${name}`), events));
  await flushEffects();
}

export function tapBoard(x, y) {
  return fireBoardGesture("tap", toCanvasPoint(x, y));
}
