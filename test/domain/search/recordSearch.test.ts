import fc from "fast-check";

import { changeAffirmations } from "@/domain/collection/affirmation";
import { createRecordSearch } from "@/domain/search/recordSearch";
import { createSearchIndex } from "@/domain/search/searchIndex";
import { createNumberedAffirmations } from "@/test/helpers/records";

jest.mock("@/domain/search/searchIndex", () => {
  const actual = jest.requireActual("@/domain/search/searchIndex");
  return { ...actual, createSearchIndex: jest.fn(actual.createSearchIndex) };
});

const AFFIRMATIONS = createNumberedAffirmations(10_000);

function createPreparedSearch() {
  const search = createRecordSearch(({ text }) => [text]);
  let index = 0;
  while (index < AFFIRMATIONS.length) index = search.prepareKeys(AFFIRMATIONS, index);
  jest.mocked(createSearchIndex).mockClear();
  return search;
}

function changeOne(changes) {
  return changeAffirmations(AFFIRMATIONS, ["affirmation-5000"], changes, new Date());
}

function getComputedTexts() {
  return jest.mocked(createSearchIndex).mock.calls.flat(2);
}

test("computes no key for a keystroke", () => {
  const search = createPreparedSearch();
  for (const query of ["a", "af", "aff"]) search.findMatches(AFFIRMATIONS, query);
  expect(getComputedTexts()).toEqual([]);
});

test("computes one key after an edit", () => {
  createPreparedSearch().findMatches(changeOne({ text: "Edited" }), "edit");
  expect(getComputedTexts()).toEqual(["Edited"]);
});

test("computes no key after a favorite is toggled", () => {
  createPreparedSearch().findMatches(changeOne({ isFavorite: true }), "edit");
  expect(getComputedTexts()).toEqual([]);
});

test("matches the edited text instead of the cached one", () => {
  const matches = createPreparedSearch().findMatches(changeOne({ text: "Edited" }), "edit");
  expect(matches.map(({ id }) => id)).toEqual(["affirmation-5000"]);
});

test("prepares only part of a large collection in one batch", () => {
  const search = createRecordSearch(({ text }) => [text]);
  expect(search.prepareKeys(AFFIRMATIONS, 0)).toBeLessThan(AFFIRMATIONS.length / 5);
});

test.each([
  ["title", 1],
  ["body", 1],
  ["title body", 0],
])("matches within a field and not across two, for the query %j", (query, expectedCount) => {
  const search = createRecordSearch(({ title, body }) => [title, body]);
  const records = [{ id: "entry", title: "A title", body: "Body text" }];
  expect(search.findMatches(records, query)).toHaveLength(expectedCount);
});

test("a query after any earlier queries gives the result of a new search", () => {
  const text = fc.string({
    unit: fc.constantFrom("a", "b", " ", "é", "ß", "か", "\u3099"),
    maxLength: 5,
  });
  fc.assert(
    fc.property(fc.array(text), fc.array(text), (texts, queries) => {
      const records = texts.map((value, index) => ({ id: String(index), value }));
      const createSearch = () => createRecordSearch(({ value }) => [value]);
      const usedSearch = createSearch();
      for (const query of queries) {
        expect(usedSearch.findMatches(records, query)).toEqual(
          createSearch().findMatches(records, query),
        );
      }
    }),
  );
});
