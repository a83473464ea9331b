import { createContext, use } from "react";
import { useStore } from "zustand";

import type { AppState } from "@/state/appState";
import type { AppStore } from "@/state/appStore";

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store itself, for code that reads or subscribes without rendering. */
export function useStoreApi(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error("useStoreApi was called outside StoreContext");
  return store;
}

export function useAppStore<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useStoreApi(), selector);
}
