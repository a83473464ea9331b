import type { AppData } from "@/domain/appData";
import { clearCardSelection } from "@/domain/card/cardSelection";

/** Returns the sections that change when the affirmations in `ids` are deleted. */
export function removeAffirmations(data: AppData, ids: readonly string[]): Partial<AppData> {
  const deletedIds = new Set<string | null>(ids);
  const { affirmations, cardStyle } = data;
  return {
    affirmations: affirmations.filter((affirmation) => !deletedIds.has(affirmation.id)),
    cardStyle: deletedIds.has(cardStyle.selectedAffirmationId)
      ? clearCardSelection(cardStyle)
      : cardStyle,
  };
}
