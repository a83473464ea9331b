import {
  type Entitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
} from "@/domain/premium/entitlement";
import type { SecureStorage } from "@/services/secureStorage";

const ENTITLEMENT_KEY = "mornleaf.v1.entitlement";

export interface EntitlementCache {
  /** Resolves to the free entitlement if nothing is stored. Rejects an unreadable value. */
  readEntitlement(): Promise<Entitlement>;
  /** Queues the write behind earlier ones. */
  writeEntitlement(entitlement: Entitlement): void;
}

export function createEntitlementCache(secureStorage: SecureStorage): EntitlementCache {
  let lastWrite: Promise<unknown> = Promise.resolve();
  return {
    async readEntitlement() {
      const json = await secureStorage.getItem(ENTITLEMENT_KEY);
      return json === null ? FREE_ENTITLEMENT : entitlementSchema.parse(JSON.parse(json));
    },

    writeEntitlement(entitlement) {
      lastWrite = lastWrite
        .then(() => secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)))
        // The store still holds the purchase, and its next confirmed answer is written again.
        .catch(() => null);
    },
  };
}
