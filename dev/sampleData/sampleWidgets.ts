import type { AppData } from "@/domain/appData";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { DEFAULT_WIDGET_DESIGN, type WidgetDesign } from "@/domain/widgets/widgetDesign";
import { WIDGET_PRESETS } from "@/domain/widgets/widgetPresets";

import type { SampleSize } from "./sampleSize";

const FIRST_AFFIRMATION_ID = "00000000-0000-4000-8000-000000000000";

function getPresetDesign(presetId: string): WidgetDesign {
  return WIDGET_PRESETS.find(({ id }) => id === presetId)?.design ?? DEFAULT_WIDGET_DESIGN;
}

/** The designs show with the dev setting `ownedPlan`. Without a plan they are the state after a lapse. */
export function createSampleWidgets(size: SampleSize, now: Date): Partial<AppData> {
  const name = size === "extreme" ? "Wholehearted morning wandering" : "Sunday morning";
  const design = { ...getPresetDesign("golden-hour"), layout: "horizon" as const };
  return {
    widgetConfigs: [
      createWidgetConfig("home-medium", {
        ...getPresetDesign("first-light"),
        rotateFrom: "favorites",
      }),
      createWidgetConfig("home-small", {
        ...getPresetDesign("deep-pine"),
        affirmationId: FIRST_AFFIRMATION_ID,
      }),
      createWidgetConfig("lock-small-1", { lockStyle: "frosted" }),
      createWidgetConfig("lock-small-2", { lockStyle: "frosted", textSize: "m" }),
      createWidgetConfig("lock-small-3", { lockStyle: "outline", isItalic: true }),
      createWidgetConfig("lock-small-4", { lockStyle: "emblem", glyph: "lotus" }),
      createWidgetConfig("lock-rect", { lockStyle: "emblem", glyph: "sunrise" }),
    ],
    widgetPresets: [{ id: "preset-0", name, design, createdAt: now.toISOString() }],
  };
}
