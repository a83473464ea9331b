export const SCENERY_IDS = ["dawn", "mist", "night", "rose", "meadow", "tide"] as const;

export type SceneryId = (typeof SCENERY_IDS)[number];

export interface SceneryDrawing {
  label: string;
  skyColors: readonly [top: string, middle: string, horizon: string];
  darkSkyColors: readonly [top: string, middle: string, horizon: string];
  orb: { x: number; y: number; radius: number; color: string };
  hasStars: boolean;
  /** Back to front. Each `ridge` runs left to right and is filled down to the bottom edge. */
  layers: readonly { ridge: string; color: string }[];
}

/** The view box of the landscape, which is anchored to the bottom of the sky. */
export const LANDSCAPE_WIDTH = 390;
export const LANDSCAPE_HEIGHT = 320;

export const SCENERIES: Record<SceneryId, SceneryDrawing> = {
  dawn: {
    label: "Dawn",
    skyColors: ["#DCECEA", "#F8EADB", "#F2BC98"],
    darkSkyColors: ["#0E2226", "#27404A", "#9A6A58"],
    orb: { x: 296, y: 150, radius: 84, color: "#FDE9C8" },
    hasStars: false,
    layers: [
      { ridge: "M0 168C60 118 130 128 200 170S320 226 390 166", color: "#B7C9BA" },
      { ridge: "M0 248C70 204 140 216 215 240S330 262 390 226", color: "#84A79E" },
      { ridge: "M0 292C80 306 140 280 230 282S340 292 390 288", color: "#507C79" },
    ],
  },
  mist: {
    label: "Mist",
    skyColors: ["#EAF0F2", "#DCE6EA", "#C3D3DA"],
    darkSkyColors: ["#101B21", "#1D2F39", "#3F5966"],
    orb: { x: 92, y: 110, radius: 54, color: "#F7FAFA" },
    hasStars: false,
    layers: [
      { ridge: "M0 150L52 104L118 168L196 96L268 160L330 112L390 158", color: "#B9CAD2" },
      { ridge: "M0 226L70 180L140 228L226 176L312 232L390 190", color: "#9DB4BE" },
      { ridge: "M0 270L96 244L188 286L296 250L390 284", color: "#7896A2" },
    ],
  },
  night: {
    label: "Night",
    skyColors: ["#0D1C26", "#1F3050", "#4A5685"],
    darkSkyColors: ["#0D1C26", "#1F3050", "#4A5685"],
    orb: { x: 338, y: 172, radius: 30, color: "#F4EBD0" },
    hasStars: true,
    layers: [
      { ridge: "M0 190C50 150 110 152 170 186S310 214 390 184", color: "#2B3A5C" },
      { ridge: "M0 236C90 262 150 216 240 222S350 250 390 240", color: "#1A2940" },
      { ridge: "M0 290C70 270 150 276 220 290S340 300 390 280", color: "#0E1B26" },
    ],
  },
  rose: {
    label: "Rose",
    skyColors: ["#FBE6E8", "#F7D3D9", "#EDB0BE"],
    darkSkyColors: ["#1F141F", "#3F2438", "#8A4F64"],
    orb: { x: 78, y: 160, radius: 70, color: "#FFF0E6" },
    hasStars: false,
    layers: [
      { ridge: "M0 206C100 214 190 190 270 150C320 128 360 146 390 164", color: "#E3A3B1" },
      { ridge: "M0 214C40 196 80 196 130 220C210 258 300 258 390 236", color: "#CE8A9B" },
      { ridge: "M0 300C110 304 200 288 280 270C330 260 365 270 390 280", color: "#A9687C" },
    ],
  },
  meadow: {
    label: "Meadow",
    skyColors: ["#EEF4E4", "#E4EDD0", "#CFDFB0"],
    darkSkyColors: ["#0E1C16", "#1E3526", "#56683C"],
    orb: { x: 195, y: 190, radius: 96, color: "#FBF6D4" },
    hasStars: false,
    layers: [
      { ridge: "M0 150C70 140 130 190 195 204C260 190 330 140 390 156", color: "#B5CC98" },
      { ridge: "M0 250C60 236 130 232 200 244S320 214 390 208", color: "#8FB07E" },
      { ridge: "M0 262C80 256 140 292 220 294S340 276 390 282", color: "#628A60" },
    ],
  },
  tide: {
    label: "Tide",
    skyColors: ["#D9EAF6", "#E9F0F2", "#FBE3CF"],
    darkSkyColors: ["#0C1B2B", "#1D3852", "#8C6B62"],
    orb: { x: 195, y: 176, radius: 66, color: "#FFD2A6" },
    hasStars: false,
    layers: [
      { ridge: "M0 190H390", color: "#A9CFDB" },
      { ridge: "M0 232Q32 220 65 232T130 232T195 232T260 232T325 232T390 232", color: "#7FB3C6" },
      { ridge: "M0 282Q48 298 97 282T195 282T292 282T390 282", color: "#4F8AA3" },
    ],
  },
};

/** In dark mode, landscape colors are mixed with this color. */
export const SCENERY_SHADE = { color: "#08171C", ratio: 0.72 };

export const CARD_COLORS = [
  { label: "Paper", color: "#FFFDF8" },
  { label: "Sea glass", color: "#EFF7F7" },
  { label: "Apricot", color: "#FBEBDB" },
  { label: "Blush", color: "#F7E1E4" },
  { label: "Deep teal", color: "#1D4045" },
  { label: "Midnight", color: "#1B2236" },
] as const;
