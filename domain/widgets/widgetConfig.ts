import { z } from "zod";

import { idSchema } from "@/domain/fieldSchemas";

import { DEFAULT_WIDGET_DESIGN, isSameDesign, widgetDesignSchema } from "./widgetDesign";
import { WIDGET_KINDS, WIDGET_SLOT_IDS, WIDGET_SLOTS, type WidgetSlotId } from "./widgetSlots";

/** A slot without a stored config uses its default. */
export const widgetConfigSchema = widgetDesignSchema
  .extend({
    id: z.enum(WIDGET_SLOT_IDS),
    kind: z.enum(WIDGET_KINDS),
    slot: z.int(),
    /** The pinned affirmation, or null to rotate. */
    affirmationId: idSchema.nullable(),
    /** "all", "favorites" or a category id. */
    rotateFrom: idSchema,
    /** True when the slot or its design takes effect only with premium. */
    premiumOnly: z.boolean(),
  })
  .refine(
    ({ id, kind, slot }) => WIDGET_SLOTS[id].kind === kind && WIDGET_SLOTS[id].slot === slot,
    {
      error: "Invalid kind or slot: expected the values of the slot that id names",
    },
  );

export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

export type WidgetConfigChanges = Partial<
  Omit<WidgetConfig, "id" | "kind" | "slot" | "premiumOnly">
>;

/** Returns the default config of `slotId` with `changes` applied. */
export function createWidgetConfig(
  slotId: WidgetSlotId,
  changes: WidgetConfigChanges = {},
): WidgetConfig {
  const { kind, slot, freeSourceSlotId } = WIDGET_SLOTS[slotId];
  const fields = { ...DEFAULT_WIDGET_DESIGN, affirmationId: null, rotateFrom: "all", ...changes };
  const premiumOnly = freeSourceSlotId === null || !isSameDesign(fields, DEFAULT_WIDGET_DESIGN);
  return widgetConfigSchema.parse({ ...fields, id: slotId, kind, slot, premiumOnly });
}

export function isDefaultWidgetConfig(config: WidgetConfig): boolean {
  return isSameConfig(config, createWidgetConfig(config.id));
}

export function getSavedConfig(
  configs: readonly WidgetConfig[],
  slotId: WidgetSlotId,
): WidgetConfig {
  return configs.find(({ id }) => id === slotId) ?? createWidgetConfig(slotId);
}

/** Returns the config that `slotId` is drawn with, or null if the slot is locked. */
export function getEffectiveConfig(
  configs: readonly WidgetConfig[],
  slotId: WidgetSlotId,
  isPremium: boolean,
): WidgetConfig | null {
  if (isPremium) return getSavedConfig(configs, slotId);
  const { freeSourceSlotId } = WIDGET_SLOTS[slotId];
  if (freeSourceSlotId === null) return null;
  const { affirmationId, rotateFrom } = getSavedConfig(configs, freeSourceSlotId);
  return createWidgetConfig(slotId, { affirmationId, rotateFrom });
}

export function changeWidgetConfig(
  config: WidgetConfig,
  changes: WidgetConfigChanges,
): WidgetConfig {
  return createWidgetConfig(config.id, { ...config, ...changes });
}

export function isSameConfig(first: WidgetConfig, second: WidgetConfig): boolean {
  return (
    first.affirmationId === second.affirmationId &&
    first.rotateFrom === second.rotateFrom &&
    isSameDesign(first, second)
  );
}

/** Replaces or adds each of `replacements`. Every other record keeps its identity. */
export function replaceWidgetConfigs(
  configs: readonly WidgetConfig[],
  replacements: readonly WidgetConfig[],
): WidgetConfig[] {
  const replacedIds = replacements.map(({ id }) => id);
  return [...configs.filter(({ id }) => !replacedIds.includes(id)), ...replacements];
}
