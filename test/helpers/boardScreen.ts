import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getBoardLayout } from "@/domain/boards/boardLayout";
import { createDatabase } from "@/storage/database";

import { createBoard } from "./boardRecords";
import { flushEffects, openTab, pressButton, renderAppWithData } from "./renderApp";

/** The layout for the size that the mock of `useElementSize` reports. */
const BOARD_LAYOUT = getBoardLayout({ width: 350, height: 520 }, 16);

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
function toCanvasPoint(x, y) {
  const { left, top, scale } = BOARD_LAYOUT;
  return { x: left + x * scale, y: top + y * scale };
}

async function fireBoardGesture(name, startEvent, endEvent) {
  const events = [
    { ...startEvent, state: State.BEGAN },
    { ...startEvent, state: State.ACTIVE },
    { ...endEvent, state: State.ACTIVE },
    { ...endEvent, state: State.END },
  ];
  act(() => fireGestureHandler(getByGestureTestId(`board-${name}`), events));
  await flushEffects();
  // The gesture detector takes its new callbacks one task after the render.
  await flushEffects();
}

/** Each point is [x, y] in board units. */
function touchBoard(...points) {
  const allTouches = points.map(([x, y]) => toCanvasPoint(x, y));
  getByGestureTestId("board-pan").handlers.onTouchesDown({ allTouches });
}

export function tapBoard(x, y) {
  return fireBoardGesture("tap", toCanvasPoint(x, y), toCanvasPoint(x, y));
}

export function dragBoardDown(x, y, distance) {
  touchBoard([x, y]);
  return fireBoardGesture(
    "pan",
    { translationY: 0 },
    { translationY: distance * BOARD_LAYOUT.scale },
  );
}

export function pinchBoard(x, y, scale) {
  touchBoard([x - 90, y], [x + 90, y]);
  return fireBoardGesture("pinch", { scale: 1 }, { scale });
}

export function rotateOnBoard(x, y, radians) {
  touchBoard([x - 90, y], [x + 90, y]);
  return fireBoardGesture("rotation", { rotation: 0 }, { rotation: radians });
}
