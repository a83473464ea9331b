import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";
import { getContrastRatio } from "@/utils/contrast";

const SURFACES = [
  "background",
  "groupedBackground",
  "controlBackground",
  "accentBackground",
  "raisedBackground",
];

function createPairs(tokens, minimumRatio) {
  return tokens.flatMap((token) => SURFACES.map((surface) => [token, surface, minimumRatio]));
}

const PAIRS = [
  ...createPairs(["primaryText", "secondaryText", "primaryColor", "errorColor"], 4.5),
  ...createPairs(["iconColor", "favoriteColor"], 3),
  ["onPrimaryColor", "primaryColor", 4.5],
  ["primaryText", "searchHighlight", 4.5],
  ["primaryColor", "selectedSegment", 4.5],
  ["errorColor", "errorBackground", 4.5],
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("%s theme", (_name, colors) => {
  test.each(PAIRS)("%s on %s reaches %d:1", (token, surface, minimumRatio) => {
    expect(getContrastRatio(colors[token], colors[surface])).toBeGreaterThanOrEqual(minimumRatio);
  });
});
