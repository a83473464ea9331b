import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { FONT_FAMILIES } from "@/constants/fonts";
import { getTileFontFace, layOutTileText, TILE_LINE_HEIGHT_RATIO } from "@/domain/boards/tileText";
import type { Tile } from "@/domain/boards/visionBoard";
import { getReadableTextColor } from "@/utils/contrast";

import { getTileShadow } from "./tileShadow";

type Props = { tile: Tile; scale: number };

export default function TextTile({ tile, scale }: Props): ReactElement {
  const { fontSize, lines } = layOutTileText(tile);
  const fillStyle = { backgroundColor: tile.color, boxShadow: getTileShadow(scale) };
  return (
    <View style={[styles.tile, tile.isFilled && fillStyle]}>
      {/* The lines are already broken. The double width keeps the platform from breaking them. */}
      <Text
        allowFontScaling={false}
        style={{
          width: 2 * tile.w * scale,
          color: tile.isFilled ? getReadableTextColor([tile.color]) : tile.color,
          fontFamily: FONT_FAMILIES[getTileFontFace(tile)],
          fontSize: fontSize * scale,
          lineHeight: fontSize * scale * TILE_LINE_HEIGHT_RATIO,
          textAlign: "center",
        }}
      >
        {lines.join("\n")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", justifyContent: "center" },
});
