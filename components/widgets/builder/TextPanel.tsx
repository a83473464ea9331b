import type { ReactElement } from "react";

import AppText from "@/components/ui/AppText";
import FontPicker from "@/components/ui/FontPicker";
import LabeledSection from "@/components/ui/LabeledSection";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { LOCK_STYLE_LABELS, TEXT_SIZE_LABELS } from "@/constants/widgetLabels";
import { getLockFontStyle } from "@/domain/widgets/lockLayouts";
import { WIDGET_TEXT_SIZES } from "@/domain/widgets/widgetDesign";
import { isHomeKind } from "@/domain/widgets/widgetSlots";

import { createOptions, type PanelProps } from "./builderOptions";
import TextColorChoices from "./TextColorChoices";

const SIZE_OPTIONS = createOptions(WIDGET_TEXT_SIZES, TEXT_SIZE_LABELS);
const SLANT_OPTIONS = createOptions(["regular", "italic"], {
  regular: "Regular",
  italic: "Italic",
});

export default function TextPanel({ config, onChange }: PanelProps): ReactElement {
  const isHome = isHomeKind(config.kind);
  const forcedFontStyle = isHome ? undefined : getLockFontStyle(config.lockStyle);
  return (
    <>
      <LabeledSection label="Size">
        <SegmentedControl
          label="Text size"
          options={SIZE_OPTIONS}
          value={config.textSize}
          onChange={(textSize) => onChange({ textSize })}
        />
      </LabeledSection>
      <LabeledSection label="Font">
        {forcedFontStyle === "sans" ? (
          <AppText variant="detail" color="secondaryText">
            {`${LOCK_STYLE_LABELS[config.lockStyle]} has its own font. Choose another style to use a serif.`}
          </AppText>
        ) : (
          <FontPicker font={config.font} onChange={(font) => onChange({ font })} />
        )}
        {forcedFontStyle === undefined && (
          <SegmentedControl
            label="Font style"
            options={SLANT_OPTIONS}
            value={config.isItalic ? "italic" : "regular"}
            onChange={(slant) => onChange({ isItalic: slant === "italic" })}
          />
        )}
      </LabeledSection>
      {isHome && (
        <TextColorChoices config={config} onChange={(textColor) => onChange({ textColor })} />
      )}
    </>
  );
}
