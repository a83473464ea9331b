import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tile } from "@/domain/boards/visionBoard";

import PhotoTile from "./PhotoTile";
import TextTile from "./TextTile";

type Props = {
  tile: Tile;
  /** Points per board unit. */
  scale: number;
};

/** Draws a tile at its size. The parent sets its position and rotation. */
export default function TileContent({ tile, scale }: Props): ReactElement {
  const Content = tile.kind === "text" ? TextTile : PhotoTile;
  return (
    <View style={[styles.content, { width: tile.w * scale, height: tile.h * scale }]}>
      <Content tile={tile} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: "none" },
});
