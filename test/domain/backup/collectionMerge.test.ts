import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { createUserData, LATER } from "@/test/helpers/backups";
import { getValues, mergeSection, mergeSections } from "@/test/helpers/merges";
import { createAffirmations, createCategories } from "@/test/helpers/records";

const USER_DATA = createUserData();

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
