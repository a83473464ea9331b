import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { MISSING_PHOTO_COLORS } from "@/constants/boards";
import { WHITE } from "@/constants/colors";
import { useServices } from "@/contexts/ServicesContext";
import type { Tile } from "@/domain/boards/visionBoard";

import MissingPhoto from "./MissingPhoto";
import { getTileShadow } from "./tileShadow";

/** A fraction of the shorter side. */
const BORDER_WIDTH = 0.04;

type Props = { tile: Tile; scale: number };

function getCornerStyle({ frame, w, h }: Tile, scale: number): ViewStyle | null {
  if (frame === "oval") return { borderRadius: "50%" };
  const radius = Math.min(w / 2, h) * scale;
  return frame === "arch" ? { borderTopLeftRadius: radius, borderTopRightRadius: radius } : null;
}

export default function PhotoTile({ tile, scale }: Props): ReactElement {
  const { fileStorage } = useServices();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = tile.imagePath && fileStorage.getFileUri("photos", tile.imagePath);
  const shortSide = Math.min(tile.w, tile.h) * scale;
  const cornerStyle = getCornerStyle(tile, scale);
  const borderStyle = { padding: shortSide * BORDER_WIDTH, boxShadow: getTileShadow(scale) };
  return (
    <View style={[styles.fill, tile.frame === "border" && [styles.border, borderStyle]]}>
      <View style={[styles.photo, cornerStyle]}>
        {uri && uri !== failedUri ? (
          <Image
            testID="tile-photo"
            source={{ uri }}
            contentFit="cover"
            cachePolicy="memory"
            onError={() => setFailedUri(uri)}
            style={styles.fill}
          />
        ) : (
          <MissingPhoto size={shortSide} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  border: { backgroundColor: WHITE },
  photo: { flex: 1, overflow: "hidden", backgroundColor: MISSING_PHOTO_COLORS.background },
});
