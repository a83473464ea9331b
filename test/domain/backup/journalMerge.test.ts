import { createDraft, createEntry, LATER } from "@/test/helpers/backups";
import { getValues, mergeSection, mergeSections } from "@/test/helpers/merges";

describe("merging entries", () => {
  function mergeBodies(local, incoming) {
    const merged = mergeSection("journalEntries", [createEntry(local)], [createEntry(incoming)]);
    return getValues(merged, "body").sort();
  }

  it("takes a newer body that contains the local one", () => {
    expect(mergeBodies({ body: "One" }, { body: "One, two", updatedAt: LATER })).toEqual([
      "One, two",
    ]);
  });

  it("skips an older body that the local one contains", () => {
    expect(mergeBodies({ body: "One, two", updatedAt: LATER }, { body: "One" })).toEqual([
      "One, two",
    ]);
  });

  it("keeps both versions when the newer body is shorter", () => {
    expect(mergeBodies({ body: "One, two" }, { body: "One", updatedAt: LATER })).toEqual([
      "One",
      "One, two",
    ]);
  });

  it("counts an entry of which both versions are kept", () => {
    const local = { journalEntries: [createEntry({ body: "One" })] };
    const incoming = { journalEntries: [createEntry({ body: "Two" })] };
    expect(mergeSections(local, incoming).conflictCount).toBe(1);
  });

  it("makes no third version when the merged journal returns to the other device", () => {
    const first = [createEntry({ body: "One" })];
    const second = [createEntry({ body: "Two", updatedAt: LATER })];
    const merged = mergeSection(
      "journalEntries",
      second,
      mergeSection("journalEntries", first, second),
    );
    expect(getValues(merged, "body").sort()).toEqual(["One", "Two"]);
  });
});

describe("merging drafts", () => {
  it("gives the copy of a draft an entry of its own", () => {
    const merged = mergeSection(
      "journalDrafts",
      [createDraft({ body: "A" })],
      [createDraft({ body: "B" })],
    );
    expect(getValues(merged, "entryId")).toEqual(["entry", "draft-copy-1"]);
  });

  it.each([
    ["skips a draft that was saved as the entry", { savedDraftId: "draft", body: "Other" }, []],
    ["skips a draft that a newer entry contains", { body: "Unsaved, then saved" }, []],
    ["detaches a draft from a newer entry with other text", { body: "Other" }, ["draft"]],
  ])("%s", (_description, entryFields, expectedEntryIds) => {
    const { data } = mergeSections(
      { journalEntries: [createEntry({ ...entryFields, updatedAt: LATER })] },
      { journalDrafts: [createDraft({ body: "Unsaved" })] },
    );
    expect(getValues(data.journalDrafts, "entryId")).toEqual(expectedEntryIds);
  });

  it("keeps a draft that was changed after the other device saved it", () => {
    const { data } = mergeSections(
      { journalEntries: [createEntry({ savedDraftId: "draft", body: "One" })] },
      { journalDrafts: [createDraft({ body: "One, two", updatedAt: LATER })] },
    );
    expect(getValues(data.journalDrafts, "body")).toEqual(["One, two"]);
  });

  it("keeps a draft whose title a newer entry does not have", () => {
    const { data } = mergeSections(
      { journalEntries: [createEntry({ updatedAt: LATER })] },
      { journalDrafts: [createDraft({ title: "Unsaved title" })] },
    );
    expect(getValues(data.journalDrafts, "title")).toEqual(["Unsaved title"]);
  });

  it("detaches a local draft that the other device saved with other text", () => {
    const { data } = mergeSections(
      { journalDrafts: [createDraft({ body: "Local" })] },
      { journalEntries: [createEntry({ savedDraftId: "draft", updatedAt: LATER })] },
    );
    expect(data.journalDrafts).toMatchObject([{ body: "Local", entryId: "draft" }]);
  });

  it("detaches a local draft from an entry that the backup extends", () => {
    const { data } = mergeSections(
      {
        journalEntries: [createEntry({ body: "One" })],
        journalDrafts: [createDraft({ body: "One, local" })],
      },
      { journalEntries: [createEntry({ body: "One, incoming", updatedAt: LATER })] },
    );
    expect(getValues(data.journalDrafts, "entryId")).toEqual(["draft"]);
  });

  it("detaches an incoming draft from an entry that has a local draft", () => {
    const journalEntries = [createEntry()];
    const { data } = mergeSections(
      { journalEntries, journalDrafts: [createDraft({ id: "local", body: "A" })] },
      { journalEntries, journalDrafts: [createDraft({ id: "incoming", body: "B" })] },
    );
    expect(getValues(data.journalDrafts, "entryId")).toEqual(["entry", "incoming"]);
  });
});
