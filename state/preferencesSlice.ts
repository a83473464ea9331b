import type { SliceContext } from "./appState";

export interface PreferencesSlice {
  completeOnboarding(): void;
}

export function createPreferencesSlice({ getState }: SliceContext): PreferencesSlice {
  return {
    completeOnboarding() {
      const { preferences, commitData } = getState();
      void commitData({ preferences: { ...preferences, hasCompletedOnboarding: true } });
    },
  };
}
