import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { isOfferSelectable, type PlanOffer } from "@/domain/premium/planOffers";

import { getOfferDescription, PLAN_NAMES } from "./planText";

type Props = {
  offer: PlanOffer;
  isSelected: boolean;
  isPriceLoading: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

export default function PlanCard({
  offer,
  isSelected,
  isPriceLoading,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const name = PLAN_NAMES[offer.planId];
  const description = getOfferDescription(offer);
  const isSelectable = isOfferSelectable(offer);
  const price = isSelectable ? offer.displayPrice : null;
  const unselectedColor = isSelectable ? "primaryText" : "secondaryText";
  const textColor = isSelected ? "onPrimaryColor" : unselectedColor;
  return (
    <Touchable
      role="radio"
      label={[name, description, price].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled || !isSelectable}
      onPress={onSelect}
      style={[
        styles.card,
        { borderColor: colors.borderColor },
        !isSelectable && { backgroundColor: colors.controlBackground },
        isSelected && { backgroundColor: colors.primaryColor, borderColor: colors.primaryColor },
      ]}
    >
      {isSelected ? (
        <Icon name="checkmark-circle" color="onPrimaryColor" />
      ) : (
        <Icon name={isSelectable ? "ellipse-outline" : "remove"} color="iconColor" />
      )}
      <View style={styles.details}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={textColor}>
            {name}
          </AppText>
          <AppText variant="detail" color={isSelected ? "onPrimaryColor" : "secondaryText"}>
            {description}
          </AppText>
        </View>
        {isPriceLoading && isSelectable && (
          <View style={[styles.placeholder, { backgroundColor: colors.iconColor }]} />
        )}
        {price && (
          <AppText variant="bodyStrong" color={textColor} style={styles.price}>
            {price}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.group,
  },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  price: { fontSize: 18, lineHeight: 24 },
  placeholder: { width: 56, height: 18, borderRadius: RADII.pill, opacity: 0.25 },
});
