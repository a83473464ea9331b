const PACKAGE_NAMES: Record<string, string> = {
  NotoSans: "noto-sans",
  Fraunces: "fraunces",
  Lora: "lora",
  PlayfairDisplay: "playfair-display",
  EBGaramond: "eb-garamond",
};

/** Returns the path of the font file for a `FONT_FAMILIES` value such as "Lora_400Regular". */
export function getFontFilePath(fontFamily: string): string {
  const [typeface = "", ...styleParts] = fontFamily.split("_");
  const packageName = `@expo-google-fonts/${PACKAGE_NAMES[typeface]}`;
  return require.resolve(`${packageName}/${styleParts.join("_")}/${fontFamily}.ttf`);
}
