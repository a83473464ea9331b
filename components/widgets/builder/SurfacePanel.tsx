import { type ReactElement, useState } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import SegmentedControl from "@/components/ui/SegmentedControl";
import SliderField from "@/components/ui/SliderField";
import { GRADIENT_TYPE_LABELS, SURFACE_LABELS } from "@/constants/widgetLabels";
import { MAX_GRADIENT_ANGLE } from "@/constants/widgetLimits";
import { applyPalette } from "@/domain/widgets/designChanges";
import { GRADIENT_TYPES, WIDGET_SURFACES } from "@/domain/widgets/widgetDesign";

import { createOptions, type PanelProps } from "./builderOptions";
import PaletteChoices from "./PaletteChoices";
import SurfaceColorEditor from "./SurfaceColorEditor";

const SURFACE_OPTIONS = createOptions(WIDGET_SURFACES, SURFACE_LABELS);
const GRADIENT_OPTIONS = createOptions(GRADIENT_TYPES, GRADIENT_TYPE_LABELS);

export default function SurfacePanel({ config, onChange }: PanelProps): ReactElement {
  const { surface, gradientType, gradientAngle } = config;
  const hasGradient = surface === "gradient" || surface === "glass";
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const colorEditor = (
    <SurfaceColorEditor
      design={config}
      editedIndex={editedIndex}
      onEdit={setEditedIndex}
      onChange={onChange}
    />
  );
  // The picker takes the whole panel, so that it opens in view on a small screen.
  if (editedIndex !== null && surface !== "bare") return colorEditor;
  return (
    <>
      <SegmentedControl
        label="Surface"
        options={SURFACE_OPTIONS}
        value={surface}
        onChange={(value) => onChange({ surface: value })}
      />
      <PaletteChoices
        selectedColors={surface === "bare" ? [] : config.colors}
        isSolid={surface === "solid"}
        onSelect={(colors) => onChange(applyPalette(config, colors))}
      />
      {surface === "bare" ? (
        <AppText variant="detail" color="secondaryText">
          Bare follows your phone’s light and dark appearance. Choose a palette to add color.
        </AppText>
      ) : (
        colorEditor
      )}
      {hasGradient && (
        <View>
          <SegmentedControl
            label="Gradient type"
            options={GRADIENT_OPTIONS}
            value={gradientType}
            onChange={(value) => onChange({ gradientType: value })}
          />
          {gradientType === "linear" && (
            <SliderField
              label="Angle"
              value={gradientAngle}
              valueLabel={`${gradientAngle}°`}
              minimum={0}
              maximum={MAX_GRADIENT_ANGLE}
              step={1}
              onChange={(angle) => onChange({ gradientAngle: Math.round(angle) })}
            />
          )}
        </View>
      )}
    </>
  );
}
