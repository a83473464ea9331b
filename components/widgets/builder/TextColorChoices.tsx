import type { ReactElement } from "react";

import AppText from "@/components/ui/AppText";
import ColorChoices from "@/components/ui/ColorChoices";
import LabeledSection from "@/components/ui/LabeledSection";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { WIDGET_TEXT_COLORS } from "@/constants/widgetPalettes";
import { compileWidget } from "@/domain/widgets/specCompiler";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";

import { createOptions } from "./builderOptions";

const MODE_OPTIONS = createOptions(["automatic", "custom"], {
  automatic: "Automatic",
  custom: "Custom",
});

type Props = { config: WidgetConfig; onChange: (textColor: string | null) => void };

export default function TextColorChoices({ config, onChange }: Props): ReactElement {
  const { surface, textColor } = config;

  // A custom color starts from the automatic one, so that the preview does not jump.
  function selectMode(mode: "automatic" | "custom"): void {
    onChange(mode === "custom" ? compileWidget(config, config.kind).spec.light.textColor : null);
  }

  if (surface === "bare") {
    return (
      <LabeledSection label="Color">
        <AppText variant="detail" color="secondaryText">
          On the bare surface, text follows your phone’s light and dark appearance.
        </AppText>
      </LabeledSection>
    );
  }
  return (
    <LabeledSection label="Color">
      <SegmentedControl
        label="Text color mode"
        options={MODE_OPTIONS}
        value={textColor === null ? "automatic" : "custom"}
        onChange={selectMode}
      />
      {textColor !== null && (
        <ColorChoices
          label="Text color"
          presets={WIDGET_TEXT_COLORS}
          color={textColor}
          onChange={onChange}
        />
      )}
    </LabeledSection>
  );
}
