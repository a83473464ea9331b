import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { flushEffects, openTab, pressButton, renderAppWithData } from "./renderApp";

const TRANSITION_TIMEOUT_MS = 400;

let reduceMotionListeners = new Set();

export async function openCloud(data, { isMotionReduced = false } = {}) {
  reduceMotionListeners = new Set();
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  jest.mocked(AccessibilityInfo.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === "reduceMotionChanged") reduceMotionListeners.add(listener);
    return { remove: () => reduceMotionListeners.delete(listener) };
  });
  const services = await renderAppWithData(data);
  await openTab("Practice");
  await pressButton("Affirmation cloud");
  await flushEffects(TRANSITION_TIMEOUT_MS);
  return services;
}

export async function setReduceMotion(isEnabled) {
  act(() => reduceMotionListeners.forEach((listener) => listener(isEnabled)));
  await flushEffects(TRANSITION_TIMEOUT_MS);
}

export function getPhraseTexts() {
  const phrases = within(screen.getByLabelText("Affirmation cloud")).getAllByRole("button");
  return phrases.map((phrase) => phrase.props["aria-label"]);
}

export function getPhrasePosition(text) {
  const options = { includeHiddenElements: true };
  const listItem = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props.role === "listitem",
  ).find((item) => within(item).queryByLabelText(text, options));
  const [{ translateX }, { translateY }] = getAnimatedStyle(listItem).transform;
  return { x: translateX, y: translateY };
}

/** Returns the distance in points that the phrase moves in one second. */
export async function measureMovement(text) {
  const start = getPhrasePosition(text);
  await flushEffects(1000);
  const end = getPhrasePosition(text);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** `gestureName` is "tap" or "long-press". */
export async function pressPhrase(affirmationId, gestureName) {
  act(() => fireGestureHandler(getByGestureTestId(`phrase-${gestureName}-${affirmationId}`)));
  await flushEffects();
}

export async function dragPhrase(affirmationId, translationX, translationY) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX, translationY },
    { state: State.END, translationX, translationY },
  ];
  act(() => fireGestureHandler(getByGestureTestId(`phrase-drag-${affirmationId}`), events));
  await flushEffects();
  await flushEffects(TRANSITION_TIMEOUT_MS);
}
