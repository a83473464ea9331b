import { EBGaramond_400Regular } from "@expo-google-fonts/eb-garamond/400Regular";
import { EBGaramond_400Regular_Italic } from "@expo-google-fonts/eb-garamond/400Regular_Italic";
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular";
import { Lora_400Regular_Italic } from "@expo-google-fonts/lora/400Regular_Italic";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_500Medium } from "@expo-google-fonts/noto-sans/500Medium";
import { NotoSans_600SemiBold } from "@expo-google-fonts/noto-sans/600SemiBold";
import { PlayfairDisplay_400Regular } from "@expo-google-fonts/playfair-display/400Regular";
import { PlayfairDisplay_400Regular_Italic } from "@expo-google-fonts/playfair-display/400Regular_Italic";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

const FONT_FILES = {
  NotoSans_400Regular,
  NotoSans_500Medium,
  NotoSans_600SemiBold,
  Fraunces_400Regular,
  Fraunces_400Regular_Italic,
  Lora_400Regular,
  Lora_400Regular_Italic,
  PlayfairDisplay_400Regular,
  PlayfairDisplay_400Regular_Italic,
  EBGaramond_400Regular,
  EBGaramond_400Regular_Italic,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure the system fonts are used. */
export function useBundledFonts(): boolean {
  const [isLoaded, loadError] = useFonts(FONT_FILES);
  return isLoaded || loadError !== null;
}
