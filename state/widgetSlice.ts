import { COLLECTION_SECTION_NAMES, type SectionName } from "@/domain/appData";
import { getPremiumUntil, isPremiumActive } from "@/domain/premium/entitlement";
import { savedPresetSchema } from "@/domain/widgets/savedPreset";
import { buildWidgetSnapshot } from "@/domain/widgets/snapshotBuilder";
import { replaceWidgetConfigs, type WidgetConfig } from "@/domain/widgets/widgetConfig";
import type { WidgetDesign } from "@/domain/widgets/widgetDesign";

import type { AppState, SliceContext } from "./appState";
import { getLoadStatus } from "./storageSlice";

export const WIDGET_SECTION_NAMES: readonly SectionName[] = [
  ...COLLECTION_SECTION_NAMES,
  "widgetConfigs",
];

export interface WidgetSlice {
  isSyncingWidgets: boolean;
  /** The time of the last successful sync since launch. */
  widgetsSyncedAt: Date | null;
  /** The code of the bridge's rejection, if the last sync failed. */
  widgetSyncErrorCode: string | null;
  /** Writes the snapshot unless it equals the last one written. Never rejects. */
  syncWidgets(options?: { isForced: boolean }): Promise<void>;
  /** These actions resolve to whether their change is stored. */
  saveWidgetConfigs(configs: readonly WidgetConfig[]): Promise<boolean>;
  saveWidgetPreset(name: string, design: WidgetDesign): Promise<boolean>;
  deleteWidgetPreset(presetId: string): Promise<boolean>;
}

/** Before this is true, a snapshot would replace the user's widgets with empty or free ones. */
export function canSyncWidgets(state: AppState): boolean {
  return state.isEntitlementKnown && getLoadStatus(state, WIDGET_SECTION_NAMES) === "loaded";
}

function getErrorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "ERR_UNKNOWN";
}

export function createWidgetSlice({ services, getState, setState }: SliceContext): WidgetSlice {
  let writtenJson: string | null = null;
  let syncQueue = Promise.resolve();

  function serializeSnapshot(): string {
    const { affirmations, categories, widgetConfigs, entitlement } = getState();
    const now = services.clock.getNow();
    const premiumUntil = getPremiumUntil(entitlement);
    return JSON.stringify(
      buildWidgetSnapshot({
        affirmations,
        categories,
        widgetConfigs,
        isPremium: isPremiumActive(entitlement, now),
        premiumUntil: premiumUntil && Math.floor(premiumUntil.getTime() / 1000),
        supportsLockScreen: services.widgetBridge.supportsLockScreen,
        now,
      }),
    );
  }

  async function writeSnapshot(isForced: boolean): Promise<void> {
    if (!canSyncWidgets(getState())) return;
    try {
      const snapshotJson = serializeSnapshot();
      // iOS allows only about 40 to 70 widget reloads a day.
      if (isForced || snapshotJson !== writtenJson) {
        setState({ isSyncingWidgets: true, widgetSyncErrorCode: null });
        writtenJson = null;
        await services.widgetBridge.writeSnapshot(snapshotJson);
        writtenJson = snapshotJson;
      }
      setState({
        isSyncingWidgets: false,
        widgetsSyncedAt: services.clock.getNow(),
        widgetSyncErrorCode: null,
      });
    } catch (error) {
      setState({ isSyncingWidgets: false, widgetSyncErrorCode: getErrorCode(error) });
    }
  }

  return {
    isSyncingWidgets: false,
    widgetsSyncedAt: null,
    widgetSyncErrorCode: null,

    syncWidgets(options) {
      syncQueue = syncQueue.then(() => writeSnapshot(options?.isForced ?? false));
      return syncQueue;
    },

    saveWidgetConfigs(configs) {
      const { widgetConfigs, commitData } = getState();
      return commitData({ widgetConfigs: replaceWidgetConfigs(widgetConfigs, configs) });
    },

    saveWidgetPreset(name, design) {
      const { widgetPresets, commitData } = getState();
      const id = services.idGenerator.createId();
      const createdAt = services.clock.getNow().toISOString();
      const preset = savedPresetSchema.parse({ id, name, design, createdAt });
      return commitData({ widgetPresets: [...widgetPresets, preset] });
    },

    deleteWidgetPreset(presetId) {
      const { widgetPresets, commitData } = getState();
      return commitData({ widgetPresets: widgetPresets.filter(({ id }) => id !== presetId) });
    },
  };
}
