import { z } from "zod";

import { idSchema } from "@/domain/fieldSchemas";

import { WIDGET_SLOT_IDS } from "./widgetSlots";

/** A slot without a stored config uses its default. */
export const widgetConfigSchema = z.object({
  id: z.enum(WIDGET_SLOT_IDS),
  /** The pinned affirmation, or null to rotate. */
  affirmationId: idSchema.nullable(),
  /** "all", "favorites" or a category id. */
  rotateFrom: idSchema,
});

export type WidgetConfig = z.infer<typeof widgetConfigSchema>;
