import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { getCardLayout } from "@/domain/card/cardLayout";
import { getCurrentCardIndex } from "@/domain/card/cardSelection";
import { getDailyIndex } from "@/domain/card/dailyIndex";
import { findCategoryName } from "@/domain/collection/category";
import { useElementSize } from "@/hooks/useElementSize";
import { formatNumber } from "@/utils/text";

import CardActions from "./CardActions";
import CardDeck from "./CardDeck";
import CardShortcut from "./CardShortcut";
import CustomizeSheet from "./CustomizeSheet";

type Props = {
  now: Date;
  isCustomizing: boolean;
  onCustomizingChange: (isCustomizing: boolean) => void;
};

/** The daily or selected card, with the actions that apply to it. */
export default function CurrentCard({
  now,
  isCustomizing,
  onCustomizingChange,
}: Props): ReactElement | null {
  const affirmations = useAppStore((state) => state.affirmations);
  const categories = useAppStore((state) => state.categories);
  const cardStyle = useAppStore((state) => state.cardStyle);
  const showAdjacentCard = useAppStore((state) => state.showAdjacentCard);
  const [stageSize, handleStageLayout] = useElementSize();

  const cardIndex = getCurrentCardIndex(affirmations, cardStyle, now);
  const affirmation = affirmations[cardIndex];
  if (!affirmation) return null;
  const { text } = affirmation;
  const categoryName = findCategoryName(categories, affirmation.categoryId);
  const isDailyCard = cardIndex === getDailyIndex(now, affirmations.length);
  const position = `${formatNumber(cardIndex + 1)} of ${formatNumber(affirmations.length)}`;

  return (
    <>
      <CardShortcut isDailyCard={isDailyCard} />
      <View onLayout={handleStageLayout} style={styles.stage}>
        {stageSize && (
          <View style={styles.deck}>
            <CardDeck
              text={text}
              categoryName={categoryName}
              caption={isDailyCard ? `Today’s card · ${position}` : position}
              appearance={cardStyle}
              layout={getCardLayout(text, cardStyle, stageSize)}
              onStep={showAdjacentCard}
            />
          </View>
        )}
      </View>
      <CardActions affirmation={affirmation} onCustomize={() => onCustomizingChange(true)} />
      {isCustomizing && stageSize && (
        <CustomizeSheet
          text={text}
          categoryName={categoryName}
          stageSize={stageSize}
          onClose={() => onCustomizingChange(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: SPACING.screen,
  },
  deck: { position: "absolute" },
});
