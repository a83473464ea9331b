import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import { useIsPremium } from "@/hooks/useIsPremium";
import type { PremiumDestination } from "@/hooks/usePremiumNavigation";

/**
 * Leaves the Paywall once premium is active: for `destination`, or else for the previous screen.
 * A premium user who opened it without a `destination` stays, to change plans.
 */
export function usePaywallExit(destination: PremiumDestination | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const [wasPremiumOnOpen] = useState(isPremium);
  const showToast = useAppStore((state) => state.showToast);

  useEffect(() => {
    if (!isPremium || !isFocused) return;
    if (!wasPremiumOnOpen) showToast({ message: "Premium is unlocked" });
    if (destination) {
      navigation.dispatch(StackActions.replace(destination.name, destination.params));
    } else if (!wasPremiumOnOpen) {
      navigation.goBack();
    }
  }, [destination, isFocused, isPremium, navigation, showToast, wasPremiumOnOpen]);
}
