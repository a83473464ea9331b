import { writeFile, mkdir } from "node:fs/promises";

import { setTextScale } from "./textScale";

const OUTPUT_DIRECTORY = "screenshots";
const SETTLE_MS = 350;
const STANDARD = { name: "light", width: 390, height: 844, colorScheme: "light", textScale: 1 };
const CONDITIONS = [
  STANDARD,
  { ...STANDARD, name: "dark", colorScheme: "dark" },
  { ...STANDARD, name: "small", width: 360, height: 640 },
  { ...STANDARD, name: "large", width: 430, height: 932, colorScheme: "dark" },
  { ...STANDARD, name: "text-200", width: 360, height: 640, textScale: 2 },
];
const selectedNames = process.env.SCREENSHOT_CONDITIONS?.split(",");

async function applyCondition(page, { width, height, colorScheme, textScale }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setTextScale(page, textScale);
  await page.waitForTimeout(SETTLE_MS);
}

async function writeSideBySide(page, images, path) {
  const sheet = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 100, height: 100 } });
  const tags = images.map(
    ({ png, width }) =>
      `<img width="${width}" src="data:image/png;base64,${png.toString("base64")}">`,
  );
  await sheet.setContent(
    `<body style="display:flex;align-items:start;gap:12px;width:max-content;margin:0;padding:12px;background:#9AA3A1">${tags.join("")}`,
  );
  await sheet.screenshot({ path, fullPage: true });
  await sheet.close();
}

/**
 * Writes the page under each condition to screenshots/<condition>/<name>.png, and all of them
 * side by side to screenshots/<name>.png. SCREENSHOT_CONDITIONS limits the conditions.
 */
export async function captureScreen(page, name) {
  const images = [];
  for (const condition of CONDITIONS.filter(({ name }) => selectedNames?.includes(name) ?? true)) {
    await applyCondition(page, condition);
    const png = await page.screenshot();
    await mkdir(`${OUTPUT_DIRECTORY}/${condition.name}`, { recursive: true });
    await writeFile(`${OUTPUT_DIRECTORY}/${condition.name}/${name}.png`, png);
    images.push({ png, width: condition.width });
  }
  await applyCondition(page, STANDARD);
  await writeSideBySide(page, images, `${OUTPUT_DIRECTORY}/${name}.png`);
}
