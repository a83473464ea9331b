import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getCardLayout } from "@/domain/card/cardLayout";
import type { CardAppearance } from "@/domain/card/cardStyle";
import { useElementSize } from "@/hooks/useElementSize";
import type { Size } from "@/utils/geometry";

import CardFace from "./CardFace";

type Props = {
  text: string;
  categoryName: string | null;
  caption: string;
  appearance: CardAppearance;
  /** The space that the card is laid out in before it is scaled to fill the parent. */
  stageSize: Size;
};

/** A scaled copy of the card, so its line breaks are those of the full-size card. */
export default function CardPreview({ stageSize, ...faceProps }: Props): ReactElement {
  const [size, handleLayout] = useElementSize();
  const { text, appearance } = faceProps;
  const fullSize = getCardLayout(text, { ...appearance, cardScale: 1 }, stageSize);
  const scale = size ? Math.min(size.width / fullSize.width, size.height / fullSize.height) : 0;
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.preview}>
      <View style={[styles.card, { transform: [{ scale }] }]}>
        <CardFace {...faceProps} layout={getCardLayout(text, appearance, stageSize)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  card: { position: "absolute" },
});
