import { SCENERY_IDS } from "@/constants/cardAppearance";
import {
  getHeaderTextColor,
  getSceneryDrawing,
  PHOTO_SCRIM_OPACITY,
} from "@/domain/card/cardBackground";
import { getCardLayout } from "@/domain/card/cardLayout";
import { DEFAULT_CARD_APPEARANCE } from "@/domain/card/cardStyle";
import { measureText } from "@/domain/typography/textLayout";
import { mixColors } from "@/utils/color";
import { getContrastRatio, getLowestContrast } from "@/utils/contrast";

const stageSize = { width: 350, height: 480 };
const longText = "I can take one slow breath. ".repeat(10);

test("keeps the chosen text size for a short text", () => {
  expect(getCardLayout("I am calm", DEFAULT_CARD_APPEARANCE, stageSize).fontSize).toBe(31);
});

test("shrinks a long text to a size above the minimum", () => {
  const layout = getCardLayout(longText, DEFAULT_CARD_APPEARANCE, stageSize);
  expect(layout.fontSize).toBeLessThan(31);
  expect(layout.fontSize).toBeGreaterThan(16);
});

test("stops shrinking at 16 pt when the text does not fit a small card", () => {
  const appearance = { ...DEFAULT_CARD_APPEARANCE, textSize: 40, cardScale: 0.7 };
  const layout = getCardLayout(longText, appearance, { width: 320, height: 320 });
  expect(layout.fontSize).toBe(16);
});

test("narrows the text when its last line would hold one word", () => {
  const layout = getCardLayout("I can move slowly today", DEFAULT_CARD_APPEARANCE, stageSize);
  expect(layout.textWidth).toBeLessThan(
    measureText("I can move slowly", "serifA") * layout.fontSize,
  );
});

test.each(
  SCENERY_IDS.flatMap((id) => [
    [id, false],
    [id, true],
  ]),
)("header text reaches 4.5:1 on %s with isDarkMode %s", (sceneryId, isDarkMode) => {
  const upperSky = getSceneryDrawing(sceneryId, isDarkMode).skyColors.slice(0, 2);
  expect(
    getLowestContrast(getHeaderTextColor(sceneryId, isDarkMode), upperSky),
  ).toBeGreaterThanOrEqual(4.5);
});

test("header text reaches 4.5:1 on the scrim over a white photo", () => {
  const scrimColor = mixColors("#FFFFFF", "#000000", PHOTO_SCRIM_OPACITY);
  expect(
    getContrastRatio(getHeaderTextColor("photo.jpg", false), scrimColor),
  ).toBeGreaterThanOrEqual(4.5);
});
