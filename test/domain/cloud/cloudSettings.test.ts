import { CLOUD_SKIES, CLOUD_THEMES } from "@/constants/cloudSkies";
import { selectPage, selectPreviewTexts, shuffleItems } from "@/domain/cloud/cloudOrder";
import { changeCloudTheme, DEFAULT_CLOUD_SETTINGS } from "@/domain/cloud/cloudSettings";
import { getDefaultTextColor, listSkyColors } from "@/domain/cloud/cloudSky";
import { isReadable } from "@/utils/contrast";

test.each(CLOUD_THEMES)("every text preset of %s reaches 4.5:1 on its whole sky", (theme) => {
  const unreadablePresets = CLOUD_SKIES[theme].textPresets.filter(
    ({ color }) => !isReadable(color, listSkyColors(theme)),
  );
  expect(unreadablePresets).toEqual([]);
});

describe("changeCloudTheme", () => {
  const customSettings = { ...DEFAULT_CLOUD_SETTINGS, color: "#102030" };

  test("replaces a default color with the new theme's default", () => {
    expect(changeCloudTheme(DEFAULT_CLOUD_SETTINGS, "mist").color).toBe(
      getDefaultTextColor("mist"),
    );
  });

  test("keeps a custom color that is readable on the new theme", () => {
    expect(changeCloudTheme(customSettings, "rose").color).toBe("#102030");
  });

  test("replaces a custom color that is unreadable on the new theme", () => {
    expect(changeCloudTheme(customSettings, "night").color).toBe(getDefaultTextColor("night"));
  });
});

describe("order", () => {
  const items = Array.from({ length: 50 }, (_, index) => index);

  test("shuffleItems returns a different order of the same items", () => {
    const shuffledItems = shuffleItems(items, 7);
    expect(shuffledItems).not.toEqual(items);
    expect(new Set(shuffledItems)).toEqual(new Set(items));
  });

  test("selectPage wraps around at the end", () => {
    expect(selectPage(["a", "b", "c"], 5)).toEqual(["c", "a", "b"]);
  });

  test("selectPreviewTexts prefers short texts", () => {
    const texts = ["I can move slowly and still arrive", "One", "Two", "Three"];
    expect(selectPreviewTexts(texts)).toEqual(["One", "Two", "Three"]);
  });
});
