import { changeCategoryOrder, getCategoryNameError } from "@/domain/collection/category";
import { createCategories } from "@/test/helpers/records";

const CATEGORIES = createCategories(["Größe", "Café", "Ήρεμος"]);

test.each([
  ["whitespace", " \t", "empty"],
  ["30 emoji sequences", "👩‍👩‍👧".repeat(30), null],
  ["31 letters", "a".repeat(31), "tooLong"],
  ["a name with surrounding spaces", " Café ", "duplicate"],
  ["a decomposed name", "CAFE\u0301", "duplicate"],
  ["SS for ß", "GRÖSSE", "duplicate"],
  ["capital ẞ", "GRÖẞE", "duplicate"],
  ["capital sigma", "ΉΡΕΜΟΣ", "duplicate"],
  ["a name that differs by an accent", "Cafe", null],
])("validates %s", (_name, name, expectedError) => {
  expect(getCategoryNameError(CATEGORIES, name)).toBe(expectedError);
});

test("renumbers order when a category moves", () => {
  expect(changeCategoryOrder(createCategories(["A", "B", "C"]), "c", 0)).toEqual(
    createCategories(["C", "A", "B"]),
  );
});
