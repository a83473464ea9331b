/** Writes the advance widths of the bundled fonts, which domain/typography/textLayout.ts reads. */
import { create, type Font } from "fontkit";
import { readFileSync, writeFileSync } from "node:fs";

import { FONT_FAMILIES } from "@/constants/fonts";

import { getFontFilePath } from "./fontFiles";

const CODE_POINT_RANGES = [
  [0x20, 0x17f], // Basic Latin to Latin Extended-A
  [0x386, 0x3ce], // Greek
  [0x400, 0x45f], // Cyrillic
  [0x2010, 0x2026], // Dashes, quotes and the ellipsis
] as const;

function getAdvanceWidths(fontFamily: string): Record<string, number> {
  const font = create(readFileSync(getFontFilePath(fontFamily))) as Font;
  const advanceWidths: Record<string, number> = {};
  for (const [first, last] of CODE_POINT_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint += 1) {
      if (!font.hasGlyphForCodePoint(codePoint)) continue;
      const width = font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm;
      advanceWidths[String.fromCodePoint(codePoint)] = Math.ceil(width * 1000);
    }
  }
  return advanceWidths;
}

const fontMetrics = Object.fromEntries(
  Object.entries(FONT_FAMILIES).map(([face, fontFamily]) => [face, getAdvanceWidths(fontFamily)]),
);
writeFileSync("assets/data/fontMetrics.json", `${JSON.stringify(fontMetrics)}\n`);
