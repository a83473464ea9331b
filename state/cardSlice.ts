import {
  clearCardSelection,
  selectAdjacentCard,
  selectCardAtIndex,
} from "@/domain/card/cardSelection";
import { type CardAppearance, type CardStyle, cardStyleSchema } from "@/domain/card/cardStyle";
import { storePhoto } from "@/storage/photoStorage";

import type { SliceContext } from "./appState";

export interface CardSlice {
  showAdjacentCard(offset: 1 | -1): void;
  /** Selects the affirmation for the rest of the day. An unknown id selects the daily card. */
  showOnCard(affirmationId: string): void;
  showDailyCard(): void;
  updateCardAppearance(changes: Partial<CardAppearance>): void;
  /** Rejects if the photo at `sourceUri` cannot be copied into app storage. */
  setCardPhoto(sourceUri: string): Promise<void>;
}

export function createCardSlice({ services, getState }: SliceContext): CardSlice {
  function commitCardStyle(cardStyle: CardStyle): void {
    // After a failed read the card shows the default style, which must not replace the stored one.
    if (getState().loadStatuses.cardStyle === "loaded") void getState().commitData({ cardStyle });
  }

  function updateCardAppearance(changes: Partial<CardAppearance>): void {
    commitCardStyle(cardStyleSchema.parse({ ...getState().cardStyle, ...changes }));
  }

  return {
    updateCardAppearance,

    showAdjacentCard(offset) {
      const { affirmations, cardStyle } = getState();
      commitCardStyle(selectAdjacentCard(affirmations, cardStyle, offset, services.clock.getNow()));
    },

    showOnCard(affirmationId) {
      const { affirmations, cardStyle } = getState();
      const index = affirmations.findIndex(({ id }) => id === affirmationId);
      commitCardStyle(selectCardAtIndex(affirmations, cardStyle, index, services.clock.getNow()));
    },

    showDailyCard: () => commitCardStyle(clearCardSelection(getState().cardStyle)),

    async setCardPhoto(sourceUri) {
      const { fileName } = await storePhoto(services, sourceUri);
      updateCardAppearance({ background: fileName });
    },
  };
}
