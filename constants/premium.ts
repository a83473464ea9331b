/** How long past `expiresAt` a cached subscription stays active without the store's confirmation. */
export const OFFLINE_TRUST_MS = 7 * 24 * 3_600_000;

export const PRODUCT_QUERY_TIMEOUT_MS = 20_000;

/** Long, because the store may ask for a password or a payment method first. */
export const STORE_DIALOG_TIMEOUT_MS = 120_000;

export const PAYWALL_SKY_COLORS = {
  light: ["#DCEBEA", "#FCE9D8"],
  dark: ["#1B3D42", "#3A3254"],
} as const;

export const PAYWALL_WIDGET_COLORS = {
  solid: { light: "#1D4045", dark: "#0F2326" },
  gradient: ["#FCE3C8", "#F4B5A6", "#D9A7C7"],
} as const;
