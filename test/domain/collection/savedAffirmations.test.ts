import { changeAffirmations } from "@/domain/collection/affirmation";
import { findSavedAffirmations } from "@/domain/collection/savedAffirmations";
import { filterBySource } from "@/domain/collection/sourceFilter";
import { createAffirmations } from "@/test/helpers/records";

function getFavoritesView(affirmations) {
  return { affirmations, visibleAffirmations: filterBySource(affirmations, { type: "favorites" }) };
}

test("separates the visible additions from the hidden ones", () => {
  const affirmations = createAffirmations(["Old", "Hidden", { isFavorite: true }]);
  const previous = getFavoritesView(affirmations.slice(0, 1));
  expect(findSavedAffirmations(previous, getFavoritesView(affirmations))).toEqual({
    firstAddedId: "affirmation-2",
    hiddenIds: ["affirmation-1"],
  });
});

test("does not report a row that was only removed from favorites", () => {
  const previous = createAffirmations([{ isFavorite: true }]);
  const current = changeAffirmations(
    previous,
    ["affirmation-0"],
    { isFavorite: false },
    new Date(),
  );
  const saved = findSavedAffirmations(getFavoritesView(previous), getFavoritesView(current));
  expect(saved.hiddenIds).toEqual([]);
});
