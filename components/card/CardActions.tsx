import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import FavoriteButton from "@/components/collection/FavoriteButton";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/spacing";
import type { Affirmation } from "@/domain/collection/affirmation";

import ShareCardSheet from "./ShareCardSheet";

const BUTTON_SIZE = 50;

type Props = { affirmation: Affirmation; onCustomize: () => void };

export default function CardActions({ affirmation, onCustomize }: Props): ReactElement {
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <View style={styles.actions}>
      <FavoriteButton affirmation={affirmation} variant="raised" size={BUTTON_SIZE} />
      <IconButton
        icon="create-outline"
        label="Write about this card"
        variant="raised"
        size={BUTTON_SIZE}
        onPress={() => navigation.navigate("JournalEntry", { affirmationText: affirmation.text })}
      />
      <IconButton
        icon="share-outline"
        label="Share card"
        variant="raised"
        size={BUTTON_SIZE}
        onPress={() => setIsSharing(true)}
      />
      <Button
        label="Customize"
        icon="color-palette-outline"
        variant="raised"
        isCompact
        onPress={onCustomize}
      />
      {isSharing && <ShareCardSheet text={affirmation.text} onClose={() => setIsSharing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.screen,
  },
});
