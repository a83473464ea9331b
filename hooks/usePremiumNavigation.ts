import { CommonActions, useNavigation } from "@react-navigation/native";

import { useIsPremium } from "./useIsPremium";

type PaywallParams = NonNullable<ReactNavigation.RootParamList["Paywall"]>;
export type PremiumDestination = NonNullable<PaywallParams["destination"]>;

/** Returns `openPremiumScreen`, which opens `destination`, through the Paywall for a free user. */
export function usePremiumNavigation(): (destination: PremiumDestination) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return function openPremiumScreen(destination) {
    if (isPremium) {
      navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    } else {
      navigation.navigate("Paywall", { destination });
    }
  };
}
