import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";
import { RADII, SIZES, SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { COLLECTION_SECTION_NAMES } from "@/domain/appData";
import type { Program } from "@/domain/programs/program";
import { useProgramTint } from "@/hooks/useProgramTint";
import { getLoadStatus } from "@/state/storageSlice";
import { playLightHaptic } from "@/utils/haptics";

type Props = { program: Program; text: string };

/** The affirmation of a step, with a button that adds it to the collection once. */
export default function StepAffirmation({ program, text }: Props): ReactElement {
  const tintColor = useProgramTint(program);
  const affirmations = useAppStore((state) => state.affirmations);
  const isCollectionLoaded = useAppStore(
    (state) => getLoadStatus(state, COLLECTION_SECTION_NAMES) === "loaded",
  );
  const addAffirmation = useAppStore((state) => state.addAffirmation);
  const showToast = useAppStore((state) => state.showToast);
  // Program text has no accented letters, so equality needs no normalization.
  const isInCollection = affirmations.some((affirmation) => affirmation.text === text);

  async function addToCollection(): Promise<void> {
    playLightHaptic();
    const isStored = await addAffirmation({ text, categoryId: null });
    if (isStored) showToast({ message: "Added to your collection" });
  }

  return (
    <View style={[styles.card, { backgroundColor: tintColor }]}>
      <AppText variant="userText" style={styles.text}>
        {text}
      </AppText>
      {isInCollection ? (
        <View accessible role="img" aria-label="In your collection" style={styles.addedMark}>
          <Icon name="checkmark-circle" size={28} />
        </View>
      ) : (
        <IconButton
          icon="add"
          label={`Add to collection: ${text}`}
          variant="raised"
          isDisabled={!isCollectionLoaded}
          onPress={addToCollection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.group,
  },
  text: { flex: 1 },
  addedMark: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
});
