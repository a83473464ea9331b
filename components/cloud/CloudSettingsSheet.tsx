import type { ReactElement } from "react";

import SourceOptions from "@/components/collection/SourceOptions";
import ColorChoices from "@/components/ui/ColorChoices";
import LabeledSection from "@/components/ui/LabeledSection";
import Notice from "@/components/ui/Notice";
import SegmentedControl from "@/components/ui/SegmentedControl";
import Sheet from "@/components/ui/Sheet";
import SliderField from "@/components/ui/SliderField";
import { MAX_CLOUD_SPEED, MIN_CLOUD_SPEED } from "@/constants/cloudLimits";
import { CLOUD_SKIES } from "@/constants/cloudSkies";
import { useAppStore } from "@/contexts/StoreContext";
import { changeCloudTheme, DEFAULT_CLOUD_SETTINGS } from "@/domain/cloud/cloudSettings";

import ContrastWarning from "./ContrastWarning";
import ThemeChoices from "./ThemeChoices";

const MOTION_OPTIONS = [
  { value: "still", label: "Still" },
  { value: "drift", label: "Drift" },
  { value: "swirl", label: "Swirl" },
] as const;

type Props = { isMotionReduced: boolean; onClose: () => void };

/** The Cloud itself, undimmed above the sheet, is the live preview. */
export default function CloudSettingsSheet({ isMotionReduced, onClose }: Props): ReactElement {
  const settings = useAppStore((state) => state.cloudSettings);
  const updateSettings = useAppStore((state) => state.updateCloudSettings);
  const showToast = useAppStore((state) => state.showToast);
  const { theme, color, motion, speed, sourceFilter } = settings;

  function resetSettings(): void {
    updateSettings(DEFAULT_CLOUD_SETTINGS);
    showToast({
      message: "Cloud settings reset",
      action: { label: "Undo", onPress: () => updateSettings(settings) },
    });
  }

  return (
    <Sheet
      title="Cloud settings"
      size="preview"
      onClose={onClose}
      leadingAction={{ label: "Reset", onPress: resetSettings }}
    >
      <LabeledSection label="Theme">
        <ThemeChoices
          theme={theme}
          onChange={(nextTheme) => updateSettings(changeCloudTheme(settings, nextTheme))}
        />
      </LabeledSection>
      <LabeledSection label="Text color">
        <ColorChoices
          label="Text color"
          presets={CLOUD_SKIES[theme].textPresets}
          color={color}
          onChange={(nextColor) => updateSettings({ color: nextColor })}
        />
        <ContrastWarning
          color={color}
          theme={theme}
          onChange={(nextColor) => updateSettings({ color: nextColor })}
        />
      </LabeledSection>
      <LabeledSection label="Motion">
        {isMotionReduced && (
          <Notice message="Reduce Motion is on for this phone, so the words stay still. You can still drag them." />
        )}
        <SegmentedControl
          label="Motion"
          options={MOTION_OPTIONS}
          value={motion}
          onChange={(nextMotion) => updateSettings({ motion: nextMotion })}
        />
        <SliderField
          label="Speed"
          value={speed}
          valueLabel={`${speed}×`}
          minimum={MIN_CLOUD_SPEED}
          maximum={MAX_CLOUD_SPEED}
          step={0.25}
          onChange={(nextSpeed) => updateSettings({ speed: nextSpeed })}
        />
      </LabeledSection>
      <LabeledSection label="Source">
        <SourceOptions
          source={sourceFilter}
          onChange={(nextSource) => updateSettings({ sourceFilter: nextSource })}
        />
      </LabeledSection>
    </Sheet>
  );
}
