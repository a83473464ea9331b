import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import Button from "@/components/ui/Button";
import { useAppStore } from "@/contexts/StoreContext";
import type { PlanId } from "@/domain/premium/plan";
import type { PlanOffer } from "@/domain/premium/planOffers";

import type { BillingRequests } from "./useBillingRequests";

type Props = {
  offer: PlanOffer;
  activePlanId: PlanId | null;
  isPriceLoading: boolean;
  requests: BillingRequests;
  onRetryPrices: () => void;
};

/** The main action for the selected `offer`. */
export default function PaywallButton({
  offer: { planId, state, displayPrice },
  activePlanId,
  isPriceLoading,
  requests,
  onRetryPrices,
}: Props): ReactElement {
  const navigation = useNavigation();
  const activeRequest = useAppStore((appState) => appState.activeBillingRequest);
  const buyPlan = (): void => requests.startPurchase(planId);

  if (activeRequest === "purchase") {
    return <Button label="Waiting for the store…" isBusy onPress={buyPlan} />;
  }
  if (activePlanId === "lifetime") {
    return <Button label="Done" onPress={() => navigation.goBack()} />;
  }
  if (state === "current") {
    return <Button label="Manage subscription" onPress={requests.openSubscriptionPage} />;
  }
  if (isPriceLoading) return <Button label="Loading prices…" isBusy onPress={onRetryPrices} />;
  if (!displayPrice) return <Button label="Retry" icon="refresh" onPress={onRetryPrices} />;

  // A declined approval sends no event, so a pending plan can be requested again.
  const purchaseVerb = activePlanId && planId !== "lifetime" ? "Switch to" : "Buy";
  const actionLabel = state === "pending" ? "Ask again" : `${purchaseVerb} ${planId}`;
  return (
    <Button
      label={`${actionLabel} · ${displayPrice}`}
      variant={state === "pending" ? "tinted" : "primary"}
      isDisabled={activeRequest === "restore"}
      onPress={buyPlan}
    />
  );
}
