import { useDeferredValue, useState } from "react";

import { useFittingAffirmations } from "@/components/widgets/useFittingAffirmations";
import { useSlotContents } from "@/components/widgets/useSlotContents";
import { useSlotSource } from "@/components/widgets/useSlotSource";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { SlotContent } from "@/domain/widgets/rotation";
import { findLongest, haveSamePools } from "@/domain/widgets/slotSource";
import type { WidgetConfig } from "@/domain/widgets/widgetConfig";
import { createWidgetDrawing } from "@/domain/widgets/widgetDrawing";
import { type FitReport, getFitReport } from "@/domain/widgets/widgetMessages";
import { EMPTY_WIDGET_MESSAGE } from "@/domain/widgets/widgetSnapshot";

interface PreviewOptions {
  /** The config of the edited slot, and those of all slots. */
  config: WidgetConfig;
  configs: readonly WidgetConfig[];
  now: Date;
  hourOffset: number;
  showsLongest: boolean;
}

interface BuilderPreview {
  /** The text of the edited slot. Undefined for an empty collection. */
  affirmation: Affirmation | undefined;
  /** What the edited slot shows. It follows `config` in the same render. */
  content: SlotContent;
  /** What each slot shows. It follows `configs` once the source is measured. */
  contents: readonly SlotContent[];
  fitReport: FitReport;
}

export function useBuilderPreview({
  config,
  configs,
  now,
  hourOffset,
  showsLongest,
}: PreviewOptions): BuilderPreview {
  const source = useSlotSource(config);
  const { fittingAffirmations, isMeasuring } = useFittingAffirmations(source.affirmations, config);

  // Building a snapshot would delay a moving control. A change of color needs none, and after any
  // other change it is cheap once the measurements are cached.
  const [snapshotConfigs, setSnapshotConfigs] = useState(configs);
  if (!isMeasuring && !haveSamePools(snapshotConfigs, configs)) setSnapshotConfigs(configs);
  const contents = useSlotContents(useDeferredValue(snapshotConfigs), now, hourOffset);

  const shownId = contents.find(({ slotId }) => slotId === config.id)?.affirmationId;
  const affirmation = showsLongest
    ? findLongest(fittingAffirmations.length > 0 ? fittingAffirmations : source.affirmations)
    : (source.affirmations.find(({ id }) => id === shownId) ?? source.affirmations[0]);
  return {
    affirmation,
    content: {
      ...createWidgetDrawing(config, config.kind, affirmation),
      slotId: config.id,
      isLocked: false,
      affirmationId: affirmation?.id ?? null,
      accessibilityLabel: affirmation?.text ?? EMPTY_WIDGET_MESSAGE,
    },
    contents,
    fitReport: getFitReport(source, isMeasuring ? null : fittingAffirmations.length),
  };
}
