import type { Affirmation } from "@/domain/collection/affirmation";
import type { WidgetConfig, WidgetConfigChanges } from "@/domain/widgets/widgetConfig";

export type PreviewMode = "color" | "tinted" | "longest" | "hours";

export interface PanelProps {
  config: WidgetConfig;
  /** The text of the preview, for thumbnails. Undefined for an empty collection. */
  affirmation: Affirmation | undefined;
  /** The width inside the panel's padding. */
  width: number;
  onChange: (changes: WidgetConfigChanges) => void;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
