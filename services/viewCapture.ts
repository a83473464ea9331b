import type { View } from "react-native";

export interface ViewCapture {
  /** Draws `view` into a temporary PNG file and resolves to its URI. */
  captureView(view: View): Promise<string>;
}
