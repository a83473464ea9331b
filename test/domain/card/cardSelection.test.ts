import {
  getCurrentCardIndex,
  selectAdjacentCard,
  selectCardAtIndex,
} from "@/domain/card/cardSelection";
import { DEFAULT_CARD_STYLE } from "@/domain/card/cardStyle";
import { createNumberedAffirmations } from "@/test/helpers/records";

const now = new Date(2027, 0, 11, 9);
const affirmations = createNumberedAffirmations(4);
const firstSelected = selectCardAtIndex(affirmations, DEFAULT_CARD_STYLE, 0, now);

test("wraps from the first index to the last", () => {
  expect(selectAdjacentCard(affirmations, firstSelected, -1, now).currentIndex).toBe(3);
});

test("follows the selected id when an earlier affirmation is deleted", () => {
  const cardStyle = selectCardAtIndex(affirmations, DEFAULT_CARD_STYLE, 2, now);
  expect(getCurrentCardIndex(affirmations.slice(1), cardStyle, now)).toBe(1);
});

test("returns the daily index when the selected affirmation is deleted", () => {
  expect(getCurrentCardIndex(affirmations.slice(1), firstSelected, now)).toBe(11 % 3);
});

test("returns the daily index on the date after the selection", () => {
  expect(getCurrentCardIndex(affirmations, firstSelected, new Date(2027, 0, 13))).toBe(13 % 4);
});

test("varies the daily card when one affirmation is added on each of 30 days", () => {
  const shownIndexes = Array.from({ length: 30 }, (_, day) =>
    getCurrentCardIndex(
      createNumberedAffirmations(day + 1),
      DEFAULT_CARD_STYLE,
      new Date(2027, 5, 1 + day),
    ),
  );
  expect(new Set(shownIndexes).size).toBeGreaterThanOrEqual(10);
});
