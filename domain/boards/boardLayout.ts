import { BOARD_HEIGHT, BOARD_WIDTH } from "@/constants/boards";
import type { Size } from "@/utils/geometry";

/** Keeps the scale positive while a keyboard or a sheet leaves almost no space. */
const MIN_SCALE = 0.1;

export interface BoardLayout extends Size {
  left: number;
  top: number;
  /** Points per board unit. */
  scale: number;
}

/** Centers the largest board that fits `area` with `padding` on each side. */
export function getBoardLayout(area: Size, padding: number): BoardLayout {
  const scale = Math.max(
    MIN_SCALE,
    Math.min((area.width - 2 * padding) / BOARD_WIDTH, (area.height - 2 * padding) / BOARD_HEIGHT),
  );
  const width = BOARD_WIDTH * scale;
  const height = BOARD_HEIGHT * scale;
  return { left: (area.width - width) / 2, top: (area.height - height) / 2, width, height, scale };
}
