import type { TextStyle } from "react-native";

import { FONT_FAMILIES } from "./fonts";

const { sansRegular, sansMedium, sansSemibold, serifA, serifB } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  title: { fontFamily: serifA, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: serifA, fontSize: 24, lineHeight: 31 },
  /** The user's own words in lists and editors. */
  userText: { fontFamily: serifB, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: sansRegular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: sansMedium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: sansSemibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: sansRegular, fontSize: 14, lineHeight: 20 },
  detailMedium: { fontFamily: sansMedium, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: sansSemibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: sansRegular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: sansSemibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: sansSemibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;

/** Titles and fixed bars grow less, so that content keeps most of the screen. */
export const MAX_CHROME_FONT_SCALE = 1.3;
