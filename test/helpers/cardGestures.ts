import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { flushEffects } from "./renderApp";

export async function tapCard() {
  act(() => fireGestureHandler(getByGestureTestId("card-tap")));
  await flushEffects();
}

export async function swipeCard(translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId("card-swipe"), events));
  await flushEffects();
}
