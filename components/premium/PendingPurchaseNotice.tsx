import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import { useAppStore } from "@/contexts/StoreContext";

export default function PendingPurchaseNotice(): ReactElement | null {
  const pendingPlanId = useAppStore((state) => state.pendingPlanId);
  if (!pendingPlanId) return null;
  return (
    <Notice
      title="Your purchase is pending"
      message={`The ${pendingPlanId} plan starts by itself once it’s approved or paid.`}
    />
  );
}
