import { useAppStore } from "@/contexts/StoreContext";
import type { Affirmation } from "@/domain/collection/affirmation";
import { playLightHaptic } from "@/utils/haptics";

export function useFavoriteToggle({ id, isFavorite }: Affirmation): () => void {
  const updateAffirmations = useAppStore((state) => state.updateAffirmations);
  return function toggleFavorite() {
    playLightHaptic();
    void updateAffirmations([id], { isFavorite: !isFavorite });
  };
}
