import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import AffirmationRow from "@/components/collection/AffirmationRow";
import {
  chooseRowAction,
  COLLECTION_WITH_MANY_CATEGORIES,
  enterQuery,
  getChipLabels,
  getRowTexts,
  openCollection,
  selectChip,
} from "@/test/helpers/collection";
import { createNumberedAffirmations } from "@/test/helpers/records";
import { enterText, flushEffects, pressButton, pressControl } from "@/test/helpers/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock("@/components/collection/AffirmationRow", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("@/components/collection/AffirmationRow").default),
}));

const ALL_TEXTS = ["Calm is near", "I am calm", "I sleep well"];

describe("search", () => {
  test("filters the rows before any timer runs", async () => {
    await openCollection();
    fireEvent.changeText(screen.getByLabelText("Search affirmations"), "sle");
    expect(getRowTexts()).toEqual(["I sleep well"]);
  });

  test("highlights the original text", async () => {
    await openCollection();
    await enterQuery("cálm is");
    expect(screen.getByTestId("search-highlight")).toHaveTextContent("Calm is");
  });

  test("counts the matches on each chip", async () => {
    await openCollection();
    await enterQuery("calm");
    expect(getChipLabels()).toEqual(["All, 2", "Favorites, 1", "Health, 1", "Work, 0"]);
  });

  test("lists every row after Clear search", async () => {
    await openCollection();
    await enterQuery("sleep");
    await pressButton("Clear search");
    expect(getRowTexts()).toEqual(ALL_TEXTS);
  });

  test("offers to search All when only other sources match", async () => {
    await openCollection();
    await selectChip("Work");
    await enterQuery("sleep");
    await pressButton("Search All");
    expect(getRowTexts()).toEqual(["I sleep well"]);
  });

  test("offers to add a query without a match to the selected category", async () => {
    await openCollection();
    await selectChip("Work");
    await enterQuery("I am brave ");
    await pressButton("Add it as an affirmation");
    await pressButton("Save");
    expect(getRowTexts()).toEqual(["I am brave"]);
  });
});

describe("row menu", () => {
  test("moves the affirmation to a category", async () => {
    await openCollection();
    await chooseRowAction("I am calm", "Move to category");
    await pressControl("radio", "Work");
    expect(getChipLabels()).toEqual(["All, 3", "Favorites, 1", "Health, 1", "Work, 1"]);
  });

  test("names a category created for the move", async () => {
    await openCollection();
    await chooseRowAction("I am calm", "Move to category");
    await pressButton("New category");
    await enterText("Category name", "Rest");
    await pressButton("Create");
    expect(screen.getByText("Moved to Rest")).toBeOnTheScreen();
  });

  test("shows the affirmation on the card", async () => {
    await openCollection();
    await chooseRowAction("I sleep well", "Show on card");
    expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
    expect(screen.getByText("I sleep well")).toBeOnTheScreen();
  });

  test("opens the widget choices", async () => {
    await openCollection();
    await chooseRowAction("I am calm", "Pin to widget");
    expect(screen.getByRole("radio", { name: /^Home Screen/ })).toBeOnTheScreen();
  });

  test("copies the text", async () => {
    await openCollection();
    await chooseRowAction("I am calm", "Copy");
    expect(setStringAsync).toHaveBeenLastCalledWith("I am calm");
  });

  test("reports a failed copy", async () => {
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error("Clipboard unavailable"));
    await openCollection();
    await chooseRowAction("I am calm", "Copy");
    expect(screen.getByText("Couldn’t copy. Try again.")).toBeOnTheScreen();
  });

  test("keeps the affirmation when the deletion is cancelled", async () => {
    await openCollection();
    await chooseRowAction("I am calm", "Delete");
    await pressButton("Cancel");
    expect(getRowTexts()).toEqual(ALL_TEXTS);
  });

  test("deletes the affirmation after confirmation", async () => {
    await openCollection();
    await chooseRowAction("I am calm", "Delete");
    await pressButton("Delete");
    expect(getRowTexts()).toEqual(["Calm is near", "I sleep well"]);
  });
});

describe("selection", () => {
  async function selectAllRows() {
    await pressButton("Collection menu");
    await pressButton("Select affirmations");
    await pressButton("Select all");
  }

  test("starts with the row that was long-pressed", async () => {
    await openCollection();
    fireEvent(screen.getByRole("button", { name: "I am calm" }), "longPress");
    await flushEffects();
    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("I am calm");
  });

  test("favorites the rows that the filter shows", async () => {
    await openCollection();
    await enterQuery("sleep");
    await selectAllRows();
    await pressButton("Favorite");
    await pressButton("Clear search");
    expect(getChipLabels()).toContain("Favorites, 2");
  });

  test("moves the selected rows", async () => {
    await openCollection();
    await selectAllRows();
    await pressControl("checkbox", "I am calm");
    await pressButton("Move");
    await pressControl("radio", "Work");
    expect(getChipLabels()).toEqual(["All, 3", "Favorites, 1", "Health, 1", "Work, 2"]);
  });

  test("does not delete a selected row that the filter hides", async () => {
    await openCollection();
    await selectAllRows();
    await selectChip("Health");
    await pressButton("Delete");
    await pressButton("Delete");
    await selectChip("All");
    expect(getRowTexts()).toEqual(["Calm is near"]);
  });

  test("restores the whole collection on Undo", async () => {
    await openCollection();
    await selectAllRows();
    for (const label of ["Delete", "Delete", "Undo"]) await pressButton(label);
    expect(getRowTexts()).toEqual(ALL_TEXTS);
  });
});

test.each([20, 10_000])("renders one row when a favorite is toggled among %d", async (count) => {
  await openCollection({ affirmations: createNumberedAffirmations(count) });
  await enterQuery("affirm");
  const [firstStar] = screen.getAllByRole("button", { name: "Add to favorites" });
  jest.mocked(AffirmationRow).mockClear();

  fireEvent.press(firstStar);
  await flushEffects();

  expect(AffirmationRow).toHaveBeenCalledTimes(1);
});

test("renders only the first chips of 500 categories", async () => {
  await openCollection(COLLECTION_WITH_MANY_CATEGORIES);
  expect(getChipLabels().length).toBeLessThan(20);
});
