import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { BLACK, DARK_INK, LIGHT_INK, WHITE } from "@/constants/colors";
import { MIN_TEXT_CONTRAST } from "@/constants/limits";

import { mixColors } from "./color";

extend([a11yPlugin]);

const MIX_STEP_COUNT = 50;

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(color: string, background: string): number {
  return colord(color).contrast(background);
}

export function getLowestContrast(color: string, backgrounds: readonly string[]): number {
  return Math.min(...backgrounds.map((background) => getContrastRatio(color, background)));
}

export function isReadable(color: string, backgrounds: readonly string[]): boolean {
  return backgrounds.every(
    (background) => getContrastRatio(color, background) >= MIN_TEXT_CONTRAST,
  );
}

/**
 * Returns the closest darker or lighter version of `color` that is readable on all
 * `backgrounds`, or null when neither direction reaches `MIN_TEXT_CONTRAST`.
 */
export function findNearestReadableColor(
  color: string,
  backgrounds: readonly string[],
): string | null {
  for (let step = 0; step <= MIX_STEP_COUNT; step += 1) {
    const readableColor = [BLACK, WHITE]
      .map((target) => mixColors(color, target, step / MIX_STEP_COUNT))
      .find((candidate) => isReadable(candidate, backgrounds));
    if (readableColor) return readableColor;
  }
  return null;
}

/** Returns the light or dark ink that contrasts more, adjusted until it is readable if possible. */
export function getReadableTextColor(backgrounds: readonly string[]): string {
  const isDarkInkBetter =
    getLowestContrast(DARK_INK, backgrounds) >= getLowestContrast(LIGHT_INK, backgrounds);
  const ink = isDarkInkBetter ? DARK_INK : LIGHT_INK;
  return findNearestReadableColor(ink, backgrounds) ?? ink;
}
