import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { FALLBACK_GLYPH, GLYPH_VIEW_BOX_SIZE } from "@/constants/widgetGlyphs";
import { useTheme } from "@/contexts/ThemeContext";
import { findGlyphPath } from "@/domain/widgets/widgetLayers";

type Props = { glyphId: string; size: number };

/** Draws one of `WIDGET_GLYPHS` in the primary color. */
export default function GlyphIcon({ glyphId, size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_VIEW_BOX_SIZE} ${GLYPH_VIEW_BOX_SIZE}`}>
        <Path
          d={findGlyphPath(glyphId) ?? FALLBACK_GLYPH.path}
          fill="none"
          stroke={colors.primaryColor}
          strokeWidth={1.3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
