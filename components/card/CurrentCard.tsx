import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import FavoriteButton from "@/components/collection/FavoriteButton";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { SIZES, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { getCardLayout } from "@/domain/card/cardLayout";
import { getCurrentCardIndex } from "@/domain/card/cardSelection";
import { getDailyIndex } from "@/domain/card/dailyIndex";
import { findCategoryName } from "@/domain/collection/category";
import { useElementSize } from "@/hooks/useElementSize";
import { formatNumber } from "@/utils/text";

import CardDeck from "./CardDeck";
import CustomizeSheet from "./CustomizeSheet";
import ShareCardSheet from "./ShareCardSheet";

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
  const showDailyCard = useAppStore((state) => state.showDailyCard);
  const [stageSize, handleStageLayout] = useElementSize();
  const [isSharing, setIsSharing] = useState(false);

  const cardIndex = getCurrentCardIndex(affirmations, cardStyle, now);
  const affirmation = affirmations[cardIndex];
  if (!affirmation) return null;
  const { text } = affirmation;
  const categoryName = findCategoryName(categories, affirmation.categoryId);
  const isDailyCard = cardIndex === getDailyIndex(now, affirmations.length);
  const position = `${formatNumber(cardIndex + 1)} of ${formatNumber(affirmations.length)}`;

  return (
    <>
      <View style={styles.topAction}>
        {!isDailyCard && (
          <Button
            label="Back to today’s card"
            icon="sunny-outline"
            variant="raised"
            isCompact
            onPress={showDailyCard}
          />
        )}
      </View>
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
      <View style={styles.actions}>
        <FavoriteButton affirmation={affirmation} variant="raised" size={SIZES.control} />
        <Button
          label="Customize"
          icon="color-palette-outline"
          variant="raised"
          isCompact
          onPress={() => onCustomizingChange(true)}
          style={styles.customize}
        />
        <IconButton
          icon="share-outline"
          label="Share card"
          variant="raised"
          size={SIZES.control}
          onPress={() => setIsSharing(true)}
        />
      </View>
      {isCustomizing && stageSize && (
        <CustomizeSheet
          text={text}
          categoryName={categoryName}
          stageSize={stageSize}
          onClose={() => onCustomizingChange(false)}
        />
      )}
      {isSharing && <ShareCardSheet text={text} onClose={() => setIsSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  topAction: { alignItems: "center", justifyContent: "center", height: SIZES.header },
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: SPACING.screen,
  },
  deck: { position: "absolute" },
  actions: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.screen,
  },
  customize: { minHeight: SIZES.control, paddingHorizontal: SPACING.screen },
});
