import type { Affirmation } from "@/domain/collection/affirmation";
import { toLocalDate } from "@/utils/dates";

import type { CardStyle } from "./cardStyle";
import { getDailyIndex } from "./dailyIndex";

/** Returns the index of the card selected on the local date of `now`, or else the daily index. */
export function getCurrentCardIndex(
  affirmations: readonly Affirmation[],
  cardStyle: CardStyle,
  now: Date,
): number {
  const selectedIndex =
    cardStyle.selectedDate === toLocalDate(now)
      ? affirmations.findIndex(({ id }) => id === cardStyle.selectedAffirmationId)
      : -1;
  return selectedIndex >= 0 ? selectedIndex : getDailyIndex(now, affirmations.length);
}

export function clearCardSelection(cardStyle: CardStyle): CardStyle {
  return { ...cardStyle, currentIndex: 0, selectedAffirmationId: null, selectedDate: null };
}

/** Selects the affirmation at `index` for the rest of the day. An unused index clears the selection. */
export function selectCardAtIndex(
  affirmations: readonly Affirmation[],
  cardStyle: CardStyle,
  index: number,
  now: Date,
): CardStyle {
  const affirmation = affirmations[index];
  if (!affirmation) return clearCardSelection(cardStyle);
  return {
    ...cardStyle,
    currentIndex: index,
    selectedAffirmationId: affirmation.id,
    selectedDate: toLocalDate(now),
  };
}

export function selectAdjacentCard(
  affirmations: readonly Affirmation[],
  cardStyle: CardStyle,
  offset: 1 | -1,
  now: Date,
): CardStyle {
  const currentIndex = getCurrentCardIndex(affirmations, cardStyle, now);
  const nextIndex = (currentIndex + offset + affirmations.length) % affirmations.length;
  return selectCardAtIndex(affirmations, cardStyle, nextIndex, now);
}
