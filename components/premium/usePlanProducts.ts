import { useEffect, useState } from "react";

import { useAppStore } from "@/contexts/StoreContext";
import type { ProductQueryResult } from "@/state/premiumSlice";

interface PlanProductQuery {
  /** Null while the query runs. */
  result: ProductQueryResult | null;
  retryQuery: () => void;
}

export function usePlanProducts(): PlanProductQuery {
  const queryPlanProducts = useAppStore((state) => state.queryPlanProducts);
  const [result, setResult] = useState<ProductQueryResult | null>(null);

  useEffect(() => {
    if (result === null) void queryPlanProducts().then(setResult);
  }, [queryPlanProducts, result]);

  return { result, retryQuery: () => setResult(null) };
}
