/** The icon and the top-to-bottom gradient of each starter pack. `DARK_INK` is readable on all. */
export const STARTER_PACK_ART = {
  calm: { icon: "water-outline", colors: ["#E3F1F1", "#BFDDE0"] },
  "self-trust": { icon: "compass-outline", colors: ["#F3F0E1", "#E0D8B4"] },
  mornings: { icon: "sunny-outline", colors: ["#FDF1DC", "#F8CFA9"] },
  evenings: { icon: "moon-outline", colors: ["#E6E5F5", "#C3C6E8"] },
  "self-kindness": { icon: "heart-outline", colors: ["#FCEAEB", "#F2C3CD"] },
  focus: { icon: "locate-outline", colors: ["#E6EFF8", "#BFD5EC"] },
  courage: { icon: "flame-outline", colors: ["#FDE9DF", "#F5BFA8"] },
  boundaries: { icon: "hand-left-outline", colors: ["#EAF3E4", "#C6DDB7"] },
  gratitude: { icon: "flower-outline", colors: ["#FDF6DA", "#F4E0A0"] },
  "hard-days": { icon: "umbrella-outline", colors: ["#EBEFF1", "#C8D3DA"] },
} as const;

export type StarterPackId = keyof typeof STARTER_PACK_ART;
