/** A solid surface uses only the first color. No palette needs a scrim on any surface. */
export const WIDGET_PALETTES = {
  sunrise: { name: "Sunrise", colors: ["#FCE3C8", "#F4B5A6", "#D9A7C7"] },
  mint: { name: "Mint", colors: ["#D9F0E5", "#8CC7B5"] },
  pine: { name: "Pine", colors: ["#1D4045", "#0E2226"] },
  lilac: { name: "Lilac", colors: ["#E6E1FA", "#B7A8E3"] },
  dusk: { name: "Dusk", colors: ["#2A2F5C", "#5C3A70", "#863F58"] },
  honey: { name: "Honey", colors: ["#FFF1CC", "#F4CB7C"] },
  sky: { name: "Sky", colors: ["#DEEEFA", "#98C2E8"] },
  midnight: { name: "Midnight", colors: ["#141B33", "#2B3A6B"] },
  blush: { name: "Blush", colors: ["#FBE4E4", "#F0B3BF"] },
  clay: { name: "Clay", colors: ["#8A3F28", "#5F261E"] },
  paper: { name: "Paper", colors: ["#F8F3E8", "#E9DEC8"] },
  ocean: { name: "Ocean", colors: ["#0F5E73", "#123A63", "#151F45"] },
  sage: { name: "Sage", colors: ["#DDE5D0", "#AFC2A0"] },
  plum: { name: "Plum", colors: ["#4A2246", "#7A2F52"] },
  opal: { name: "Opal", colors: ["#C4EBE6", "#D6CDF5", "#FAD0DA"] },
  moss: { name: "Moss", colors: ["#3F5A36", "#1F3324"] },
  apricot: { name: "Apricot", colors: ["#FFD9B0", "#FB9F7F"] },
  aurora: { name: "Aurora", colors: ["#0B5A55", "#22356E", "#51286B"] },
  mist: { name: "Mist", colors: ["#EEF1F3", "#C3CDD6"] },
  ink: { name: "Ink", colors: ["#1A1A1C", "#3A3A40"] },
} satisfies Record<string, { name: string; colors: string[] }>;

export const DEFAULT_WIDGET_COLORS = WIDGET_PALETTES.sunrise.colors;

export const BARE_SURFACE_COLORS = {
  light: { surface: "#FFFFFF", text: "#181B1A" },
  dark: { surface: "#1C2222", text: "#EEF3F2" },
};

export const WIDGET_TEXT_COLORS = [
  { label: "Ivory", color: "#FFFDF8" },
  { label: "Gold", color: "#F5D9A0" },
  { label: "Teal", color: "#1D4045" },
  { label: "Berry", color: "#5B1F3F" },
  { label: "Navy", color: "#1B2A55" },
  { label: "Black", color: "#111111" },
];

/** The stand-in wallpapers of the previews. */
export const WALLPAPER_COLORS = {
  homeLight: ["#E4F1EF", "#CCE0DF"],
  homeDark: ["#1F3638", "#142426"],
  bareLight: ["#BFDFD8", "#F3DFC9", "#EFC3BC"],
  bareDark: ["#2F5E63", "#3B4A68", "#5C4268"],
  lock: ["#2C5560", "#1B3340", "#3A3354"],
};

/** How a tinted Home Screen draws a widget: its own dark panel, and the content in one color. */
export const TINTED_PREVIEW_COLORS = { surface: "#36505A", content: "#DDF1EE" };

/** Its first part outlines a bare widget on a background of the same color. */
export const WIDGET_SHADOW =
  "0 0 0 1px rgba(127, 137, 135, 0.14), 0 5px 14px rgba(10, 22, 23, 0.12)";
