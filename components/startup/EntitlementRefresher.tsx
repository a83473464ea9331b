import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import { useAppActivity } from "@/hooks/useAppActivity";

/** Refreshes the entitlement at launch, on a store event and on foreground: expiry has no event. */
export default function EntitlementRefresher(): null {
  const { billing } = useServices();
  const refreshEntitlement = useAppStore((state) => state.refreshEntitlement);

  useEffect(() => {
    void refreshEntitlement();
    return billing.addChangeListener(() => void refreshEntitlement());
  }, [billing, refreshEntitlement]);

  useAppActivity((isActive) => {
    if (isActive) void refreshEntitlement();
  });

  return null;
}
