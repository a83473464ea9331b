import { type CardStyle, DEFAULT_CARD_APPEARANCE } from "@/domain/card/cardStyle";
import {
  type CloudSettings,
  cloudSettingsSchema,
  DEFAULT_CLOUD_SETTINGS,
} from "@/domain/cloud/cloudSettings";
import { type ProgramProgress, programProgressSchema } from "@/domain/programs/programProgress";
import { comparePresets, type SavedPreset } from "@/domain/widgets/savedPreset";
import { isDefaultWidgetConfig, type WidgetConfig } from "@/domain/widgets/widgetConfig";

import { indexById } from "./mergeTally";

/** Selecting a card is not a change of style, and the local selection always stays. */
export function mergeCardStyle(local: CardStyle, incoming: CardStyle): CardStyle {
  const isDefault = Object.entries(DEFAULT_CARD_APPEARANCE).every(
    ([field, value]) => local[field as keyof CardStyle] === value,
  );
  const { currentIndex, selectedAffirmationId, selectedDate } = local;
  return isDefault ? { ...incoming, currentIndex, selectedAffirmationId, selectedDate } : local;
}

/** Parsing puts the keys in schema order. */
function serializeCloudSettings(settings: CloudSettings): string {
  return JSON.stringify(cloudSettingsSchema.parse(settings));
}

export function mergeCloudSettings(local: CloudSettings, incoming: CloudSettings): CloudSettings {
  const isDefault =
    serializeCloudSettings(local) === serializeCloudSettings(DEFAULT_CLOUD_SETTINGS);
  return isDefault ? incoming : local;
}

export function mergeWidgetConfigs(
  local: readonly WidgetConfig[],
  incoming: readonly WidgetConfig[],
): WidgetConfig[] {
  const merged = indexById(local);
  for (const config of incoming) {
    const current = merged.get(config.id);
    if (!current || isDefaultWidgetConfig(current)) merged.set(config.id, config);
  }
  return [...merged.values()];
}

export function mergeWidgetPresets(
  local: readonly SavedPreset[],
  incoming: readonly SavedPreset[],
): SavedPreset[] {
  const localById = indexById(local);
  return [...local, ...incoming.filter(({ id }) => !localById.has(id))].sort(comparePresets);
}

function uniteProgress(local: ProgramProgress, incoming: ProgramProgress): ProgramProgress {
  const hasEarlierStart = Date.parse(incoming.startedAt) < Date.parse(local.startedAt);
  const hasLaterSession = Date.parse(incoming.lastSessionAt) > Date.parse(local.lastSessionAt);
  return programProgressSchema.parse({
    ...local,
    completedStepIds: [...new Set([...local.completedStepIds, ...incoming.completedStepIds])],
    runNumber: Math.max(local.runNumber, incoming.runNumber),
    startedAt: (hasEarlierStart ? incoming : local).startedAt,
    lastSessionAt: (hasLaterSession ? incoming : local).lastSessionAt,
  });
}

export function mergeProgramProgress(
  local: readonly ProgramProgress[],
  incoming: readonly ProgramProgress[],
): ProgramProgress[] {
  const merged = new Map(local.map((progress) => [progress.programId, progress]));
  for (const progress of incoming) {
    const current = merged.get(progress.programId);
    merged.set(progress.programId, current ? uniteProgress(current, progress) : progress);
  }
  return [...merged.values()];
}
