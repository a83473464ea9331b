/** Font family names by face. Each name is also the base name of its bundled file. */
export const FONT_FAMILIES = {
  sansRegular: "NotoSans_400Regular",
  sansMedium: "NotoSans_500Medium",
  sansSemibold: "NotoSans_600SemiBold",
  serifA: "Fraunces_400Regular",
  serifB: "Lora_400Regular",
  serifC: "PlayfairDisplay_400Regular",
  serifD: "EBGaramond_400Regular",
  serifAItalic: "Fraunces_400Regular_Italic",
  serifBItalic: "Lora_400Regular_Italic",
  serifCItalic: "PlayfairDisplay_400Regular_Italic",
  serifDItalic: "EBGaramond_400Regular_Italic",
} as const;

export type FontFace = keyof typeof FONT_FAMILIES;

export const SERIF_FONTS = ["serifA", "serifB", "serifC", "serifD"] as const;

export type SerifFont = (typeof SERIF_FONTS)[number];

export const SERIF_FONT_LABELS: Record<SerifFont, string> = {
  serifA: "Fraunces",
  serifB: "Lora",
  serifC: "Playfair",
  serifD: "Garamond",
};
