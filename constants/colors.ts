export const LIGHT_COLORS = {
  background: "#FFFFFF",
  groupedBackground: "#F6F7F6",
  controlBackground: "#F3F5F4",
  accentBackground: "#EAF4F4",
  /** Sheets, dialogs and groups, which lie above another surface. */
  raisedBackground: "#FFFFFF",
  selectedSegment: "#FFFFFF",
  primaryColor: "#1D4045",
  onPrimaryColor: "#FFFFFF",
  primaryText: "#181B1A",
  secondaryText: "#5F6866",
  iconColor: "#7F8987",
  borderColor: "#E2E7E6",
  favoriteColor: "#B7791F",
  searchHighlight: "#FCE9C4",
  errorColor: "#B42318",
  errorBackground: "#FDF0EE",
  backdrop: "rgba(10, 22, 23, 0.45)",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  background: "#0F1717",
  groupedBackground: "#0A1010",
  controlBackground: "#1B2626",
  accentBackground: "#17302F",
  raisedBackground: "#131D1D",
  selectedSegment: "#2A3736",
  primaryColor: "#9FD3CC",
  onPrimaryColor: "#0F1717",
  primaryText: "#EEF3F2",
  secondaryText: "#9FADAA",
  iconColor: "#7F8D8A",
  borderColor: "#2A3736",
  favoriteColor: "#F0C05A",
  searchHighlight: "#4A3D1A",
  errorColor: "#FF9C8F",
  errorBackground: "#35191A",
  backdrop: "rgba(0, 0, 0, 0.62)",
};

/** Text colors for surfaces that the user colors, which do not follow the theme. */
export const DARK_INK = "#1D4045";
export const LIGHT_INK = "#FFFDF8";
export const BLACK = "#000000";
export const WHITE = "#FFFFFF";

export const SHADOWS = {
  control: "0 1px 4px rgba(10, 22, 23, 0.12)",
  floating: "0 6px 16px rgba(10, 22, 23, 0.22)",
  card: "0 14px 36px rgba(10, 22, 23, 0.16)",
};

export const HUE_COLORS = ["#FF8FA3", "#FFD27A", "#8FE0B0", "#7FB8FF", "#C79BFF"];
