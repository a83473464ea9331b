import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SHADOWS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { useAffirmationDeletion } from "@/hooks/useAffirmationDeletion";
import { playLightHaptic } from "@/utils/haptics";
import { formatNumber } from "@/utils/text";

import ActionTile from "./ActionTile";
import MoveToCategorySheet from "./MoveToCategorySheet";

type Props = {
  affirmations: readonly Affirmation[];
  /** Called when an action was applied. */
  onFinish: () => void;
};

/** The actions on the selected affirmations. It floats where the add button otherwise is. */
export default function SelectionBar({ affirmations, onFinish }: Props): ReactElement {
  const { colors } = useTheme();
  const updateAffirmations = useAppStore((state) => state.updateAffirmations);
  const showToast = useAppStore((state) => state.showToast);
  const confirmDeletion = useAffirmationDeletion();
  const [isMoving, setIsMoving] = useState(false);
  const ids = affirmations.map(({ id }) => id);
  const isEmpty = ids.length === 0;
  const areAllFavorites = !isEmpty && affirmations.every(({ isFavorite }) => isFavorite);

  async function toggleFavorites(): Promise<void> {
    playLightHaptic();
    onFinish();
    const change = areAllFavorites ? "removed from" : "added to";
    const isStored = await updateAffirmations(ids, { isFavorite: !areAllFavorites });
    if (isStored) showToast({ message: `${formatNumber(ids.length)} ${change} favorites` });
  }

  async function deleteSelection(): Promise<void> {
    if (await confirmDeletion(ids)) onFinish();
  }

  return (
    <View role="toolbar" style={[styles.bar, { backgroundColor: colors.primaryColor }]}>
      <ActionTile
        icon={areAllFavorites ? "star" : "star-outline"}
        label={areAllFavorites ? "Unfavorite" : "Favorite"}
        isDisabled={isEmpty}
        onPress={toggleFavorites}
      />
      <ActionTile
        icon="pricetag-outline"
        label="Move"
        isDisabled={isEmpty}
        onPress={() => setIsMoving(true)}
      />
      <ActionTile
        icon="trash-outline"
        label="Delete"
        isDisabled={isEmpty}
        onPress={deleteSelection}
      />
      {isMoving && (
        <MoveToCategorySheet
          affirmations={affirmations}
          onMove={onFinish}
          onClose={() => setIsMoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SPACING.screen,
    right: SPACING.screen,
    bottom: SPACING.md,
    flexDirection: "row",
    padding: SPACING.xs,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
});
