import { constrainBounds, getOverlapArea } from "./tileBounds";
import type { Tile } from "./visionBoard";

export type LayerDirection = "forward" | "back";

/** Returns the same object if no field changes, so that React does not lay its text out again. */
function mergeTile(tile: Tile, changes: Partial<Tile>): Tile {
  const isUnchanged = Object.entries(changes).every(
    ([key, value]) => tile[key as keyof Tile] === value,
  );
  return isUnchanged ? tile : { ...tile, ...changes };
}

/** Returns `tiles` back to front, each on the board whatever coordinates it was restored with. */
export function getVisibleTiles(tiles: readonly Tile[]): Tile[] {
  return tiles
    .map((tile) => mergeTile(tile, constrainBounds(tile)))
    .sort((first, second) => first.z - second.z);
}

/** Sets each `z` to the index of its tile. */
export function renumberLayers(orderedTiles: readonly Tile[]): Tile[] {
  return orderedTiles.map((tile, z) => mergeTile(tile, { z }));
}

/** Moves a tile past the next tile that overlaps it, so that the step shows, or else by one. */
export function moveTileLayer(
  orderedTiles: readonly Tile[],
  tile: Tile,
  direction: LayerDirection,
): Tile[] {
  const tiles = direction === "forward" ? [...orderedTiles] : [...orderedTiles].reverse();
  const index = tiles.findIndex(({ id }) => id === tile.id);
  const overlapIndex = tiles.findIndex(
    (otherTile, otherIndex) => otherIndex > index && getOverlapArea(tile, otherTile) > 0,
  );
  tiles.splice(index, 1);
  tiles.splice(Math.max(overlapIndex, index + 1), 0, tile);
  return direction === "forward" ? tiles : tiles.reverse();
}
