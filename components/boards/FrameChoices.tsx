import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Swatch from "@/components/ui/Swatch";
import { PHOTO_FRAME_LABELS, PHOTO_FRAMES, type PhotoFrame } from "@/constants/boards";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";
import type { Tile } from "@/domain/boards/visionBoard";

import TileContent from "./TileContent";

const SAMPLE_SIZE = { w: 96, h: 120 };
const SAMPLE_SCALE = 0.5;

type Props = { tile: Tile; backgroundColor: string; onChange: (frame: PhotoFrame) => void };

/** Shows the tile's own photo in each frame. */
export default function FrameChoices({ tile, backgroundColor, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Frame" style={styles.choices}>
      {PHOTO_FRAMES.map((frame) => (
        <View key={frame} style={styles.choice}>
          <Swatch
            shape="tile"
            label={PHOTO_FRAME_LABELS[frame]}
            color={backgroundColor}
            isSelected={frame === tile.frame}
            onPress={() => onChange(frame)}
            style={styles.swatch}
          >
            <TileContent tile={{ ...tile, ...SAMPLE_SIZE, frame }} scale={SAMPLE_SCALE} />
          </Swatch>
          <AppText
            aria-hidden
            variant="caption"
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {PHOTO_FRAME_LABELS[frame]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", gap: SPACING.xs },
  choice: { flex: 1, gap: SPACING.xs },
  swatch: { width: "100%", height: 92 },
});
