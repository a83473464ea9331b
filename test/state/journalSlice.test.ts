import { JOURNAL_DATE_FORMATS } from "@/constants/journal";
import { generateJournalEntries } from "@/dev/sampleData/sampleJournal";
import { getPendingDrafts } from "@/domain/journal/journalChanges";
import { createAppStore } from "@/state/appStore";
import { TEST_NOW } from "@/test/fakes/fakeServices";
import { createJournalEntry } from "@/test/helpers/journalRecords";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

const SAVED_ENTRY = createJournalEntry();

async function launchJournal(journalEntries = []) {
  const services = await createServicesWithData({ journalEntries });
  const store = await launchStore(services);
  return { services, storage: services.keyValueStorage, actions: store.getState() };
}

async function reloadState(services) {
  services.keyValueStorage.remainingWriteCount = Infinity;
  return (await launchStore(services)).getState();
}

describe("drafts", () => {
  test("opening a draft writes nothing", async () => {
    const { storage, actions } = await launchJournal();
    await actions.storeJournalDraft(actions.openJournalDraft({ prompt: "Why?" }));
    expect(storage.writtenKeys).toEqual([]);
  });

  test("a draft is removed when its text is cleared", async () => {
    const { services, actions } = await launchJournal();
    const draft = actions.openJournalDraft({});
    await actions.storeJournalDraft({ ...draft, body: "Text" });
    await actions.storeJournalDraft({ ...draft, body: "" });
    expect((await reloadState(services)).journalDrafts).toEqual([]);
  });

  test("a draft with only a title is stored", async () => {
    const { services, actions } = await launchJournal();
    await actions.storeJournalDraft({ ...actions.openJournalDraft({}), title: "Title" });
    expect((await reloadState(services)).journalDrafts).toMatchObject([{ title: "Title" }]);
  });

  test("a draft of an edit leaves the entry unchanged", async () => {
    const { services, actions } = await launchJournal([SAVED_ENTRY]);
    const draft = actions.openJournalDraft({ entryId: SAVED_ENTRY.id });
    await actions.storeJournalDraft({ ...draft, body: "Edited" });
    expect((await reloadState(services)).journalEntries).toEqual([SAVED_ENTRY]);
  });

  test("opening an entry resumes the draft of its edit", async () => {
    const { actions } = await launchJournal([SAVED_ENTRY]);
    const request = { entryId: SAVED_ENTRY.id };
    await actions.storeJournalDraft({ ...actions.openJournalDraft(request), body: "Edited" });
    expect(actions.openJournalDraft(request).body).toBe("Edited");
  });

  test("deleting an entry deletes the draft of its edit", async () => {
    const { services, actions } = await launchJournal([SAVED_ENTRY]);
    const draft = actions.openJournalDraft({ entryId: SAVED_ENTRY.id });
    await actions.storeJournalDraft({ ...draft, body: "Edited" });
    await actions.deleteJournalEntry(SAVED_ENTRY.id);
    expect(await reloadState(services)).toMatchObject({ journalEntries: [], journalDrafts: [] });
  });

  test("the largest draft reloads from the size-limited storage", async () => {
    const { services, actions } = await launchJournal();
    const affirmationText = `a${"\u0301".repeat(5000)}`;
    const draft = actions.openJournalDraft({ affirmationText, prompt: "\u0001".repeat(500) });
    const text = { title: '"'.repeat(100_000), body: "\n".repeat(104_000) };
    await actions.storeJournalDraft({ ...draft, ...text });
    expect((await reloadState(services)).journalDrafts).toMatchObject([text]);
  });
});

describe("a process stop during Save", () => {
  async function saveUntilWrite(writeCount) {
    const { services, storage, actions } = await launchJournal();
    const draft = actions.openJournalDraft({});
    await actions.storeJournalDraft({ ...draft, body: "Draft text" });
    storage.remainingWriteCount = writeCount;
    await actions.saveJournalEntry({ ...draft, body: "Final text" });
    const state = await reloadState(services);
    return { entries: state.journalEntries, drafts: getPendingDrafts(state) };
  }

  test("keeps the draft when the entry was not written", async () => {
    expect(await saveUntilWrite(0)).toMatchObject({
      entries: [],
      drafts: [{ body: "Draft text" }],
    });
  });

  test("shows only the entry when the draft was not removed", async () => {
    expect(await saveUntilWrite(1)).toMatchObject({
      entries: [{ body: "Final text" }],
      drafts: [],
    });
  });
});

describe("saving", () => {
  test("keeps journalEntries in archive order after a change of date", async () => {
    const olderEntry = createJournalEntry({ id: "older", date: "2027-01-02" });
    const store = await launchStore(
      await createServicesWithData({ journalEntries: [SAVED_ENTRY, olderEntry] }),
    );
    const draft = store.getState().openJournalDraft({ entryId: SAVED_ENTRY.id });
    await store.getState().saveJournalEntry({ ...draft, date: "2027-01-01" });
    expect(store.getState().journalEntries.map(({ id }) => id)).toEqual(["older", SAVED_ENTRY.id]);
  });

  test("writes nothing for an unchanged entry", async () => {
    const { storage, actions } = await launchJournal([SAVED_ENTRY]);
    await actions.saveJournalEntry(actions.openJournalDraft({ entryId: SAVED_ENTRY.id }));
    expect(storage.writtenKeys).toEqual([]);
  });

  test("throws for an empty body", async () => {
    const { actions } = await launchJournal();
    expect(() => actions.saveJournalEntry(actions.openJournalDraft({}))).toThrow("Invalid entry");
  });
});

describe("an entry written at 00:30 in Berlin", () => {
  async function saveEntryAndChangeTimeZone() {
    setTimeZone("Europe/Berlin");
    const { services, actions } = await launchJournal();
    services.clock.setNow(new Date("2027-01-11T00:30:00+01:00"));
    await actions.saveJournalEntry({ ...actions.openJournalDraft({}), body: "After midnight" });
    setTimeZone("America/Los_Angeles");
    return services;
  }

  test("is formatted with its Berlin date in Los Angeles", async () => {
    const [entry] = (await reloadState(await saveEntryAndChangeTimeZone())).journalEntries;
    const formatter = new Intl.DateTimeFormat("en-US", JOURNAL_DATE_FORMATS.full);
    expect(formatter.format(new Date(entry.date))).toBe("Monday, January 11, 2027");
  });

  test("keeps its date after an edit in Los Angeles", async () => {
    const services = await saveEntryAndChangeTimeZone();
    const state = await reloadState(services);
    const draft = state.openJournalDraft({ entryId: state.journalEntries[0].id });
    await state.saveJournalEntry({ ...draft, body: "Edited" });
    const { journalEntries } = await reloadState(services);
    expect(journalEntries).toMatchObject([{ date: "2027-01-11", body: "Edited" }]);
  });
});

describe("with 3,650 entries", () => {
  const entries = generateJournalEntries(3650, TEST_NOW);

  test("250 are at full length", () => {
    expect(entries.filter(({ body }) => body.length >= 10_000)).toHaveLength(250);
  });

  test("every entry reloads from the size-limited storage", async () => {
    const { actions } = await launchJournal(entries);
    expect(actions.journalEntries).toEqual(entries);
  });

  test("the first card reads no journal key", async () => {
    const services = await createServicesWithData({ journalEntries: entries });
    await createAppStore(services).getState().loadStartupSections();
    expect(services.keyValueStorage.readKeys.filter((key) => key.includes("journal"))).toEqual([]);
  });

  test("saving an entry writes only that entry", async () => {
    const { storage, actions } = await launchJournal(entries);
    const draft = actions.openJournalDraft({});
    await actions.saveJournalEntry({ ...draft, body: "One more" });
    expect(storage.writtenKeys).toEqual([
      expect.stringContaining(`journalEntries:${draft.entryId}`),
    ]);
  });
});
