import type { ReactElement } from "react";

import IconButton from "@/components/ui/IconButton";
import type { Affirmation } from "@/domain/collection/affirmation";
import { useFavoriteToggle } from "@/hooks/useFavoriteToggle";

type Props = {
  affirmation: Affirmation;
  variant?: "plain" | "raised";
  size?: number;
  isDisabled?: boolean;
};

export default function FavoriteButton({
  affirmation,
  variant,
  size,
  isDisabled,
}: Props): ReactElement {
  const toggleFavorite = useFavoriteToggle(affirmation);
  const { isFavorite } = affirmation;
  const idleColor = variant === "raised" ? "primaryColor" : "iconColor";
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      label={isFavorite ? "Remove from favorites" : "Add to favorites"}
      color={isFavorite ? "favoriteColor" : idleColor}
      variant={variant}
      size={size}
      isDisabled={isDisabled}
      onPress={toggleFavorite}
    />
  );
}
