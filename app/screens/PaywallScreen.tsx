import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import BenefitList from "@/components/premium/BenefitList";
import BillingNotice from "@/components/premium/BillingNotice";
import PaywallButton from "@/components/premium/PaywallButton";
import PaywallLayout from "@/components/premium/PaywallLayout";
import PaywallLinks from "@/components/premium/PaywallLinks";
import PendingPurchaseNotice from "@/components/premium/PendingPurchaseNotice";
import PlanCard from "@/components/premium/PlanCard";
import { getPaymentTerms } from "@/components/premium/planText";
import SubscriptionOverlapNotice from "@/components/premium/SubscriptionOverlapNotice";
import { useBillingRequests } from "@/components/premium/useBillingRequests";
import { usePaywallExit } from "@/components/premium/usePaywallExit";
import { usePlanProducts } from "@/components/premium/usePlanProducts";
import { usePremiumStatus } from "@/components/premium/usePremiumStatus";
import AppText from "@/components/ui/AppText";
import Notice from "@/components/ui/Notice";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import { useAppStore } from "@/contexts/StoreContext";
import type { PlanId } from "@/domain/premium/plan";
import { getPlanOffers, getSelectedOffer } from "@/domain/premium/planOffers";

export default function PaywallScreen({ route }: RootScreenProps<"Paywall">): ReactElement {
  const { activePlanId, description } = usePremiumStatus();
  const pendingPlanId = useAppStore((state) => state.pendingPlanId);
  const isBusy = useAppStore((state) => state.activeBillingRequest !== null);
  const { result, retryQuery } = usePlanProducts();
  const requests = useBillingRequests();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId | null>(null);
  usePaywallExit(route.params?.destination);

  const products = result?.type === "loaded" ? result.products : null;
  const offers = getPlanOffers({ products, activePlanId, pendingPlanId });
  const selectedOffer = getSelectedOffer(offers, chosenPlanId);
  const hasPriceError = result !== null && !products && selectedOffer?.state !== "current";

  function choosePlan(planId: PlanId): void {
    setChosenPlanId(planId);
    requests.clearOutcome();
  }

  const notices = (
    <>
      {selectedOffer?.planId === "lifetime" && (
        <SubscriptionOverlapNotice onManageSubscription={requests.openSubscriptionPage} />
      )}
      <PendingPurchaseNotice />
      {hasPriceError && (
        <Notice
          tone="warning"
          title="Prices aren’t available"
          message={
            result.type === "offline"
              ? "You’re offline. Connect, then tap Retry."
              : "The store didn’t answer. Please try again."
          }
        />
      )}
      {requests.outcome && <BillingNotice outcome={requests.outcome} />}
    </>
  );

  const footer = (
    <>
      {selectedOffer && (
        <View style={styles.purchase}>
          <PaywallButton
            offer={selectedOffer}
            activePlanId={activePlanId}
            isPriceLoading={result === null}
            requests={requests}
            onRetryPrices={retryQuery}
          />
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {getPaymentTerms(selectedOffer.planId, activePlanId)}
          </AppText>
        </View>
      )}
      <PaywallLinks onRestore={requests.startRestore} />
    </>
  );

  return (
    <PaywallLayout notices={notices} footer={footer}>
      <View>
        <AppText role="heading" variant="title">
          {activePlanId ? "You have Premium" : "Mornleaf Premium"}
        </AppText>
        {activePlanId && <AppText color="secondaryText">{description}</AppText>}
      </View>
      <BenefitList />
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {offers.map((offer) => (
          <PlanCard
            key={offer.planId}
            offer={offer}
            isSelected={offer === selectedOffer}
            isPriceLoading={result === null}
            isDisabled={isBusy}
            onSelect={() => choosePlan(offer.planId)}
          />
        ))}
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  purchase: { gap: SPACING.md },
});
