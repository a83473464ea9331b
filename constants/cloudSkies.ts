export const CLOUD_THEMES = ["dawn", "mist", "night", "rose"] as const;

export type CloudTheme = (typeof CLOUD_THEMES)[number];

export interface CloudSky {
  label: string;
  /** Evenly spaced stops, from top to bottom. */
  gradientColors: readonly [string, string, string, string];
  glowColor: string;
  /** The opacity at the center of each of `SKY_GLOWS`. */
  glowOpacity: number;
  starColor: string | null;
  /** The first preset is the theme's default. */
  textPresets: readonly [TextPreset, ...TextPreset[]];
}

interface TextPreset {
  label: string;
  color: string;
}

const PLUM = { label: "Plum", color: "#4A2C4F" };
const SLATE = { label: "Slate", color: "#24404F" };
const WINE = { label: "Wine", color: "#65223B" };
const OTHER_DARK_PRESETS = [
  { label: "Indigo", color: "#2F3478" },
  { label: "Forest", color: "#1F4A35" },
  { label: "Cocoa", color: "#5A3420" },
];

export const CLOUD_SKIES: Record<CloudTheme, CloudSky> = {
  dawn: {
    label: "Dawn",
    gradientColors: ["#E5E2F3", "#F1E1E5", "#FBE0D4", "#F8D1B6"],
    glowColor: "#FFFFFF",
    glowOpacity: 0.55,
    starColor: null,
    textPresets: [PLUM, SLATE, WINE, ...OTHER_DARK_PRESETS],
  },
  mist: {
    label: "Mist",
    gradientColors: ["#E6EEF3", "#D9E6EC", "#CDDFE2", "#B9D2D3"],
    glowColor: "#FFFFFF",
    glowOpacity: 0.65,
    starColor: null,
    textPresets: [SLATE, PLUM, WINE, ...OTHER_DARK_PRESETS],
  },
  night: {
    label: "Night",
    gradientColors: ["#0A1322", "#121E3A", "#1E2850", "#35305E"],
    glowColor: "#8C9BE8",
    glowOpacity: 0.12,
    starColor: "#5C6799",
    textPresets: [
      { label: "Moonlight", color: "#FBF3DC" },
      { label: "Snow", color: "#FFFFFF" },
      { label: "Ice", color: "#DDF0FF" },
      { label: "Mint", color: "#D6F5E6" },
      { label: "Blush", color: "#FFE4EA" },
      { label: "Gold", color: "#FFEBB0" },
    ],
  },
  rose: {
    label: "Rose",
    gradientColors: ["#FCEAEC", "#F9DCE2", "#F4C9D5", "#E9B4CA"],
    glowColor: "#FFF8F4",
    glowOpacity: 0.55,
    starColor: null,
    textPresets: [WINE, PLUM, SLATE, ...OTHER_DARK_PRESETS],
  },
};

/** Ellipses, in percent of the sky's width and height. */
export const SKY_GLOWS = [
  { cx: 18, cy: 24, rx: 62, ry: 19 },
  { cx: 88, cy: 62, rx: 66, ry: 20 },
  { cx: 8, cy: 84, rx: 44, ry: 9 },
] as const;

/** The pill behind a highlighted phrase, on every sky. */
export const HIGHLIGHT_COLOR = "#FFFFFF";
