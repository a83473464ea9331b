import { SCENERIES, SCENERY_SHADE, type SceneryDrawing } from "@/constants/cardAppearance";
import { WHITE } from "@/constants/colors";
import { mixColors } from "@/utils/color";
import { getReadableTextColor } from "@/utils/contrast";

import { isSceneryId } from "./cardStyle";

/** Black at this opacity gives white text 5.7:1 even over a white photo. */
export const PHOTO_SCRIM_OPACITY = 0.6;

function shadeColor(color: string): string {
  return mixColors(color, SCENERY_SHADE.color, SCENERY_SHADE.ratio);
}

/** Returns the drawing for `background`. A photo gets the night scenery, shown if it is missing. */
export function getSceneryDrawing(background: string, isDarkMode: boolean): SceneryDrawing {
  const drawing = SCENERIES[isSceneryId(background) ? background : "night"];
  if (!isDarkMode || drawing.hasStars) return drawing;
  return {
    ...drawing,
    skyColors: drawing.darkSkyColors,
    orb: { ...drawing.orb, color: mixColors(drawing.orb.color, drawing.darkSkyColors[2], 0.45) },
    layers: drawing.layers.map((layer) => ({ ...layer, color: shadeColor(layer.color) })),
  };
}

export function getHeaderTextColor(background: string, isDarkMode: boolean): string {
  if (!isSceneryId(background)) return WHITE;
  return getReadableTextColor(getSceneryDrawing(background, isDarkMode).skyColors.slice(0, 2));
}
