import { useAppStore } from "@/contexts/StoreContext";
import { isPremiumActive } from "@/domain/premium/entitlement";

import { useCurrentTime } from "./useCurrentTime";

export function useIsPremium(): boolean {
  const now = useCurrentTime();
  return useAppStore((state) => isPremiumActive(state.entitlement, now));
}
