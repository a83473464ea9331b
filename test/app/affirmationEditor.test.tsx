import { screen } from "@testing-library/react-native";

import { createAffirmations } from "@/test/helpers/records";
import { enterText, openTab, pressButton, renderAppWithData } from "@/test/helpers/renderApp";

async function openEditor() {
  await renderAppWithData({ affirmations: createAffirmations(["I am calm"]) });
  await openTab("Collection");
  await pressButton("I am calm");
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
