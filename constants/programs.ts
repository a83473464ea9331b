import type { SceneryId } from "./cardAppearance";

export const PROGRAM_TINT_NAMES = ["rose", "peach", "lavender", "sage"] as const;

export type ProgramTintName = (typeof PROGRAM_TINT_NAMES)[number];

interface ProgramTint {
  lightColor: string;
  darkColor: string;
  /** The picture of the completion states. */
  sceneryId: SceneryId;
}

export const PROGRAM_TINTS: Record<ProgramTintName, ProgramTint> = {
  rose: { lightColor: "#F9E6E8", darkColor: "#33232A", sceneryId: "rose" },
  peach: { lightColor: "#FBEBDB", darkColor: "#33281D", sceneryId: "dawn" },
  lavender: { lightColor: "#EAE8F6", darkColor: "#25263D", sceneryId: "night" },
  sage: { lightColor: "#E3EFE6", darkColor: "#1C3027", sceneryId: "meadow" },
};

/** A session ignores touches for this long after a step, so that a double tap skips nothing. */
export const STEP_CHANGE_DELAY_MS = 400;
