import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";

type Props = { onManageSubscription: () => void };

/** For a user who has or has selected the lifetime plan. Shows while a subscription renews. */
export default function SubscriptionOverlapNotice({
  onManageSubscription,
}: Props): ReactElement | null {
  const isAutoRenewing = useAppStore((state) => state.entitlement.isAutoRenewing);
  if (!isAutoRenewing) return null;
  return (
    <Notice
      tone="warning"
      message="Lifetime doesn’t cancel your subscription. Cancel it in the store so you aren’t charged again."
      action={{ label: "Open subscriptions", onPress: onManageSubscription }}
    />
  );
}
