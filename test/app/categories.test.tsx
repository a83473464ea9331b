import { screen } from "@testing-library/react-native";

import {
  COLLECTION_WITH_MANY_CATEGORIES,
  getChipLabels,
  openCollection,
  selectChip,
} from "@/test/helpers/collection";
import { enterText, openTab, pressButton, restartApp } from "@/test/helpers/renderApp";

async function openCategories(data) {
  const services = await openCollection(data);
  await pressButton("Categories");
  return services;
}

async function createCategory(name) {
  await pressButton("New category");
  await enterText("Category name", name);
  await pressButton("Create");
}

async function chooseHealthAction(actionLabel) {
  await pressButton("Health, 2 affirmations");
  await pressButton(actionLabel);
}

test("lists a created category with its trimmed name", async () => {
  await openCategories();
  await createCategory("  Rest ");
  expect(screen.getByRole("button", { name: "Rest, 0 affirmations" })).toBeOnTheScreen();
});

test.each([
  [" ", "Give the category a name."],
  ["a".repeat(31), "Use 30 characters or fewer."],
  ["HEALTH", "You already have a category with this name."],
])("shows an inline error for the name %j", async (name, expectedMessage) => {
  await openCategories();
  await createCategory(name);
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("renames a category to its own name in another case", async () => {
  await openCategories();
  await chooseHealthAction("Rename");
  await enterText("Category name", "HEALTH");
  await pressButton("Rename");
  expect(screen.getByRole("button", { name: "HEALTH, 2 affirmations" })).toBeOnTheScreen();
});

test("orders the chips as the categories were moved, after a restart", async () => {
  const services = await openCategories();
  await chooseHealthAction("Move down");
  await restartApp(services);
  await openTab("Collection");
  expect(getChipLabels()).toEqual(["All, 3", "Favorites, 1", "Work, 0", "Health, 2"]);
});

test("states how many affirmations a deletion leaves uncategorized", async () => {
  await openCategories();
  await chooseHealthAction("Delete category");
  expect(screen.getByText(/^2 affirmations will become uncategorized/)).toBeOnTheScreen();
});

test("selects the All chip when the selected category is deleted", async () => {
  await openCollection();
  await selectChip("Health");
  await pressButton("Categories");
  await chooseHealthAction("Delete category");
  await pressButton("Delete");
  await pressButton("Back");
  expect(screen.getByRole("radio", { name: "All, 3" })).toBeChecked();
});

test("lists 500 categories in pages of 40", async () => {
  await openCategories(COLLECTION_WITH_MANY_CATEGORIES);
  await pressButton("Show more categories");
  expect(screen.getAllByText("0 affirmations")).toHaveLength(80);
});

test("confirms a created category that is beyond the listed page", async () => {
  await openCategories(COLLECTION_WITH_MANY_CATEGORIES);
  await createCategory("Rest");
  expect(screen.getByText("Category added")).toBeOnTheScreen();
});
