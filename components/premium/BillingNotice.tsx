import type { ComponentProps, ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import type { BillingOutcome } from "@/domain/premium/billingOutcome";

type NoticeContent = Pick<ComponentProps<typeof Notice>, "tone" | "title" | "message">;

function getNoticeContent(outcome: BillingOutcome): NoticeContent | null {
  switch (outcome.type) {
    // A cancellation changes nothing, and PendingPurchaseNotice follows a pending purchase.
    case "cancelled":
    case "pending":
      return null;
    case "purchased":
      return { tone: "success", message: `You’re now on the ${outcome.planId} plan.` };
    case "deferred":
      return {
        tone: "success",
        message: `Your plan changes to ${outcome.planId} when the period you paid for ends.`,
      };
    case "restored":
      return { tone: "success", message: "Your purchase is restored." };
    case "nothingToRestore":
      return { tone: "info", message: "No purchases found for this store account" };
    case "offline":
      return {
        tone: "error",
        title: "No internet connection",
        message: "Connect and try again. Nothing changed.",
      };
    case "unavailable":
      return {
        tone: "error",
        title: "The store isn’t available",
        message: "Check that you’re signed in to it, then try again.",
      };
    case "timeout":
      return {
        tone: "warning",
        title: "The store hasn’t answered",
        message: "If you’ve already paid, Premium unlocks as soon as it does.",
      };
    case "failed":
      return {
        tone: "error",
        title: "That didn’t go through",
        message: outcome.storeMessage || "The store gave no reason. Please try again.",
      };
  }
}

type Props = { outcome: BillingOutcome };

export default function BillingNotice({ outcome }: Props): ReactElement | null {
  const content = getNoticeContent(outcome);
  return content && <Notice {...content} />;
}
