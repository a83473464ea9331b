import { applyImport, planImport } from "@/domain/import/importPlan";
import { createAffirmations, createCategories } from "@/test/helpers/records";

const COLLECTION = {
  affirmations: createAffirmations(["Caf\u00E9"]),
  categories: createCategories(["Sleep", "Work"]),
};

function createRow(text, categoryName = null) {
  return { text, categoryName };
}

function importRows(rows, defaultCategoryId = null) {
  let idCount = 0;
  const options = { defaultCategoryId, createId: () => `new-${(idCount += 1)}`, now: new Date(0) };
  return applyImport(COLLECTION, rows, options);
}

test("counts a text that equals an existing one after NFC normalization", () => {
  expect(planImport([createRow("Cafe\u0301")], COLLECTION.affirmations)).toEqual({
    newRows: [],
    existingCount: 1,
    repeatedCount: 0,
  });
});

test("keeps the first of two identical rows", () => {
  expect(planImport([createRow("I rest", "Sleep"), createRow("I rest")], [])).toEqual({
    newRows: [createRow("I rest", "Sleep")],
    existingCount: 0,
    repeatedCount: 1,
  });
});

test("appends the rows in order with the source import", () => {
  const { affirmations } = importRows([createRow("One"), createRow("Two")]);
  expect(affirmations.slice(1)).toMatchObject([
    { text: "One", source: "import" },
    { text: "Two", source: "import" },
  ]);
});

test("matches an existing category ignoring case", () => {
  expect(importRows([createRow("I rest", "SLEEP")]).affirmations[1].categoryId).toBe("sleep");
});

test("creates one category for two spellings of a new name", () => {
  const { categories } = importRows([createRow("One", "Joy"), createRow("Two", "joy")]);
  expect(categories.map(({ name }) => name)).toEqual(["Sleep", "Work", "Joy"]);
});

test("creates no category for a row that is not added", () => {
  expect(importRows([createRow("Caf\u00E9", "Joy")]).categories).toEqual(COLLECTION.categories);
});

test("applies defaultCategoryId only to rows without a category", () => {
  const { affirmations } = importRows([createRow("One"), createRow("Two", "Sleep")], "work");
  expect(affirmations.slice(1).map(({ categoryId }) => categoryId)).toEqual(["work", "sleep"]);
});
