import type { ReactElement } from "react";

import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import { WIDGET_PRESETS, type WidgetPreset } from "@/domain/widgets/widgetPresets";

import type { PanelProps } from "./builderOptions";
import DesignChoices from "./DesignChoices";

export default function PresetPanel(props: PanelProps): ReactElement {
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

  const savedChoices = savedPresets.map((preset) => ({
    ...preset,
    action: (
      <IconButton
        icon="close"
        label={`Delete ${preset.name}`}
        variant="raised"
        size={28}
        onPress={() => void confirmDeletion(preset)}
      />
    ),
  }));
  return (
    <>
      {savedChoices.length > 0 && (
        <DesignChoices label="Your presets" choices={savedChoices} {...props} />
      )}
      <DesignChoices label="Ready to use" choices={WIDGET_PRESETS} {...props} />
    </>
  );
}
