import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import GlyphIcon from "@/components/icons/GlyphIcon";
import AppText from "@/components/ui/AppText";
import LabeledSection from "@/components/ui/LabeledSection";
import Swatch from "@/components/ui/Swatch";
import { SPACING } from "@/constants/spacing";
import { WIDGET_GLYPHS } from "@/constants/widgetGlyphs";
import { findGlyphPath } from "@/domain/widgets/widgetLayers";
import { isHomeKind } from "@/domain/widgets/widgetSlots";

import type { PanelProps } from "./builderOptions";

const COLUMN_COUNT = 6;
const GLYPH_SIZE = 28;

export default function GlyphPanel({ config, width, onChange }: PanelProps): ReactElement {
  const tileSize = Math.floor((width + SPACING.sm) / COLUMN_COUNT);
  const tileStyle = { width: tileSize, height: tileSize };
  const hasNoGlyph = findGlyphPath(config.glyph) === null;
  const isEmblem = (isHomeKind(config.kind) ? config.layout : config.lockStyle) === "emblem";
  return (
    <LabeledSection label="Glyph">
      <View role="radiogroup" aria-label="Glyph" style={styles.grid}>
        <Swatch
          label="No glyph"
          shape="tile"
          isSelected={hasNoGlyph}
          onPress={() => onChange({ glyph: null })}
          style={tileStyle}
        >
          <AppText variant="captionStrong" color="secondaryText" maxFontSizeMultiplier={1.2}>
            None
          </AppText>
        </Swatch>
        {WIDGET_GLYPHS.map(({ id, name }) => (
          <Swatch
            key={id}
            label={name}
            shape="tile"
            isSelected={id === config.glyph}
            onPress={() => onChange({ glyph: id })}
            style={tileStyle}
          >
            <GlyphIcon glyphId={id} size={GLYPH_SIZE} />
          </Swatch>
        ))}
      </View>
      {isEmblem && hasNoGlyph && (
        <AppText variant="detail" color="secondaryText">
          Emblem always has a glyph, so it shows the leaf until you choose one.
        </AppText>
      )}
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xs },
});
