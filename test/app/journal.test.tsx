import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { createFakeKeyValueStorage } from "@/test/fakes/fakeKeyValueStorage";
import { createJournalEntry, KINDER_VOICE_LOCATIONS } from "@/test/helpers/journalRecords";
import { createAffirmations } from "@/test/helpers/records";
import {
  enterText,
  flushEffects,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAppWithData,
  restartApp,
  setAppStatus,
} from "@/test/helpers/renderApp";
import { createServicesWithData } from "@/test/helpers/stores";

const ENTRIES = [
  createJournalEntry({ id: "walk", title: "Evening walk", body: "Cold hands, clear head." }),
  createJournalEntry({ id: "long", date: "2026-12-30", body: `${"word ".repeat(500)}Café time` }),
];

async function openJournal(journalEntries = ENTRIES) {
  const services = await renderAppWithData({ journalEntries });
  await openTab("Journal");
  return services;
}

async function typeNewEntry(body) {
  const services = await openJournal();
  await pressButton("New entry");
  await enterText("Entry", body);
  return services;
}

function queryRow(name) {
  return screen.queryByRole("button", { name });
}

describe("archive", () => {
  test("groups the entries by month", async () => {
    await openJournal();
    expect(screen.getAllByRole("heading", { name: /^(January 2027|December 2026)$/ })).toHaveLength(
      2,
    );
  });

  test("filters by title", async () => {
    await openJournal();
    await enterText("Search your journal", "evening");
    expect(screen.getAllByRole("button", { name: /202[67], / })).toEqual([
      queryRow(/Evening walk/),
    ]);
  });

  test("highlights a match at the end of a long body", async () => {
    await openJournal();
    await enterText("Search your journal", "cafe");
    expect(screen.getByTestId("search-highlight")).toHaveTextContent("Café");
  });

  test("lists every entry again from the no-results state", async () => {
    await openJournal();
    await enterText("Search your journal", "zeppelin");
    await pressButton("Show all entries");
    expect(queryRow(/Evening walk/)).toBeOnTheScreen();
  });

  test("opens the editor with the prompt of the empty state", async () => {
    await openJournal([]);
    await pressButton("Answer this prompt");
    expect(screen.getByText("Who are you glad to know, and why?")).toBeOnTheScreen();
  });

  test("loads the entries on Retry after a failed read", async () => {
    const services = await createServicesWithData({ journalEntries: ENTRIES });
    services.keyValueStorage.failingReadPattern = "journalEntries";
    await renderApp(services);
    await openTab("Journal");
    services.keyValueStorage.failingReadPattern = null;
    await pressButton("Retry");
    expect(queryRow(/Evening walk/)).toBeOnTheScreen();
  });
});

describe("editor", () => {
  test("lists a saved entry under today's date", async () => {
    await typeNewEntry("Slept well");
    await enterText("Title", "Morning");
    await pressButton("Save");
    expect(queryRow("Monday, January 11, 2027, Morning, Slept well")).toBeOnTheScreen();
  });

  test("disables Save for a blank body", async () => {
    await typeNewEntry("  \n");
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("saves an entry on an earlier day", async () => {
    await typeNewEntry("Written late");
    await pressButton("Mon, Jan 11, 2027");
    await pressButton("Previous month");
    await pressControl("radio", "Thursday, December 31, 2026");
    await pressButton("Save");
    expect(queryRow("Thursday, December 31, 2026, Written late")).toBeOnTheScreen();
  });

  test("disables the days after today", async () => {
    await typeNewEntry("Text");
    await pressButton("Mon, Jan 11, 2027");
    expect(screen.getByRole("radio", { name: "Tuesday, January 12, 2027" })).toBeDisabled();
  });

  test("lists the edited text after Save", async () => {
    await openJournal();
    await pressButton(/Evening walk/);
    await enterText("Entry", "Warm hands.");
    await pressButton("Save");
    expect(queryRow("Tuesday, January 5, 2027, Evening walk, Warm hands.")).toBeOnTheScreen();
  });

  test("deletes an entry after confirmation", async () => {
    await openJournal();
    await pressButton(/Evening walk/);
    await pressButton("Delete entry");
    await pressButton("Delete");
    expect(queryRow(/Evening walk/)).toBeNull();
  });

  test("keeps a paste past the limit and reports the excess", async () => {
    await typeNewEntry("a".repeat(10_250));
    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("a".repeat(10_250));
    expect(screen.getByRole("alert")).toHaveTextContent(/250 characters too long/);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("refuses a paste too large for a draft and keeps the previous text", async () => {
    await typeNewEntry("My words");
    await enterText("Entry", "a".repeat(500_000));
    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("My words");
    expect(screen.getByRole("alert")).toHaveTextContent(/wasn’t added/);
  });

  test("shows the program, day and prompt of a program entry", async () => {
    const { program, step } = KINDER_VOICE_LOCATIONS[2];
    await openJournal([createJournalEntry({ programId: program.id, stepId: step.id })]);
    await pressButton(/A saved entry/);
    expect(screen.getByText("A Kinder Voice · Day 2")).toBeOnTheScreen();
    expect(screen.getByText(step.prompt)).toBeOnTheScreen();
  });

  test("shows the affirmation of an entry that was started on Today", async () => {
    await renderAppWithData({ affirmations: createAffirmations(["I am calm"]) });
    await pressButton(/^Write about/);
    await enterText("Entry", "It was true today");
    await pressButton("Save");
    await openTab("Journal");
    await pressButton(/It was true today/);
    expect(screen.getByText("I am calm")).toBeOnTheScreen();
  });
});

describe("drafts", () => {
  test("writes nothing when the editor closes without typing", async () => {
    const { keyValueStorage } = await openJournal();
    await pressButton("New entry");
    await pressButton("Back");
    expect(keyValueStorage.writtenKeys.filter((key) => key.includes("journal"))).toEqual([]);
  });

  test("reopens a draft from the archive after Back", async () => {
    await typeNewEntry("Half a thought");
    await pressButton("Back");
    await pressButton("Draft, Half a thought");
    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("Half a thought");
  });

  test("keeps a draft after backgrounding and a restart", async () => {
    const services = await typeNewEntry("Half a thought");
    await setAppStatus("background");
    await restartApp(services);
    await openTab("Journal");
    expect(queryRow("Draft, Half a thought")).toBeOnTheScreen();
  });

  test("keeps the last keystroke when the process is killed in the foreground", async () => {
    const services = await typeNewEntry("Half a");
    await enterText("Entry", "Half a thought");
    const keyValueStorage = createFakeKeyValueStorage(services.keyValueStorage.values);
    await restartApp({ ...services, keyValueStorage });
    await openTab("Journal");
    expect(queryRow("Draft, Half a thought")).toBeOnTheScreen();
  });

  test("reports the draft as kept only after its write has finished", async () => {
    const { keyValueStorage } = await typeNewEntry("One");
    let finishWrite;
    jest
      .spyOn(keyValueStorage, "multiSet")
      .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    await enterText("Entry", "One more");
    await flushEffects(5000);
    expect(screen.getByText("Saving…")).toBeOnTheScreen();

    finishWrite();
    expect(await screen.findByText("Draft kept")).toBeOnTheScreen();
  });

  test("removes the draft on Save", async () => {
    await typeNewEntry("A whole thought");
    await pressButton("Save");
    expect(queryRow(/^Draft/)).toBeNull();
  });

  test("deletes a draft after confirmation", async () => {
    await typeNewEntry("Half a thought");
    await pressButton("Delete draft");
    await pressButton("Delete");
    expect(queryRow(/^Draft/)).toBeNull();
  });

  test("keeps the saved text when an edit is discarded", async () => {
    await openJournal();
    await pressButton(/Evening walk/);
    await enterText("Entry", "Warm hands.");
    await pressButton("Discard changes");
    await pressButton("Discard");
    expect(queryRow(/Evening walk/)).toHaveAccessibleName(/Cold hands/);
  });
});

describe("a failed write", () => {
  async function failSave(body) {
    const services = await typeNewEntry(body);
    services.keyValueStorage.remainingWriteCount = 0;
    await pressButton("Save");
    return services;
  }

  test("keeps the text in the editor and reports the failure", async () => {
    await failSave("Important words");
    expect(screen.getByLabelText("Entry")).toHaveDisplayValue("Important words");
    expect(screen.getByText("Not saved yet. Your text is still here.")).toBeOnTheScreen();
  });

  test("stores one entry when Save is repeated", async () => {
    const services = await failSave("Important words");
    services.keyValueStorage.remainingWriteCount = Infinity;
    await pressButton("Save");
    await restartApp(services);
    await openTab("Journal");
    expect(screen.getAllByRole("button", { name: /Important words/ })).toHaveLength(1);
  });

  test("keeps text that is typed afterwards as a draft", async () => {
    const services = await failSave("Important words");
    services.keyValueStorage.remainingWriteCount = Infinity;
    await enterText("Entry", "Important words, and more");
    await restartApp(services);
    await openTab("Journal");
    expect(queryRow("Draft, Important words, and more")).toBeOnTheScreen();
  });
});

if (Platform.OS === "ios") {
  test("VoiceOver announces a paste that is too large for a draft", async () => {
    await typeNewEntry("a".repeat(500_000));
    const [message] = AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall;
    expect(message).toMatch(/^That text wasn’t added/);
  });
}
