import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { RowActionHandler } from "@/hooks/useRowActions";
import { playLightHaptic } from "@/utils/haptics";

import AffirmationSummary from "./AffirmationSummary";
import FavoriteButton from "./FavoriteButton";

type Props = {
  affirmation: Affirmation;
  query: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isRevealed: boolean;
  isDisabled: boolean;
  onAction: RowActionHandler;
};

export default function AffirmationRow({
  affirmation,
  query,
  isSelected,
  isRevealed,
  isDisabled,
  onAction,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isSelecting = isSelected !== undefined;
  const rowColors = {
    backgroundColor: isSelected || isRevealed ? colors.accentBackground : colors.background,
    borderBottomColor: colors.borderColor,
  };

  function handleLongPress(): void {
    playLightHaptic();
    onAction("select", affirmation);
  }

  return (
    <View style={[styles.row, rowColors]}>
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        label={affirmation.text}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onAction(isSelecting ? "select" : "edit", affirmation)}
        onLongPress={handleLongPress}
        style={[styles.body, isSelecting && styles.fullWidth]}
      >
        {isSelecting && (
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={isSelected ? "primaryColor" : "iconColor"}
          />
        )}
        <AffirmationSummary affirmation={affirmation} query={query} />
        {isSelecting && affirmation.isFavorite && <Icon name="star" color="favoriteColor" />}
      </Touchable>
      {!isSelecting && (
        <>
          <FavoriteButton affirmation={affirmation} isDisabled={isDisabled} />
          <Touchable
            label={`Options for ${affirmation.text}`}
            disabled={isDisabled}
            onPress={() => onAction("openMenu", affirmation)}
            style={styles.menuButton}
          >
            <Icon name="ellipsis-vertical" size={16} color="iconColor" />
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: StyleSheet.hairlineWidth },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.screen,
    paddingVertical: 14,
  },
  fullWidth: { paddingRight: SPACING.screen },
  menuButton: {
    justifyContent: "center",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
  },
});
