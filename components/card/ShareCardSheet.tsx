import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import { RADII } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useImageShare } from "@/hooks/useImageShare";

import CardBackground from "./CardBackground";
import CardPreview from "./CardPreview";

/** An image cannot scroll, so it uses a full-size card that holds the longest text. */
const IMAGE_STAGE_SIZE = { width: 380, height: 480 };

type Props = { text: string; onClose: () => void };

export default function ShareCardSheet({ text, onClose }: Props): ReactElement {
  const cardStyle = useAppStore((state) => state.cardStyle);
  const { viewRef, isSharing, shareImage } = useImageShare();
  return (
    <Sheet
      title="Share this card"
      closeLabel="Close"
      onClose={onClose}
      footer={
        <Button label="Share image" icon="share-outline" isBusy={isSharing} onPress={shareImage} />
      }
    >
      <View style={styles.frame}>
        <View ref={viewRef} collapsable={false} style={styles.image}>
          <CardBackground background={cardStyle.background} />
          <View style={styles.card}>
            <CardPreview
              text={text}
              categoryName={null}
              caption="Mornleaf"
              appearance={{ ...cardStyle, cardScale: 1 }}
              stageSize={IMAGE_STAGE_SIZE}
            />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.group },
  image: { width: "100%", aspectRatio: 4 / 5 },
  card: { position: "absolute", top: "11%", bottom: "15%", left: "10%", right: "10%" },
});
