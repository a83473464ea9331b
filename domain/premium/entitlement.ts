import { z } from "zod";

import { OFFLINE_TRUST_MS } from "@/constants/premium";
import { dateTimeSchema } from "@/domain/fieldSchemas";

import { addBillingPeriod, PLAN_IDS } from "./plan";

export const entitlementSchema = z.object({
  status: z.enum(["free", ...PLAN_IDS]),
  expiresAt: dateTimeSchema.nullable(),
  lastVerifiedAt: dateTimeSchema,
  transactionId: z.string(),
  /** True when `expiresAt` is not the store's own date. Such a date is never displayed. */
  isExpiryEstimated: z.boolean().default(false),
  /** True while any subscription of the account renews, also beside a lifetime purchase. */
  isAutoRenewing: z.boolean().default(false),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  status: "free",
  expiresAt: null,
  lastVerifiedAt: new Date(0).toISOString(),
  transactionId: "",
  isExpiryEstimated: false,
  isAutoRenewing: false,
};

/** Decides whether premium is active. A `now` before `lastVerifiedAt` counts as that time. */
export function isPremiumActive(entitlement: Entitlement, now: Date): boolean {
  const { status, expiresAt, lastVerifiedAt } = entitlement;
  if (status === "lifetime") return true;
  if (status === "free" || expiresAt === null) return false;
  const evaluationTime = Math.max(now.getTime(), Date.parse(lastVerifiedAt));
  return evaluationTime <= Date.parse(expiresAt) + OFFLINE_TRUST_MS;
}

/**
 * Returns the time after which widgets fall back to the free design: null for lifetime, and the
 * epoch for free. The app sees a renewal only when it runs, so auto-renew adds one billing period.
 */
export function getPremiumUntil({ status, expiresAt, isAutoRenewing }: Entitlement): Date | null {
  if (status === "lifetime") return null;
  if (status === "free" || expiresAt === null) return new Date(0);
  const periodEnd = new Date(expiresAt);
  const coverageEnd = isAutoRenewing ? addBillingPeriod(periodEnd, status) : periodEnd;
  return new Date(coverageEnd.getTime() + OFFLINE_TRUST_MS);
}
