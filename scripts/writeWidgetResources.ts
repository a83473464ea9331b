/** Writes the widgets' fonts and bundled snapshots to the directory in the first argument. */
import assert from "node:assert/strict";
import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { FONT_FAMILIES } from "@/constants/fonts";

import { BUNDLED_SNAPSHOTS } from "./bundledSnapshots";
import { getFontFilePath } from "./fontFiles";

const outputDirectory = process.argv[2];
assert(outputDirectory, "Expected the output directory as the first argument");
mkdirSync(outputDirectory, { recursive: true });
for (const fontFamily of Object.values(FONT_FAMILIES)) {
  copyFileSync(getFontFilePath(fontFamily), path.join(outputDirectory, `${fontFamily}.ttf`));
}
for (const [name, snapshot] of Object.entries(BUNDLED_SNAPSHOTS)) {
  writeFileSync(path.join(outputDirectory, `${name}-snapshot.json`), JSON.stringify(snapshot));
}
