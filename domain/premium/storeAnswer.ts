import { type Entitlement, FREE_ENTITLEMENT, isPremiumActive } from "./entitlement";
import { addBillingPeriod, getPlanRank, type PlanId } from "./plan";

/** A paid and verified purchase that the store counts as current. */
export interface PlanTransaction {
  planId: PlanId;
  transactionId: string;
  /** Null for lifetime, and on Google Play, which tells the app no expiry date. */
  expiresAt: string | null;
  isAutoRenewing: boolean;
}

export interface StoreAnswer {
  transactions: readonly PlanTransaction[];
  /** False when `transactions` may be stale or incomplete, as it is offline. */
  isConfirmed: boolean;
}

type Expiry = Pick<Entitlement, "expiresAt" | "isExpiryEstimated">;

function getExpiry(
  { planId, expiresAt }: PlanTransaction,
  isConfirmed: boolean,
  now: Date,
): Expiry {
  if (planId === "lifetime") return { expiresAt: null, isExpiryEstimated: false };
  if (expiresAt === null) {
    return { expiresAt: addBillingPeriod(now, planId).toISOString(), isExpiryEstimated: true };
  }
  // A confirmed subscription with a past date is in the store's billing grace period.
  if (isConfirmed && new Date(expiresAt) < now) {
    return { expiresAt: now.toISOString(), isExpiryEstimated: true };
  }
  return { expiresAt, isExpiryEstimated: false };
}

function createEntitlement({ transactions, isConfirmed }: StoreAnswer, now: Date): Entitlement {
  const lastVerifiedAt = now.toISOString();
  const [transaction] = [...transactions].sort(
    (first, second) => getPlanRank(second.planId) - getPlanRank(first.planId),
  );
  if (!transaction) return { ...FREE_ENTITLEMENT, lastVerifiedAt };
  return {
    status: transaction.planId,
    ...getExpiry(transaction, isConfirmed, now),
    lastVerifiedAt,
    transactionId: transaction.transactionId,
    isAutoRenewing: transactions.some(({ isAutoRenewing }) => isAutoRenewing),
  };
}

/** An estimated expiry is no renewal: a stale answer would extend it for ever. */
function isUpgradeOrRenewal(reported: Entitlement, cached: Entitlement): boolean {
  if (getPlanRank(reported.status) > getPlanRank(cached.status)) return true;
  if (reported.isExpiryEstimated || !reported.expiresAt || !cached.expiresAt) return false;
  return new Date(reported.expiresAt) > new Date(cached.expiresAt);
}

/** Advances `lastVerifiedAt` past a lapse, so that setting the clock back does not undo it. */
function recordLapse(cached: Entitlement, now: Date): Entitlement {
  const wasActive = isPremiumActive(cached, new Date(cached.lastVerifiedAt));
  const hasLapsed = wasActive && !isPremiumActive(cached, now);
  return hasLapsed ? { ...cached, lastVerifiedAt: now.toISOString() } : cached;
}

/** A confirmed `answer` replaces `cached`. An unconfirmed one can only add to it. */
export function applyStoreAnswer(cached: Entitlement, answer: StoreAnswer, now: Date): Entitlement {
  const reported = createEntitlement(answer, now);
  if (answer.isConfirmed || isUpgradeOrRenewal(reported, cached)) return reported;
  return recordLapse(cached, now);
}
