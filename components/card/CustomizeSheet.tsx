import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SectionGate from "@/components/layout/SectionGate";
import ColorChoices from "@/components/ui/ColorChoices";
import FontPicker from "@/components/ui/FontPicker";
import LabeledSection from "@/components/ui/LabeledSection";
import Sheet from "@/components/ui/Sheet";
import SliderField from "@/components/ui/SliderField";
import { CARD_COLORS } from "@/constants/cardAppearance";
import {
  MAX_CARD_SCALE,
  MAX_CARD_TEXT_SIZE,
  MIN_CARD_SCALE,
  MIN_CARD_TEXT_SIZE,
} from "@/constants/limits";
import { SPACING } from "@/constants/spacing";
import { useAppStore } from "@/contexts/StoreContext";
import { DEFAULT_CARD_APPEARANCE } from "@/domain/card/cardStyle";
import type { Size } from "@/utils/geometry";

import BackgroundChoices from "./BackgroundChoices";
import CardPreview from "./CardPreview";

type Props = { text: string; categoryName: string | null; stageSize: Size; onClose: () => void };

function getPositionLabel(textPosition: number): string {
  if (textPosition < 1 / 3) return "Top";
  return textPosition > 2 / 3 ? "Bottom" : "Middle";
}

export default function CustomizeSheet({ onClose, ...previewProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const appearance = useAppStore((state) => state.cardStyle);
  const updateAppearance = useAppStore((state) => state.updateCardAppearance);
  const showToast = useAppStore((state) => state.showToast);

  function resetAppearance(): void {
    updateAppearance(DEFAULT_CARD_APPEARANCE);
    showToast({
      message: "Card style reset",
      action: { label: "Undo", onPress: () => updateAppearance(appearance) },
    });
  }

  return (
    <Sheet
      title="Customize"
      size="preview"
      onClose={onClose}
      leadingAction={{ label: "Reset", onPress: resetAppearance }}
      preview={
        <View style={[styles.preview, { marginTop: insets.top }]}>
          <CardPreview {...previewProps} caption="" appearance={appearance} />
        </View>
      }
    >
      <SectionGate sectionNames={["cardStyle"]} subject="your card style">
        <LabeledSection label="Background">
          <BackgroundChoices />
        </LabeledSection>
        <LabeledSection label="Card color">
          <ColorChoices
            label="Card color"
            presets={CARD_COLORS}
            color={appearance.cardColor}
            onChange={(cardColor) => updateAppearance({ cardColor })}
          />
        </LabeledSection>
        <FontPicker font={appearance.font} onChange={(font) => updateAppearance({ font })} />
        <View>
          <SliderField
            label="Card size"
            value={appearance.cardScale}
            valueLabel={`${Math.round(appearance.cardScale * 100)}%`}
            minimum={MIN_CARD_SCALE}
            maximum={MAX_CARD_SCALE}
            step={0.01}
            onChange={(cardScale) => updateAppearance({ cardScale })}
          />
          <SliderField
            label="Text size"
            value={appearance.textSize}
            valueLabel={`${appearance.textSize} pt`}
            minimum={MIN_CARD_TEXT_SIZE}
            maximum={MAX_CARD_TEXT_SIZE}
            step={1}
            onChange={(textSize) => updateAppearance({ textSize })}
          />
          <SliderField
            label="Position"
            value={appearance.textPosition}
            valueLabel={getPositionLabel(appearance.textPosition)}
            minimum={0}
            maximum={1}
            step={0.05}
            onChange={(textPosition) => updateAppearance({ textPosition })}
          />
        </View>
      </SectionGate>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, padding: SPACING.md },
});
