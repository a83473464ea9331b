import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Icon from "@/components/ui/Icon";
import Swatch from "@/components/ui/Swatch";
import { SCENERIES, SCENERY_IDS } from "@/constants/cardAppearance";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import { isSceneryId } from "@/domain/card/cardStyle";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

import CardBackground from "./CardBackground";

export default function BackgroundChoices(): ReactElement {
  const { colors } = useTheme();
  const background = useAppStore((state) => state.cardStyle.background);
  const updateCardAppearance = useAppStore((state) => state.updateCardAppearance);
  const setCardPhoto = useAppStore((state) => state.setCardPhoto);
  const showToast = useAppStore((state) => state.showToast);
  const pickPhotos = usePhotoPicker();
  const [isCopying, setIsCopying] = useState(false);
  const hasPhoto = !isSceneryId(background);

  async function choosePhoto(): Promise<void> {
    const [photo] = await pickPhotos(1);
    if (!photo) return;
    setIsCopying(true);
    await setCardPhoto(photo.uri).catch(() =>
      showToast({ message: "That photo couldn’t be copied. Your phone may be out of space." }),
    );
    setIsCopying(false);
  }

  return (
    <View role="radiogroup" aria-label="Background" style={styles.choices}>
      {SCENERY_IDS.map((sceneryId) => (
        <Swatch
          key={sceneryId}
          shape="tile"
          label={SCENERIES[sceneryId].label}
          isSelected={background === sceneryId}
          onPress={() => updateCardAppearance({ background: sceneryId })}
          style={styles.tile}
        >
          <CardBackground background={sceneryId} />
        </Swatch>
      ))}
      <Swatch
        shape="tile"
        label="Your photo"
        isSelected={hasPhoto}
        onPress={choosePhoto}
        style={styles.tile}
      >
        {hasPhoto && <CardBackground background={background} />}
        {isCopying && <ActivityIndicator color={colors.primaryColor} />}
        {!hasPhoto && !isCopying && <Icon name="image-outline" size={20} />}
      </Swatch>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row" },
  tile: { flex: 1, height: 64 },
});
