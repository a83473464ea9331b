import { act, fireEvent, screen } from "@testing-library/react-native";

import { createAffirmations, createCategories } from "./records";
import {
  enterText,
  flushEffects,
  openTab,
  pressButton,
  pressControl,
  renderAppWithData,
} from "./renderApp";

const ROW_MENU_PREFIX = "Options for ";

/** Two affirmations in Health, one uncategorized favorite, and the empty category Work. */
export const COLLECTION = {
  categories: createCategories(["Health", "Work"]),
  affirmations: createAffirmations([
    { text: "I am calm", categoryId: "health" },
    { text: "I sleep well", categoryId: "health" },
    { text: "Calm is near", isFavorite: true },
  ]),
};

/** The categories "Topic 0" to "Topic 499", which one import can create. */
export const COLLECTION_WITH_MANY_CATEGORIES = {
  categories: createCategories(Array.from({ length: 500 }, (_, index) => `Topic ${index}`)),
  affirmations: createAffirmations([{ text: "I am calm", categoryId: "topic 499" }]),
};

export async function openCollection(data = COLLECTION) {
  const services = await renderAppWithData(data);
  await openTab("Collection");
  return services;
}

export function enterQuery(query) {
  return enterText("Search affirmations", query);
}

export function selectChip(label) {
  return pressControl("radio", new RegExp(`^${label}, `));
}

export async function chooseRowAction(text, actionLabel) {
  await pressButton(ROW_MENU_PREFIX + text);
  await pressButton(actionLabel);
}

/** Recycled rows are not in list order in the tree, so the result is sorted. */
export function getRowTexts() {
  return screen
    .queryAllByRole("button", { name: new RegExp(`^${ROW_MENU_PREFIX}`) })
    .map(({ props }) => props.accessibilityLabel.slice(ROW_MENU_PREFIX.length))
    .sort();
}

/** Returns, for example, "All, 3" for each chip. */
export function getChipLabels() {
  return screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel);
}

/** Both presses arrive before the next render. */
export async function doublePressButton(name) {
  const button = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushEffects();
}
