import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { MISSING_PHOTO_COLORS } from "@/constants/boards";
import { SPACING } from "@/constants/spacing";

const MIN_LABELED_SIZE = 96;
const MAX_ICON_SIZE = 32;

type Props = {
  /** The shorter side of the tile, in points. */
  size: number;
};

export default function MissingPhoto({ size }: Props): ReactElement {
  const color = MISSING_PHOTO_COLORS.content;
  return (
    <View style={styles.placeholder}>
      <Icon name="image-outline" size={Math.min(size / 2, MAX_ICON_SIZE)} customColor={color} />
      {size >= MIN_LABELED_SIZE && (
        <AppText variant="caption" isCentered allowFontScaling={false} style={{ color }}>
          Photo not found
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
