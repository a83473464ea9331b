import type { ReactElement, ReactNode } from "react";

import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import { isSameDesign } from "@/domain/widgets/widgetDesign";
import { WIDGET_PRESETS, type WidgetPreset } from "@/domain/widgets/widgetPresets";

import type { PanelProps } from "./builderOptions";
import DesignThumbnail from "./DesignThumbnail";
import ThumbnailGrid from "./ThumbnailGrid";

export default function PresetPanel({
  config,
  affirmation,
  width,
  onChange,
}: PanelProps): ReactElement {
  const savedPresets = useAppStore((state) => state.widgetPresets);
  const deleteWidgetPreset = useAppStore((state) => state.deleteWidgetPreset);
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);

  async function confirmDeletion({ id, name }: WidgetPreset): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: "Widgets that use this design keep it.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await deleteWidgetPreset(id);
  }

  function renderPreset({ id, name, design }: WidgetPreset, action?: ReactNode): ReactElement {
    return (
      <DesignThumbnail
        key={id}
        label={name}
        design={design}
        kind={config.kind}
        affirmation={affirmation}
        gridWidth={width}
        isSelected={isSameDesign(design, config)}
        onPress={() => onChange(design)}
        action={action}
      />
    );
  }

  return (
    <>
      {savedPresets.length > 0 && (
        <ThumbnailGrid label="Your presets">
          {savedPresets.map((preset) =>
            renderPreset(
              preset,
              <IconButton
                icon="trash-outline"
                label={`Delete ${preset.name}`}
                color="iconColor"
                onPress={() => void confirmDeletion(preset)}
              />,
            ),
          )}
        </ThumbnailGrid>
      )}
      <ThumbnailGrid label="Ready to use">
        {WIDGET_PRESETS.map((preset) => renderPreset(preset))}
      </ThumbnailGrid>
    </>
  );
}
