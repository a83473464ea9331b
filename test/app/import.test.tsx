import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { MAX_IMPORT_BYTES } from "@/constants/importLimits";
import { doublePressButton } from "@/test/helpers/collection";
import { createJournalEntry } from "@/test/helpers/journalRecords";
import { createAffirmations, createCategories } from "@/test/helpers/records";
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAppWithData,
} from "@/test/helpers/renderApp";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const FIELD_LABEL = "One affirmation per line";

async function openFromCollectionMenu(label, data = {}) {
  const services = await renderAppWithData({
    affirmations: createAffirmations(["I am calm"]),
    categories: createCategories(["Work"]),
    ...data,
  });
  await openTab("Collection");
  await pressButton("Collection menu");
  await pressButton(label);
  return services;
}

function openImport() {
  return openFromCollectionMenu("Import a list");
}

async function previewText(text) {
  await enterText(FIELD_LABEL, text);
  await pressButton("Preview");
}

async function chooseFile(services, name, content) {
  services.documentPicker.setDocument(name, content);
  await pressButton("Choose a file");
}

/** Returns the stored affirmations after the first, each as a text and a category name. */
async function readAddedRows(services) {
  const { affirmations, categories } = (await launchStore(services)).getState();
  return affirmations
    .slice(1)
    .map(({ text, categoryId }) => [text, categories.find(({ id }) => id === categoryId)?.name]);
}

describe("import", () => {
  test("stores nothing before the preview is confirmed", async () => {
    const services = await openImport();
    await previewText("I rest");
    expect(await readAddedRows(services)).toEqual([]);
  });

  test("stores the selected lines in the target category", async () => {
    const services = await openImport();
    await previewText("I focus\nI rest");
    await pressControl("checkbox", "I rest");
    await pressControl("radio", "Work");
    await pressButton("Add 1 affirmation");
    expect(await readAddedRows(services)).toEqual([["I focus", "Work"]]);
  });

  test("returns to the collection after adding", async () => {
    await openImport();
    await previewText("I focus\nI rest");
    await pressButton("Add 2 affirmations");
    expect(screen.getByText("3 affirmations")).toBeOnTheScreen();
  });

  test.each([
    ["truncated", "a".repeat(281), /1 line was shortened to 280 characters/],
    ["existing", "I am calm\nI rest", /1 line is already in your collection/],
    [
      "dropped",
      Array.from({ length: 502 }, (_, index) => `Line ${index}`).join("\n"),
      /2 lines after the first 500/,
    ],
  ])("the preview counts %s lines", async (_kind, text, expectedMessage) => {
    await openImport();
    await previewText(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("says so when every line is in the collection", async () => {
    await openImport();
    await previewText("I am calm");
    expect(screen.getByText("Nothing new to add")).toBeOnTheScreen();
  });

  test("previews the clipboard", async () => {
    await openImport();
    jest.mocked(getStringAsync).mockResolvedValue("• I rest");
    await pressButton("Use the clipboard");
    expect(screen.getByRole("checkbox", { name: "I rest" })).toBeChecked();
  });

  test("creates the categories of a table", async () => {
    const services = await openImport();
    await chooseFile(services, "list.csv", "text,category\nI rest,Sleep");
    await pressButton("Add 1 affirmation");
    expect(await readAddedRows(services)).toEqual([["I rest", "Sleep"]]);
  });

  test("offers to read a table without a header as whole lines", async () => {
    const services = await openImport();
    await chooseFile(services, "list.csv", "I breathe, slowly");
    await pressButton("Keep each line whole");
    expect(screen.getByRole("checkbox", { name: "I breathe, slowly" })).toBeChecked();
  });

  test("keeps typed text after a file is imported", async () => {
    const services = await openImport();
    await enterText(FIELD_LABEL, "I grow");
    await chooseFile(services, "list.txt", "I rest");
    await pressButton("Add 1 affirmation");
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("I grow");
  });

  test("explains a file that is not UTF-8", async () => {
    const services = await openImport();
    await chooseFile(services, "list.txt", Uint8Array.of(0x63, 0xe9));
    expect(screen.getByRole("alert")).toHaveTextContent(/not UTF-8 text/);
  });

  test("explains a file that cannot be opened", async () => {
    const services = await openImport();
    services.documentPicker.pickDocument.mockRejectedValue(new Error("File provider failed"));
    await pressButton("Choose a file");
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be opened/);
  });

  test("offers Retry instead of the form when the collection failed to load", async () => {
    const services = await createServicesWithData({
      affirmations: createAffirmations(["I rest"]),
      journalEntries: [
        createJournalEntry({
          date: "2026-01-05",
          createdAt: "2026-01-05T08:00:00.000Z",
          updatedAt: "2026-01-05T08:00:00.000Z",
        }),
      ],
    });
    services.keyValueStorage.failingReadPattern = "affirmations";
    await renderApp(services);
    await openTab("Journal");
    await pressButton("Back up now");
    await pressButton(/^Import from text/);
    expect(screen.getByText("Couldn’t open your collection")).toBeOnTheScreen();
  });

  test("refuses a paste over 5 MB", async () => {
    await openImport();
    await enterText(FIELD_LABEL, "a".repeat(MAX_IMPORT_BYTES + 1));
    expect(screen.getByRole("alert")).toHaveTextContent(/more than 5 MB/);
  });
});

describe("starter packs", () => {
  async function openCalmPack(data) {
    const services = await openFromCollectionMenu(/starter packs/i, data);
    await pressButton(/^Calm,/);
    return services;
  }

  test("adds a whole pack under its title", async () => {
    const services = await openCalmPack();
    await pressButton("Add 15 affirmations");
    const categoryNames = (await readAddedRows(services)).map(([, name]) => name);
    expect(categoryNames).toEqual(Array(15).fill("Calm"));
  });

  test("adds part of a pack without a category", async () => {
    const services = await openCalmPack();
    await pressButton("Select none");
    await pressControl("checkbox", "One breath at a time");
    await pressControl("checkbox", /^Put them in the category/);
    await pressButton("Add 1 affirmation");
    expect(await readAddedRows(services)).toEqual([["One breath at a time", undefined]]);
  });

  test("returns to the list of packs after a double tap on Add", async () => {
    await openCalmPack();
    await doublePressButton("Add 15 affirmations");
    expect(screen.getByRole("button", { name: /^Calm, 15 of 15/ })).toBeOnTheScreen();
  });

  test("disables a text that is in the collection", async () => {
    await openCalmPack({ affirmations: createAffirmations(["One breath at a time"]) });
    expect(screen.getByRole("checkbox", { name: /^One breath at a time/ })).toBeDisabled();
  });
});
