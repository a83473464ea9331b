/** How long past `expiresAt` a cached subscription stays active without the store's confirmation. */
export const OFFLINE_TRUST_MS = 7 * 24 * 3_600_000;

export const PRODUCT_QUERY_TIMEOUT_MS = 20_000;

/** Long, because the store may ask for a password or a payment method first. */
export const STORE_DIALOG_TIMEOUT_MS = 120_000;
