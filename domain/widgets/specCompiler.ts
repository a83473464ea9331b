import { WHITE } from "@/constants/colors";
import { WIDGET_REFERENCE_SIZES } from "@/constants/widgetMetrics";
import { BARE_SURFACE_COLORS } from "@/constants/widgetPalettes";

import { arrangeHomeWidget } from "./homeLayouts";
import { arrangeLockedSlot, arrangeLockWidget } from "./lockLayouts";
import { type ReadableSurface, selectAutomaticTextColor } from "./readability";
import type { Appearance, RenderSpec } from "./renderSpec";
import { type Arrangement, createTextArea, type TextArea } from "./textArea";
import { DEFAULT_WIDGET_DESIGN, type WidgetDesign } from "./widgetDesign";
import { createOrnamentLayer, toUnitFrame } from "./widgetLayers";
import { isHomeKind, type WidgetKind } from "./widgetSlots";
import { createFillLayer, createSurfaceLayers } from "./widgetSurface";

export interface CompiledWidget {
  spec: RenderSpec;
  textArea: TextArea;
}

function createBareSurface(colorScheme: "light" | "dark"): ReadableSurface {
  const { surface, text } = BARE_SURFACE_COLORS[colorScheme];
  return {
    layers: [createFillLayer({ type: "solid", color: surface, opacity: 1 })],
    textColor: text,
  };
}

function createSurfaces(
  design: WidgetDesign,
  kind: WidgetKind,
): { light: ReadableSurface; dark?: ReadableSurface } {
  if (!isHomeKind(kind)) return { light: { layers: [], textColor: WHITE } };
  if (design.surface === "bare") {
    return { light: createBareSurface("light"), dark: createBareSurface("dark") };
  }
  const layers = createSurfaceLayers(design, WIDGET_REFERENCE_SIZES[kind]);
  const { textColor } = design;
  return { light: textColor === null ? selectAutomaticTextColor(layers) : { layers, textColor } };
}

function compileArrangement(
  design: WidgetDesign,
  kind: WidgetKind,
  arrangement: Arrangement,
): CompiledWidget {
  const referenceSize = WIDGET_REFERENCE_SIZES[kind];
  const textArea = createTextArea(design, kind, arrangement);
  const { light, dark } = createSurfaces(design, kind);

  function createAppearance({ layers, textColor }: ReadableSurface): Appearance {
    const foreground = arrangement.ornaments.map((ornament) =>
      createOrnamentLayer(ornament, referenceSize, textColor),
    );
    return { background: layers, foreground, textColor };
  }

  return {
    textArea,
    spec: {
      referenceSize,
      text: {
        frame: toUnitFrame(arrangement.textBox, referenceSize),
        fontFace: textArea.fontFace,
        lineHeightRatio: textArea.lineHeightRatio,
        letterSpacing: textArea.letterSpacing,
        verticalAlignment: arrangement.verticalAlignment,
      },
      light: createAppearance(light),
      dark: dark ? createAppearance(dark) : null,
    },
  };
}

function arrangeWidget(design: WidgetDesign, kind: WidgetKind): Arrangement {
  return isHomeKind(kind)
    ? arrangeHomeWidget(design, WIDGET_REFERENCE_SIZES[kind])
    : arrangeLockWidget(design, kind);
}

/** Compiles `design` into what the preview and the phone draw for a widget of `kind`. */
export function compileWidget(design: WidgetDesign, kind: WidgetKind): CompiledWidget {
  return compileArrangement(design, kind, arrangeWidget(design, kind));
}

/** Equals the `textArea` of `compileWidget`, without the cost of resolving colors. */
export function compileTextArea(design: WidgetDesign, kind: WidgetKind): TextArea {
  return createTextArea(design, kind, arrangeWidget(design, kind));
}

export function compileLockedSlot(): CompiledWidget {
  return compileArrangement(DEFAULT_WIDGET_DESIGN, "lock-small", arrangeLockedSlot());
}
