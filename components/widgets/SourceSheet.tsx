import type { ReactElement } from "react";

import Notice from "@/components/ui/Notice";
import Sheet from "@/components/ui/Sheet";
import { SLOT_LABELS } from "@/constants/widgetLabels";
import { useAppStore } from "@/contexts/StoreContext";
import {
  changeWidgetConfig,
  getSavedConfig,
  type WidgetConfig,
} from "@/domain/widgets/widgetConfig";
import { getFitReport } from "@/domain/widgets/widgetMessages";
import { getSourceSlotId, isHomeKind } from "@/domain/widgets/widgetSlots";
import { useIsPremium } from "@/hooks/useIsPremium";

import SourceChooser from "./SourceChooser";
import { useFittingAffirmations } from "./useFittingAffirmations";
import { useSlotSource } from "./useSlotSource";

type Props = {
  /** The config that the slot is drawn with, which without premium is not the stored one. */
  config: WidgetConfig;
  onClose: () => void;
};

export default function SourceSheet({ config, onClose }: Props): ReactElement {
  const widgetConfigs = useAppStore((state) => state.widgetConfigs);
  const saveWidgetConfigs = useAppStore((state) => state.saveWidgetConfigs);
  const isPremium = useIsPremium();
  const source = useSlotSource(config);
  const { fittingAffirmations, isMeasuring } = useFittingAffirmations(source.affirmations, config);
  const { message, isComplete } = getFitReport(
    source,
    isMeasuring ? null : fittingAffirmations.length,
  );
  const savedConfig = getSavedConfig(widgetConfigs, getSourceSlotId(config.id, isPremium));
  const sharingNote = isHomeKind(config.kind)
    ? "Small and Medium share this source."
    : "Slot 1, Rectangular and Inline share this source.";
  return (
    <Sheet title={`${SLOT_LABELS[config.id]} shows`} onClose={onClose}>
      <Notice
        tone={isComplete ? "success" : "info"}
        message={isPremium ? message : `${message} ${sharingNote}`}
      />
      <SourceChooser
        config={config}
        onChange={(changes) => void saveWidgetConfigs([changeWidgetConfig(savedConfig, changes)])}
      />
    </Sheet>
  );
}
