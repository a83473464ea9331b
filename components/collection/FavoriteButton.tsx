import type { ReactElement } from "react";

import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { playLightHaptic } from "@/utils/haptics";

type Props = { affirmation: Affirmation; variant?: "plain" | "raised"; size?: number };

export default function FavoriteButton({ affirmation, variant, size }: Props): ReactElement {
  const updateAffirmations = useAppStore((state) => state.updateAffirmations);
  const { id, isFavorite } = affirmation;
  const idleColor = variant === "raised" ? "primaryColor" : "iconColor";
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      label={isFavorite ? "Remove from favorites" : "Add to favorites"}
      color={isFavorite ? "favoriteColor" : idleColor}
      variant={variant}
      size={size}
      onPress={() => {
        playLightHaptic();
        void updateAffirmations([id], { isFavorite: !isFavorite });
      }}
    />
  );
}
