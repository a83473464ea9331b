import { CLOUD_SKIES, type CloudTheme, SKY_GLOWS } from "@/constants/cloudSkies";
import { mixColors } from "@/utils/color";

export function getDefaultTextColor(theme: CloudTheme): string {
  return CLOUD_SKIES[theme].textPresets[0].color;
}

/**
 * Samples every part of a sky that text can lie on: each gradient stop and midpoint, both bare
 * and under all glows at once, and the stars.
 */
export function listSkyColors(theme: CloudTheme): string[] {
  const { gradientColors, glowColor, glowOpacity, starColor } = CLOUD_SKIES[theme];
  const maxGlowOpacity = 1 - (1 - glowOpacity) ** SKY_GLOWS.length;
  const bareColors = gradientColors.flatMap((color, index) => {
    const nextColor = gradientColors[index + 1];
    return nextColor ? [color, mixColors(color, nextColor, 0.5)] : [color];
  });
  const glowingColors = bareColors.map((color) => mixColors(color, glowColor, maxGlowOpacity));
  return [...bareColors, ...glowingColors, ...(starColor ? [starColor] : [])];
}
