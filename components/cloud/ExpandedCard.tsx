import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CardFace from "@/components/card/CardFace";
import FavoriteButton from "@/components/collection/FavoriteButton";
import IconButton from "@/components/ui/IconButton";
import Overlay from "@/components/ui/Overlay";
import type { CloudTheme } from "@/constants/cloudSkies";
import { SIZES, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { getCardLayout } from "@/domain/card/cardLayout";
import { DEFAULT_CARD_APPEARANCE } from "@/domain/card/cardStyle";
import type { Affirmation } from "@/domain/collection/affirmation";
import { findCategoryName } from "@/domain/collection/category";
import { useElementSize } from "@/hooks/useElementSize";

import Sky from "./Sky";

type Props = { affirmation: Affirmation; theme: CloudTheme; onClose: () => void };

/** One affirmation in full, on a card in the user's card color and font. */
export default function ExpandedCard({ affirmation, theme, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const categories = useAppStore((state) => state.categories);
  const { cardColor, font } = useAppStore((state) => state.cardStyle);
  const [stageSize, handleStageLayout] = useElementSize();
  const appearance = { ...DEFAULT_CARD_APPEARANCE, cardColor, font, cardScale: 1 };
  return (
    <Overlay label="Affirmation card" isDimmed={false} onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(220)}
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Sky theme={theme} />
        <View style={styles.header}>
          <IconButton icon="close" label="Close card" variant="raised" onPress={onClose} />
        </View>
        <View onLayout={handleStageLayout} style={styles.stage}>
          {stageSize && (
            <CardFace
              text={affirmation.text}
              categoryName={findCategoryName(categories, affirmation.categoryId)}
              caption=""
              appearance={appearance}
              layout={getCardLayout(affirmation.text, appearance, stageSize)}
            />
          )}
        </View>
        <View style={styles.footer}>
          <FavoriteButton affirmation={affirmation} variant="raised" size={SIZES.floatingButton} />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { justifyContent: "center", minHeight: SIZES.header, paddingHorizontal: SPACING.lg },
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: SPACING.screen,
    marginTop: SPACING.sm,
  },
  footer: { alignItems: "center", padding: SPACING.screen },
});
