import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HOME_WIDGET_CORNER_RADIUS } from "@/constants/widgetMetrics";
import { TINTED_PREVIEW_COLORS, WIDGET_SHADOW } from "@/constants/widgetPalettes";
import { useTheme } from "@/contexts/ThemeContext";
import type { Appearance, Layer, RectangleLayer } from "@/domain/widgets/renderSpec";
import type { WidgetDrawing } from "@/domain/widgets/widgetDrawing";
import { toBox } from "@/domain/widgets/widgetLayers";
import { createFillLayer } from "@/domain/widgets/widgetSurface";

import LayerCanvas from "./LayerCanvas";
import TextLines from "./TextLines";

/** Faint, because a blur also tints and saturates, and the phone draws the panel without one. */
const BLUR_INTENSITY = 12;
const BLUR_OPACITY = 0.2;

function tintAppearance({ foreground }: Appearance): Appearance {
  const { surface, content } = TINTED_PREVIEW_COLORS;
  return {
    background: [createFillLayer({ type: "solid", color: surface, opacity: 1 })],
    foreground: foreground.map((layer) =>
      layer.paint.type === "solid"
        ? { ...layer, paint: { ...layer.paint, color: content } }
        : layer,
    ),
    textColor: content,
  };
}

function isFrostedPanel(layer: Layer): layer is RectangleLayer {
  return layer.type === "rectangle" && layer.isFrosted;
}

type Props = {
  drawing: WidgetDrawing;
  /** 1 is the widget's size on a 393 point wide iPhone. */
  scale: number;
  isTinted?: boolean;
  hasShadow?: boolean;
  /** 0 leaves the corners to a parent that clips. */
  cornerRadius?: number;
};

/** Draws a render spec and nothing else. The parent carries the accessibility label. */
export default function WidgetView({
  drawing,
  scale,
  isTinted = false,
  hasShadow = false,
  cornerRadius = HOME_WIDGET_CORNER_RADIUS,
}: Props): ReactElement {
  const { isDark } = useTheme();
  const { referenceSize, light, dark } = drawing.spec;
  const appearance = isDark && dark ? dark : light;
  const { background, foreground, textColor } = isTinted ? tintAppearance(appearance) : appearance;
  const size = { width: referenceSize.width * scale, height: referenceSize.height * scale };
  const borderRadius = background.length > 0 ? cornerRadius * scale : 0;
  const layers = [...background, ...foreground];
  const panel = layers.find(isFrostedPanel);
  const panelIndex = panel ? layers.indexOf(panel) : layers.length;

  function renderBlur(layer: RectangleLayer): ReactElement {
    const { x: left, y: top, width, height } = toBox(layer.frame, size);
    const panelStyle = { left, top, width, height, borderRadius: layer.cornerRadius * scale };
    return <BlurView intensity={BLUR_INTENSITY} style={[styles.blur, panelStyle]} />;
  }

  return (
    <View aria-hidden style={[styles.frame, size, { borderRadius }, hasShadow && styles.shadow]}>
      <View style={[styles.surface, { borderRadius }]}>
        <LayerCanvas layers={layers.slice(0, panelIndex)} size={referenceSize} />
        {panel && renderBlur(panel)}
        {panel && <LayerCanvas layers={layers.slice(panelIndex)} size={referenceSize} />}
        <TextLines drawing={drawing} color={textColor} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  shadow: { boxShadow: WIDGET_SHADOW },
  surface: { flex: 1, overflow: "hidden" },
  blur: { position: "absolute", overflow: "hidden", opacity: BLUR_OPACITY },
});
