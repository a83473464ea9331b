import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Tile } from "@/domain/boards/visionBoard";

import PhotoTile from "./PhotoTile";
import TextTile from "./TextTile";

type Props = {
  tile: Tile;
  /** Points per board unit. */
  scale: number;
  style?: ViewStyle;
};

/** Draws a tile at its size. `style` sets its position and rotation. */
export default function TileContent({ tile, scale, style }: Props): ReactElement {
  const Content = tile.kind === "text" ? TextTile : PhotoTile;
  return (
    <View style={[styles.content, { width: tile.w * scale, height: tile.h * scale }, style]}>
      <Content tile={tile} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: "none" },
});
