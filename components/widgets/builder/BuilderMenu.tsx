import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import ActionSheet, { type SheetAction } from "@/components/ui/ActionSheet";
import IconButton from "@/components/ui/IconButton";
import NameDialog from "@/components/ui/NameDialog";
import { SPACING } from "@/constants/spacing";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { MAX_PRESET_NAME_LENGTH } from "@/constants/widgetLimits";
import { useAppStore } from "@/contexts/StoreContext";
import { getPresetNameError } from "@/domain/widgets/savedPreset";
import { getSavedConfig } from "@/domain/widgets/widgetConfig";
import { DEFAULT_WIDGET_DESIGN, extractDesign } from "@/domain/widgets/widgetDesign";
import { getCompatibleSlotIds, isHomeKind, type WidgetSlotId } from "@/domain/widgets/widgetSlots";

import type { WidgetDrafts } from "./useWidgetDrafts";

type Props = { slotId: WidgetSlotId; drafts: WidgetDrafts };

/** The actions on a whole design: save it as a preset, apply it to another slot, or reset it. */
export default function BuilderMenu({ slotId, drafts }: Props): ReactElement {
  const saveWidgetPreset = useAppStore((state) => state.saveWidgetPreset);
  const showToast = useAppStore((state) => state.showToast);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  const config = getSavedConfig(drafts.configs, slotId);
  const targetIds = getCompatibleSlotIds(slotId);

  async function savePreset(name: string): Promise<void> {
    if (await saveWidgetPreset(name, config)) showToast({ message: "Saved to your presets" });
  }

  function createApplyAction(targetLabel: string, slotIds: readonly WidgetSlotId[]): SheetAction {
    return {
      label: `Apply to ${targetLabel}`,
      icon: "copy-outline",
      onPress() {
        drafts.changeDrafts(slotIds, extractDesign(config));
        showToast({ message: `Applied to ${targetLabel}. Save to keep it.` });
      },
    };
  }

  function resetDesign(): void {
    drafts.changeDrafts([slotId], DEFAULT_WIDGET_DESIGN);
    const undoReset = (): void => drafts.changeDrafts([slotId], extractDesign(config));
    showToast({ message: "Design reset", action: { label: "Undo", onPress: undoReset } });
  }

  const actions = targetIds.map((id) => createApplyAction(SLOT_LABELS[id], [id]));
  if (targetIds.length > 1) actions.unshift(createApplyAction("all other slots", targetIds));
  if (isHomeKind(config.kind)) {
    actions.unshift({
      label: "Save as a preset",
      icon: "bookmark-outline",
      onPress: () => setIsNaming(true),
    });
  }
  actions.push({
    label: "Reset design",
    icon: "refresh-outline",
    onPress: resetDesign,
    isDestructive: true,
  });

  return (
    <>
      <View style={styles.button}>
        <IconButton
          icon="ellipsis-horizontal"
          label="More design actions"
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={`${SLOT_LABELS[slotId]} design`}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isNaming && (
        <NameDialog
          title="Save as a preset"
          label="Preset name"
          placeholder="Sunday morning"
          maxLength={MAX_PRESET_NAME_LENGTH}
          submitLabel="Save preset"
          getErrorMessage={getPresetNameError}
          onSubmit={(name) => void savePreset(name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.sm },
});
