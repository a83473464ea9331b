import { useAppStore } from "@/contexts/StoreContext";
import type { Entitlement } from "@/domain/premium/entitlement";
import type { PlanId } from "@/domain/premium/plan";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useIsPremium } from "@/hooks/useIsPremium";

import { PLAN_NAMES } from "./planText";

const DATE_FORMAT: Intl.DateTimeFormatOptions = { year: "numeric", month: "long", day: "numeric" };

interface PremiumStatus {
  activePlanId: PlanId | null;
  title: string;
  description: string;
}

function describeActivePlan(entitlement: Entitlement, dateFormatter: Intl.DateTimeFormat): string {
  const { expiresAt, isExpiryEstimated, isAutoRenewing } = entitlement;
  if (expiresAt === null) return "Yours to keep. Thank you.";
  if (isExpiryEstimated) {
    return isAutoRenewing ? "Renews until you cancel." : "Ends after the period you paid for.";
  }
  const date = dateFormatter.format(new Date(expiresAt));
  return isAutoRenewing ? `Renews on ${date}.` : `Ends on ${date}.`;
}

export function usePremiumStatus(): PremiumStatus {
  const entitlement = useAppStore((state) => state.entitlement);
  const isPremium = useIsPremium();
  const dateFormatter = useDateFormatter(DATE_FORMAT);
  const { status } = entitlement;
  if (status === "free") {
    const description = "Premium adds the widget builder and every guided program.";
    return { activePlanId: null, title: "Free plan", description };
  }
  if (!isPremium) {
    const description = `Go online so the store can confirm your ${status} plan. Your designs are saved.`;
    return { activePlanId: null, title: "Premium is paused", description };
  }
  return {
    activePlanId: status,
    title: `Premium · ${PLAN_NAMES[status]}`,
    description: describeActivePlan(entitlement, dateFormatter),
  };
}
