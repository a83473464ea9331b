import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";
import { MIN_TEXT_CONTRAST } from "@/constants/limits";
import { PROGRAM_TINTS } from "@/constants/programs";
import { getContrastRatio } from "@/utils/contrast";

describe.each(Object.entries(PROGRAM_TINTS))("the %s tint", (_name, { lightColor, darkColor }) => {
  test.each(["primaryText", "primaryColor"])("reaches 4.5:1 with %s in both themes", (token) => {
    const lightRatio = getContrastRatio(LIGHT_COLORS[token], lightColor);
    const darkRatio = getContrastRatio(DARK_COLORS[token], darkColor);
    expect(Math.min(lightRatio, darkRatio)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
