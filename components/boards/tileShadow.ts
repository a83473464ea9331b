import { TILE_SHADOW_COLOR } from "@/constants/boards";

export function getTileShadow(scale: number): string {
  return `0 ${(2 * scale).toFixed(2)}px ${(7 * scale).toFixed(2)}px ${TILE_SHADOW_COLOR}`;
}
