import { colord } from "colord";

/** Interpolates in sRGB, as gradients and alpha blending do. `ratio` 0 is `from`, 1 is `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const start = colord(from).toRgb();
  const end = colord(to).toRgb();
  return colord({
    r: start.r + (end.r - start.r) * ratio,
    g: start.g + (end.g - start.g) * ratio,
    b: start.b + (end.b - start.b) * ratio,
  })
    .toHex()
    .toUpperCase();
}

/** Returns `input` as "#RRGGBB", or null unless it is 3 or 6 hex digits with an optional "#". */
export function parseHexColor(input: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(input.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

export function isDarkColor(color: string): boolean {
  return colord(color).isDark();
}
