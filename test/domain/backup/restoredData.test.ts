import { DEFAULT_APP_DATA } from "@/domain/appData";
import { mergeBackup, replaceWithBackup } from "@/domain/backup/restoredData";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import {
  createBoard,
  createDraft,
  createEntry,
  createTile,
  createUserData,
  EARLIER,
  LATER,
} from "@/test/helpers/backups";
import { createAffirmations, createCategories } from "@/test/helpers/records";

const USER_DATA = createUserData();

function mergeSections(local, incoming) {
  const backup = { affirmations: [], categories: [], ...incoming };
  return mergeBackup({ ...DEFAULT_APP_DATA, ...local }, backup);
}

function mergeSection(name, local, incoming) {
  return mergeSections({ [name]: local }, { [name]: incoming }).data[name];
}

function getValues(records, field) {
  return records.map((record) => record[field]);
}

describe("merging affirmations", () => {
  function mergeItems(local, incoming) {
    return mergeSection("affirmations", createAffirmations(local), createAffirmations(incoming));
  }

  it("takes the newer version of an id and keeps its position", () => {
    const merged = mergeItems(
      [{ id: "a", text: "Old" }, "Second"],
      [{ id: "a", text: "New", updatedAt: LATER, sequenceNumber: 9 }],
    );
    expect(merged).toMatchObject([{ text: "New", sequenceNumber: 0 }, { text: "Second" }]);
  });

  it("keeps the local version when updatedAt is the same instant", () => {
    const incoming = { text: "Backup", updatedAt: "2027-01-01T10:00:00+02:00" };
    expect(getValues(mergeItems(["Local"], [incoming]), "text")).toEqual(["Local"]);
  });

  it("appends new affirmations after the last sequenceNumber", () => {
    const merged = mergeItems(
      [{ sequenceNumber: 7 }],
      [
        { id: "b", text: "B" },
        { id: "c", text: "C" },
      ],
    );
    expect(getValues(merged, "sequenceNumber")).toEqual([7, 8, 9]);
  });

  it("keeps either side's favorite and category for an identical text", () => {
    const { data } = mergeSections(
      { affirmations: createAffirmations([{ id: "a", text: "Café", isFavorite: true }]) },
      {
        categories: createCategories(["Work"]),
        affirmations: createAffirmations([{ id: "b", text: "Cafe\u0301 ", categoryId: "work" }]),
      },
    );
    expect(data.affirmations).toMatchObject([{ id: "a", isFavorite: true, categoryId: "work" }]);
  });

  it("resolves id matches before it compares texts", () => {
    const merged = mergeItems(
      [{ id: "a", text: "Old" }],
      [
        { id: "b", text: "Old" },
        { id: "a", text: "New", updatedAt: LATER },
      ],
    );
    expect(getValues(merged, "text")).toEqual(["New", "Old"]);
  });

  it("unites two affirmations that an id match makes identical, and moves the pin", () => {
    const { data } = mergeSections(
      {
        affirmations: createAffirmations([
          { id: "a", text: "Old" },
          { id: "b", text: "New" },
        ]),
        widgetConfigs: [createWidgetConfig("home-small", { affirmationId: "a" })],
      },
      { affirmations: createAffirmations([{ id: "a", text: "New", updatedAt: LATER }]) },
    );
    expect(getValues(data.affirmations, "id")).toEqual(["b"]);
    expect(data.widgetConfigs[0].affirmationId).toBe("b");
  });

  it("leaves texts that were already repeated locally", () => {
    expect(mergeItems(["Same", "Same"], ["Same"])).toHaveLength(2);
  });

  it("counts added, updated and skipped affirmations", () => {
    const { tallies } = mergeSections(
      { affirmations: createAffirmations(["A", "B"]) },
      { affirmations: createAffirmations(["A", { text: "B2", updatedAt: LATER }, "C", "D"]) },
    );
    expect(tallies.affirmations).toEqual({ addedCount: 2, updatedCount: 1, skippedCount: 1 });
  });
});

describe("merging categories", () => {
  it("keeps the local name of a matching id", () => {
    const local = createCategories(["Work"]);
    expect(mergeSection("categories", local, [{ ...local[0], name: "Job" }])).toEqual(local);
  });

  it("matches a name ignoring case and remaps every reference", () => {
    const categories = [
      { id: "local-work", name: "WORK", order: 0 },
      { id: "local-health", name: "health", order: 1 },
    ];
    const { data } = mergeSections({ categories }, USER_DATA);
    expect(data.categories).toEqual(categories);
    expect(getValues(data.affirmations, "categoryId")).toEqual([
      "local-health",
      "local-work",
      null,
    ]);
    expect(data.cloudSettings.sourceFilter.categoryId).toBe("local-work");
    expect(data.widgetConfigs[1].rotateFrom).toBe("local-health");
  });

  it("appends a new category", () => {
    expect(
      mergeSection("categories", createCategories(["Work"]), createCategories(["Home"])),
    ).toEqual(createCategories(["Work", "Home"]));
  });
});

describe("merging the journal", () => {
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
});

describe("merging boards", () => {
  const older = createBoard({ tiles: [createTile({ id: "a", x: 1 }), createTile({ id: "b" })] });
  const newer = createBoard({
    name: "New",
    updatedAt: LATER,
    tiles: [createTile({ id: "a", x: 2 })],
  });

  it.each([
    ["local", newer, older],
    ["incoming", older, newer],
  ])("gives the newer %s version the tiles that only the older has", (_side, local, incoming) => {
    expect(mergeSection("visionBoards", [local], [incoming])).toMatchObject([
      { name: "New", tiles: [{ id: "a", x: 2 }, { id: "b" }] },
    ]);
  });

  it("keeps both versions, once, when their tiles exceed the size of one board", () => {
    const [local, incoming] = [LATER, EARLIER].map((updatedAt) => {
      const tiles = Array.from({ length: 1200 }, (_, index) =>
        createTile({ id: updatedAt + index }),
      );
      return [createBoard({ updatedAt, tiles })];
    });
    const merged = mergeSection(
      "visionBoards",
      mergeSection("visionBoards", local, incoming),
      incoming,
    );
    expect(getValues(merged, "id")).toEqual(["board", "board-copy-1"]);
  });
});

describe("merging styles, widgets and programs", () => {
  const { cardStyle, cloudSettings } = DEFAULT_APP_DATA;

  it("takes every section of the backup on a fresh install", () => {
    expect(mergeSections({}, USER_DATA).data).toEqual(USER_DATA);
  });

  it("takes the card style, and keeps the selection, when only the selection was changed", () => {
    const selection = { selectedAffirmationId: "affirmation-1", selectedDate: "2027-01-11" };
    const local = { ...USER_DATA, cardStyle: { ...cardStyle, ...selection } };
    expect(mergeSections(local, USER_DATA).data.cardStyle).toEqual({
      ...USER_DATA.cardStyle,
      ...selection,
    });
  });

  it.each([
    ["cardStyle", { ...cardStyle, font: "serifC" }],
    ["cloudSettings", { ...cloudSettings, speed: 2 }],
  ])("keeps a %s that is not the default", (name, localValue) => {
    expect(mergeSections({ [name]: localValue }, USER_DATA).data[name]).toEqual(localValue);
  });

  it("takes a widget config only for a slot that has its default", () => {
    const local = [
      createWidgetConfig("home-small", { rotateFrom: "favorites" }),
      createWidgetConfig("lock-small-2"),
    ];
    expect(mergeSections({ widgetConfigs: local }, USER_DATA).data.widgetConfigs).toEqual([
      local[0],
      USER_DATA.widgetConfigs[1],
    ]);
  });

  it("unites presets by id", () => {
    const [preset] = USER_DATA.widgetPresets;
    const merged = mergeSection("widgetPresets", [preset], [preset, { ...preset, id: "other" }]);
    expect(getValues(merged, "id")).toEqual(["preset", "other"]);
  });

  it("unites program progress", () => {
    const [progress] = USER_DATA.programProgress;
    const later = { runNumber: 2, lastSessionAt: LATER };
    const incoming = { ...progress, ...later, completedStepIds: ["step-2"], startedAt: LATER };
    expect(mergeSection("programProgress", [progress], [incoming])).toEqual([
      { ...progress, ...later, completedStepIds: ["step-1", "step-2"] },
    ]);
  });
});

describe("replaceWithBackup", () => {
  const collection = { categories: [], affirmations: createAffirmations([{ id: "new" }]) };

  it("keeps a section that the backup does not have", () => {
    const { data } = replaceWithBackup(USER_DATA, collection);
    expect(data).toMatchObject({ ...collection, journalEntries: USER_DATA.journalEntries });
  });

  it("empties a section that is empty in the backup", () => {
    const { data } = replaceWithBackup(USER_DATA, { ...collection, journalEntries: [] });
    expect(data.journalEntries).toEqual([]);
  });

  it("resets the references of kept sections to removed records", () => {
    const { data } = replaceWithBackup(USER_DATA, collection);
    expect(data.cloudSettings.sourceFilter).toEqual({ type: "all" });
    expect(data.widgetConfigs).toMatchObject([{ affirmationId: null }, { rotateFrom: "all" }]);
  });
});
