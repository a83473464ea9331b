import { screen } from "@testing-library/react-native";

import {
  COLLECTION_WITH_MANY_CATEGORIES,
  doublePressButton,
  enterQuery,
  getChipLabels,
  getRowTexts,
  openCollection,
  selectChip,
} from "@/test/helpers/collection";
import { createAffirmations } from "@/test/helpers/records";
import { enterText, pressButton, pressControl } from "@/test/helpers/renderApp";

async function openEditor() {
  await openCollection({ affirmations: createAffirmations(["I am calm"]) });
  await pressButton("I am calm");
}

async function writeAffirmation(text) {
  await pressButton("Add affirmation");
  await enterText("Affirmation", text);
}

test("lists the edited text after Save", async () => {
  await openEditor();
  await enterText("Affirmation", "I am steady");
  await pressButton("Save");
  expect(screen.getByRole("button", { name: "I am steady" })).toBeOnTheScreen();
});

test("counts an emoji sequence as one character", async () => {
  await openEditor();
  await enterText("Affirmation", "👩‍👩‍👧‍👦 us");
  expect(screen.getByText("4 / 280")).toBeOnTheScreen();
});

test("disables Save and reports the excess for 281 characters", async () => {
  await openEditor();
  await enterText("Affirmation", "a".repeat(281));
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(/1 character too long/);
});

test("keeps the text when the discard confirmation is cancelled", async () => {
  await openEditor();
  await enterText("Affirmation", "I am steady");
  await pressButton("Back");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Affirmation")).toHaveDisplayValue("I am steady");
});

test("deletes the affirmation after confirmation", async () => {
  await openEditor();
  await pressButton("Delete affirmation");
  await pressButton("Delete");
  expect(screen.getByText("Start with one true sentence")).toBeOnTheScreen();
});

test("asks before discarding a changed category", async () => {
  await openCollection();
  await pressButton("I am calm");
  await pressControl("radio", "Work");
  await pressButton("Back");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("adds one affirmation for a double tap on Save", async () => {
  await openCollection();
  await writeAffirmation("I am brave");
  await doublePressButton("Save");
  expect(screen.getByText("4 affirmations")).toBeOnTheScreen();
});

test("adds one affirmation for a double tap on Save and add another", async () => {
  await openCollection();
  await writeAffirmation("I am brave");
  await doublePressButton("Save and add another");
  await pressButton("Back");
  expect(screen.getByText("4 affirmations")).toBeOnTheScreen();
});

test("keeps the category for the next affirmation after Save and add another", async () => {
  await openCollection();
  await writeAffirmation("I am brave");
  await pressControl("radio", "Work");
  await pressButton("Save and add another");
  await enterText("Affirmation", "I am kind");
  await pressButton("Save");
  expect(getChipLabels()).toContain("Work, 2");
});

test("preselects the category of the selected chip", async () => {
  await openCollection();
  await selectChip("Health");
  await pressButton("Add affirmation");
  expect(screen.getByRole("radio", { name: "Health" })).toBeChecked();
});

test("saves to a category created in the editor", async () => {
  await openCollection();
  await writeAffirmation("I am brave");
  await pressButton("New category");
  await enterText("Category name", "Courage");
  await doublePressButton("Create");
  await pressButton("Save");
  expect(getChipLabels().slice(-2)).toEqual(["Work, 0", "Courage, 1"]);
});

test("shows a notice for a text that is already in the collection", async () => {
  await openCollection();
  await writeAffirmation(" I am calm ");
  expect(screen.getByText("This is already in your collection, in Health.")).toBeOnTheScreen();
});

test("reveals an added affirmation that the chip hides", async () => {
  await openCollection();
  await selectChip("Favorites");
  await writeAffirmation("I am brave");
  await pressButton("Save");
  await pressButton("Show it");
  expect(getRowTexts()).toContain("I am brave");
});

test("reports an edited affirmation that the query hides", async () => {
  await openCollection();
  await enterQuery("calm");
  await pressButton("I am calm");
  await enterText("Affirmation", "I am steady");
  await pressButton("Save");
  expect(screen.getByText("Saved, but this filter hides it.")).toBeOnTheScreen();
});

describe("with 500 categories", () => {
  async function openEditorWithManyCategories() {
    await openCollection(COLLECTION_WITH_MANY_CATEGORIES);
    await pressButton("I am calm");
  }

  test("shows the selected category after the first 12", async () => {
    await openEditorWithManyCategories();
    expect(getChipLabels().slice(-2)).toEqual(["Topic 11", "Topic 499"]);
  });

  test("shows the other categories on request", async () => {
    await openEditorWithManyCategories();
    await pressButton("487 more");
    expect(screen.getByText("Topic 12")).toBeOnTheScreen();
  });
});
