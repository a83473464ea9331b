/** Draws the light and dark images that Android's widget picker shows. */
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { FONT_FAMILIES } from "@/constants/fonts";
import { HOME_WIDGET_CORNER_RADIUS } from "@/constants/widgetMetrics";
import { BARE_SURFACE_COLORS } from "@/constants/widgetPalettes";
import { resolveSlotContents, type SlotContent } from "@/domain/widgets/rotation";

import { BUNDLED_SNAPSHOTS } from "./bundledSnapshots";
import { getChromiumOptions } from "./chromiumOptions";
import { getFontFilePath } from "./fontFiles";

const RESOURCE_DIRECTORY = "modules/widget-bridge/android/src/main/res";
const DRAWABLE_DIRECTORIES = { light: "drawable-nodpi", dark: "drawable-night-nodpi" };

function createHtml({ spec, textBlock }: SlotContent, colorScheme: "light" | "dark"): string {
  const { surface, text } = BARE_SURFACE_COLORS[colorScheme];
  const fontData = readFileSync(getFontFilePath(FONT_FAMILIES[spec.text.fontFace]), "base64");
  return `
    <style>@font-face { font-family: Sample; src: url(data:font/ttf;base64,${fontData}); }</style>
    <body style="margin:0">
      <div style="height:100vh;display:grid;place-items:center;text-align:center;
        border-radius:${HOME_WIDGET_CORNER_RADIUS}px;background:${surface};color:${text};
        font:${textBlock.fontSize}px/${spec.text.lineHeightRatio} Sample">
        ${textBlock.lines.join("<br>")}
      </div>
    </body>`;
}

async function generateWidgetPreviews(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  for (const content of resolveSlotContents(BUNDLED_SNAPSHOTS.sample, 0)) {
    if (!content.slotId.startsWith("home-")) continue;
    const fileName = `mornleaf_widget_${content.slotId.replace("home-", "")}_preview.png`;
    await page.setViewportSize(content.spec.referenceSize);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.setContent(createHtml(content, colorScheme));
      const path = `${RESOURCE_DIRECTORY}/${DRAWABLE_DIRECTORIES[colorScheme]}/${fileName}`;
      await page.screenshot({ path, omitBackground: true });
    }
  }
  await browser.close();
}

void generateWidgetPreviews();
