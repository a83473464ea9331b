import { FREE_ENTITLEMENT, isPremiumActive } from "@/domain/premium/entitlement";
import { applyStoreAnswer } from "@/domain/premium/storeAnswer";

const NOW = new Date("2027-01-11T12:00:00.000Z");
const EXPIRY = "2027-02-01T12:00:00.000Z";
const AFTER_LAPSE = new Date("2027-02-20T12:00:00.000Z");

function createTransaction(planId, fields = {}) {
  const isSubscription = planId !== "lifetime";
  const expiresAt = isSubscription ? EXPIRY : null;
  return { planId, transactionId: planId, expiresAt, isAutoRenewing: isSubscription, ...fields };
}

function applyConfirmed(cached, transactions, now = NOW) {
  return applyStoreAnswer(cached, { transactions, isConfirmed: true }, now);
}

function applyUnconfirmed(cached, transactions, now = NOW) {
  return applyStoreAnswer(cached, { transactions, isConfirmed: false }, now);
}

const MONTHLY = applyConfirmed(FREE_ENTITLEMENT, [createTransaction("monthly")]);
const LIFETIME = applyConfirmed(FREE_ENTITLEMENT, [createTransaction("lifetime")]);

beforeEach(() => setTimeZone("UTC"));

describe("a confirmed answer", () => {
  test("stores the transaction with the time of verification", () => {
    expect(MONTHLY).toEqual({
      status: "monthly",
      expiresAt: EXPIRY,
      lastVerifiedAt: NOW.toISOString(),
      transactionId: "monthly",
      isExpiryEstimated: false,
      isAutoRenewing: true,
    });
  });

  test("removes a refunded lifetime purchase at once", () => {
    expect(applyConfirmed(LIFETIME, []).status).toBe("free");
  });

  test.each([
    [["monthly", "yearly"], "yearly"],
    [["lifetime", "yearly"], "lifetime"],
  ])("ranks %j as %s", (planIds, expectedStatus) => {
    const transactions = planIds.map((planId) => createTransaction(planId));
    expect(applyConfirmed(FREE_ENTITLEMENT, transactions).status).toBe(expectedStatus);
  });

  test("sets isAutoRenewing for a subscription beside a lifetime purchase", () => {
    const transactions = [createTransaction("lifetime"), createTransaction("monthly")];
    expect(applyConfirmed(FREE_ENTITLEMENT, transactions).isAutoRenewing).toBe(true);
  });

  test("estimates a missing expiry as one period from now", () => {
    const transactions = [createTransaction("yearly", { expiresAt: null })];
    expect(applyConfirmed(FREE_ENTITLEMENT, transactions)).toMatchObject({
      expiresAt: "2028-01-11T12:00:00.000Z",
      isExpiryEstimated: true,
    });
  });

  test("keeps a subscription active whose expiry passed 19 days ago", () => {
    const entitlement = applyConfirmed(MONTHLY, [createTransaction("monthly")], AFTER_LAPSE);
    expect(isPremiumActive(entitlement, AFTER_LAPSE)).toBe(true);
  });
});

describe("an unconfirmed answer", () => {
  test("keeps the cached entitlement when it is empty", () => {
    expect(applyUnconfirmed(LIFETIME, [])).toBe(LIFETIME);
  });

  test("does not replace lifetime with a subscription", () => {
    expect(applyUnconfirmed(LIFETIME, [createTransaction("yearly")])).toBe(LIFETIME);
  });

  test("grants a plan that outranks the cached one", () => {
    expect(applyUnconfirmed(MONTHLY, [createTransaction("lifetime")]).status).toBe("lifetime");
  });

  test("accepts a renewal that carries the store's own later expiry", () => {
    const renewal = createTransaction("monthly", { expiresAt: "2027-03-01T12:00:00.000Z" });
    expect(applyUnconfirmed(MONTHLY, [renewal], AFTER_LAPSE).expiresAt).toBe(renewal.expiresAt);
  });

  test.each([null, EXPIRY])("does not revive a lapsed plan with expiresAt %p", (expiresAt) => {
    const transactions = [createTransaction("monthly", { expiresAt })];
    const entitlement = applyUnconfirmed(MONTHLY, transactions, AFTER_LAPSE);
    expect(isPremiumActive(entitlement, AFTER_LAPSE)).toBe(false);
  });

  test("records a lapse, so that an earlier clock does not reactivate it", () => {
    expect(isPremiumActive(applyUnconfirmed(MONTHLY, [], AFTER_LAPSE), NOW)).toBe(false);
  });
});
