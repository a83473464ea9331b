import { MAX_WIDGET_COLOR_COUNT } from "@/constants/widgetLimits";
import { BLACK, WHITE } from "@/constants/colors";
import { isDarkColor, mixColors } from "@/utils/color";

import type { WidgetDesign } from "./widgetDesign";

type DesignChanges = Partial<WidgetDesign>;

/** A palette resets the text color, which was chosen for other colors, and needs a colored surface. */
export function applyPalette({ surface }: WidgetDesign, colors: readonly string[]): DesignChanges {
  return {
    colors: [...colors],
    textColor: null,
    surface: surface === "bare" ? "gradient" : surface,
  };
}

export function replaceColor(
  { colors }: WidgetDesign,
  colorIndex: number,
  color: string,
): DesignChanges {
  return { colors: colors.map((current, index) => (index === colorIndex ? color : current)) };
}

/** The new color is a shade of the last one that is closer to the middle, so that it is visible. */
export function appendColor({ colors }: WidgetDesign): DesignChanges {
  const lastColor = colors.at(-1) ?? WHITE;
  const shade = mixColors(lastColor, isDarkColor(lastColor) ? WHITE : BLACK, 0.14);
  return { colors: [...colors, shade].slice(0, MAX_WIDGET_COLOR_COUNT) };
}

export function removeColor({ colors }: WidgetDesign, colorIndex: number): DesignChanges {
  return colors.length > 1 ? { colors: colors.filter((_, index) => index !== colorIndex) } : {};
}
