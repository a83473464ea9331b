/** Tile coordinates are in board units. The canvas scales them to any screen. */
export const BOARD_WIDTH = 360;
export const BOARD_HEIGHT = 480;

/** Lengths count grapheme clusters. The byte limit counts the UTF-8 JSON of a board. */
export const MAX_BOARD_NAME_LENGTH = 60;
export const MAX_TILE_TEXT_LENGTH = 280;
export const MAX_BOARD_BYTES = 400 * 1024;

export const PHOTO_FRAMES = ["border", "none", "arch", "oval"] as const;

export type PhotoFrame = (typeof PHOTO_FRAMES)[number];

export const BOARD_COLORS = [
  { label: "Linen", color: "#F6EFE2" },
  { label: "Sage", color: "#E2EEE9" },
  { label: "Blush", color: "#F7E1E4" },
  { label: "Sky", color: "#E0EAF4" },
  { label: "Clay", color: "#D9A98C" },
  { label: "Midnight", color: "#1B2236" },
] as const;

export const TILE_COLORS = [
  { label: "Deep teal", color: "#1D4045" },
  { label: "Paper", color: "#FFFDF8" },
  { label: "Honey", color: "#F3D38B" },
  { label: "Petal", color: "#F0BFC7" },
  { label: "Terracotta", color: "#A2482B" },
  { label: "Plum", color: "#4B2A4D" },
] as const;

export const MIN_TILE_SIDE = 24;
export const MAX_TILE_SIDE = 640;

/** The center of a tile stays at least this far inside each edge of the board. */
export const TILE_CENTER_MARGIN = 20;

export const MAX_PHOTOS_PER_PICK = 12;
export const MAX_UNDO_STEPS = 100;

export const PHOTO_FRAME_LABELS: Record<PhotoFrame, string> = {
  border: "Print",
  none: "Plain",
  arch: "Arch",
  oval: "Oval",
};

export const TILE_SHADOW_COLOR = "rgba(30, 24, 16, 0.2)";
export const MISSING_PHOTO_COLORS = { background: "#E6E9E7", content: "#55605D" };
export const GUIDE_COLOR = "#D9477E";
