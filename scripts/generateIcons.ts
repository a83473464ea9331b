/** Draws the app icon, the adaptive icon and the splash images from the Mornleaf mark. */
import { chromium } from "@playwright/test";

import { MARK_PATH, MARK_STROKE_WIDTH, MARK_VIEW_BOX_SIZE } from "@/constants/brandMark";
import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";

import { getChromiumOptions } from "./chromiumOptions";

const IMAGE_SIZE = 1024;
const SUNRISE = "radial-gradient(90% 70% at 50% 108%, #F2BC98, #6F8F86 42%, #1D4045 85%)";
const IMAGES = [
  { name: "icon", markRatio: 0.68, color: "#FFF6E8", background: SUNRISE },
  { name: "adaptive-icon", markRatio: 0.5, color: "#FFF6E8", background: "none" },
  { name: "splash-light", markRatio: 0.8, color: LIGHT_COLORS.primaryColor, background: "none" },
  { name: "splash-dark", markRatio: 0.8, color: DARK_COLORS.primaryColor, background: "none" },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, markRatio, color, background } of IMAGES) {
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <svg width="${IMAGE_SIZE * markRatio}" viewBox="0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}">
          <path d="${MARK_PATH}" fill="none" stroke="${color}" stroke-width="${MARK_STROKE_WIDTH}"
            stroke-linecap="round" stroke-linejoin="round" />
        </svg>
      </body>`);
    const omitBackground = background === "none";
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground });
  }
  await browser.close();
}

void generateIcons();
