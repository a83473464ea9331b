import { createStore } from "zustand/vanilla";

/** The choices of the dev menu. The first value of each is its default. */
export const DEV_OPTIONS = {
  billingOutcome: ["success", "cancel", "fail", "offline", "empty", "pending"],
  billingDelayMs: ["600", "0", "3000", "600000"],
  missingProduct: ["none", "monthly", "yearly", "lifetime"],
  ownedPlan: ["none", "monthly", "yearly", "lifetime"],
  platform: ["ios", "android"],
  widgetSync: ["success", "slow", "fail"],
  photoAccess: ["granted", "denied"],
  photoCopy: ["success", "slow", "fail"],
  storageReads: ["success", "fail", "failJournal"],
  storageWrites: ["success", "fail"],
  clockOffsetHours: ["0", "1", "24", "192", "960", "9600"],
} as const;

export type DevSettings = {
  [Name in keyof typeof DEV_OPTIONS]: (typeof DEV_OPTIONS)[Name][number];
};

const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(DEV_OPTIONS).map(([name, values]) => [name, values[0]]),
) as DevSettings;

export const devSettings = createStore<DevSettings>(() => DEFAULT_SETTINGS);
