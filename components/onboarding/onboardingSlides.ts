import type { ComponentProps } from "react";
import type { ViewStyle } from "react-native";

import { CARD_COLORS, type SceneryId } from "@/constants/cardAppearance";

import type MiniCard from "./MiniCard";

const [PAPER, SEA_GLASS, APRICOT, BLUSH, DEEP_TEAL] = CARD_COLORS;

export const ILLUSTRATION_SIZE = 300;

function createFrame(
  left: number,
  top: number,
  width: number,
  height: number,
  degrees = 0,
): ViewStyle {
  return { left, top, width, height, transform: [{ rotate: `${degrees}deg` }] };
}

export interface OnboardingSlide {
  title: string;
  message: string;
  sceneryId: SceneryId;
  /** Positioned in a square of `ILLUSTRATION_SIZE`. */
  cards: ComponentProps<typeof MiniCard>[];
}

export const ONBOARDING_SLIDES: readonly OnboardingSlide[] = [
  {
    title: "One card each morning",
    message: "Open Mornleaf, read one true sentence, and start the day from there.",
    sceneryId: "dawn",
    cards: [
      { color: APRICOT.color, style: createFrame(36, 40, 180, 230, -9) },
      { color: SEA_GLASS.color, style: createFrame(86, 38, 180, 230, 8) },
      {
        color: PAPER.color,
        text: "I can move slowly and still arrive.",
        fontSize: 24,
        style: createFrame(55, 22, 190, 250),
      },
    ],
  },
  {
    title: "In your own words",
    message: "Collect what helps, write in your journal, and picture where you’re going.",
    sceneryId: "rose",
    cards: [
      {
        color: PAPER.color,
        text: "I am allowed to rest.",
        fontFace: "serifB",
        style: createFrame(10, 28, 220, 66, -4),
      },
      {
        color: DEEP_TEAL.color,
        text: "My voice matters.",
        fontSize: 24,
        style: createFrame(44, 112, 246, 80, 3),
      },
      {
        color: BLUSH.color,
        text: "I begin again, gently.",
        fontFace: "serifBItalic",
        style: createFrame(22, 210, 216, 66, -2),
      },
    ],
  },
  {
    title: "Always near, always private",
    message: "Keep your words in a widget. There’s no account, and nothing leaves your phone.",
    sceneryId: "tide",
    cards: [
      {
        color: PAPER.color,
        text: "Today, one thing at a time is enough.",
        fontSize: 22,
        style: createFrame(10, 12, 280, 130),
      },
      {
        color: DEEP_TEAL.color,
        text: "I am calm, and I have time.",
        fontFace: "serifBItalic",
        style: createFrame(10, 158, 132, 132),
      },
      {
        color: APRICOT.color,
        text: "Breathe.",
        fontSize: 22,
        style: createFrame(158, 158, 132, 132),
      },
    ],
  },
];
