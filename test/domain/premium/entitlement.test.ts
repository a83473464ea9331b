import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  getPremiumUntil,
  isPremiumActive,
} from "@/domain/premium/entitlement";

const YEARLY = entitlementSchema.parse({
  status: "yearly",
  expiresAt: "2027-03-01T12:00:00.000Z",
  lastVerifiedAt: "2027-01-11T12:00:00.000Z",
  transactionId: "1001",
});
const LIFETIME = { ...YEARLY, status: "lifetime", expiresAt: null };

beforeEach(() => setTimeZone("UTC"));

describe("isPremiumActive", () => {
  test("returns true exactly 7 days after expiresAt", () => {
    expect(isPremiumActive(YEARLY, new Date("2027-03-08T12:00:00.000Z"))).toBe(true);
  });

  test("returns false 1 ms later", () => {
    expect(isPremiumActive(YEARLY, new Date("2027-03-08T12:00:00.001Z"))).toBe(false);
  });

  test("returns true for lifetime 50 years after lastVerifiedAt", () => {
    expect(isPremiumActive(LIFETIME, new Date("2077-01-11"))).toBe(true);
  });

  test("returns false for the free entitlement", () => {
    expect(isPremiumActive(FREE_ENTITLEMENT, new Date("2027-01-11"))).toBe(false);
  });

  test("returns false for a subscription without expiresAt", () => {
    expect(isPremiumActive({ ...YEARLY, expiresAt: null }, new Date("2027-01-11"))).toBe(false);
  });

  test("evaluates at lastVerifiedAt when now is earlier", () => {
    const lapsed = { ...YEARLY, lastVerifiedAt: "2027-04-01T00:00:00.000Z" };
    expect(isPremiumActive(lapsed, new Date("2027-02-01"))).toBe(false);
  });
});

describe("getPremiumUntil", () => {
  test("returns 7 days after expiresAt without auto-renew", () => {
    expect(getPremiumUntil(YEARLY)).toEqual(new Date("2027-03-08T12:00:00.000Z"));
  });

  test.each([
    ["monthly", "2027-04-08T12:00:00.000Z"],
    ["yearly", "2028-03-08T12:00:00.000Z"],
  ])("adds one %s period with auto-renew", (status, expectedTime) => {
    const entitlement = { ...YEARLY, status, isAutoRenewing: true };
    expect(getPremiumUntil(entitlement)).toEqual(new Date(expectedTime));
  });

  test("returns null for lifetime", () => {
    expect(getPremiumUntil(LIFETIME)).toBeNull();
  });

  test("returns the epoch for free", () => {
    expect(getPremiumUntil(FREE_ENTITLEMENT)).toEqual(new Date(0));
  });
});
