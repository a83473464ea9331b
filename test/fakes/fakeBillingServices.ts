export function createFakeBillingServices(_clock) {
  return { billing: {}, networkStatus: {}, secureStorage: {} };
}
