import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { type ReactElement, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import Button from "@/components/ui/Button";
import { SPACING } from "@/constants/spacing";
import { getReadability } from "@/domain/widgets/readability";
import { getSavedConfig, type WidgetConfigChanges } from "@/domain/widgets/widgetConfig";
import { isHomeKind, type WidgetSlotId } from "@/domain/widgets/widgetSlots";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import type { Size } from "@/utils/geometry";

import type { PreviewMode } from "./builderOptions";
import BuilderPanels from "./BuilderPanels";
import PreviewControls from "./PreviewControls";
import PreviewStage from "./PreviewStage";
import { useBuilderPreview } from "./useBuilderPreview";
import type { WidgetDrafts } from "./useWidgetDrafts";

/** The share of the height that the preview may take. */
const PREVIEW_HEIGHT_RATIOS = { home: 0.22, lock: 0.26, typing: 0.13 };

const MIN_HEIGHT_FOR_PINNED_STATUS = 640;

type Props = {
  slotId: WidgetSlotId;
  drafts: WidgetDrafts;
  size: Size;
  onSelectSlot: (slotId: WidgetSlotId) => void;
};

/** The live preview of one slot above its controls. */
export default function BuilderWorkspace({
  slotId,
  drafts,
  size,
  onSelectSlot,
}: Props): ReactElement {
  const now = useCurrentTime();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const config = getSavedConfig(drafts.configs, slotId);
  const [showsRectangular] = useState(config.kind === "lock-rect");
  const [mode, setMode] = useState<PreviewMode>("color");
  const [chosenHourOffset, setHourOffset] = useState(1);
  const hourOffset = mode === "hours" ? chosenHourOffset : 0;
  const date = hourOffset === 0 ? now : startOfHour(addHours(now, hourOffset));
  const { affirmation, content, contents, fitReport } = useBuilderPreview({
    config,
    configs: drafts.configs,
    now,
    hourOffset,
    showsLongest: mode === "longest",
  });

  const isHome = isHomeKind(config.kind);
  const isStatusPinned = size.height >= MIN_HEIGHT_FOR_PINNED_STATUS;

  function changeConfig(changes: WidgetConfigChanges): void {
    drafts.changeDrafts([slotId], changes);
  }

  function renderStageControls(): ReactElement {
    // A status that is not pinned may be scrolled out of view, and this warning must be seen.
    const readability = isHome && !isStatusPinned ? getReadability(config) : null;
    if (readability?.status === "unreadable") {
      return (
        <Button
          label="Hard to read. Fix it"
          icon="warning"
          variant="raised"
          isCompact
          onPress={() => changeConfig({ textColor: readability.correctedColor })}
        />
      );
    }
    return (
      <PreviewControls
        isHome={isHome}
        mode={mode}
        hourOffset={hourOffset}
        date={date}
        onChangeMode={setMode}
        onChangeHourOffset={setHourOffset}
      />
    );
  }

  const restingRatio = isHome ? PREVIEW_HEIGHT_RATIOS.home : PREVIEW_HEIGHT_RATIOS.lock;
  const heightRatio = isTyping ? PREVIEW_HEIGHT_RATIOS.typing : restingRatio;
  return (
    <>
      <PreviewStage
        content={content}
        contents={contents}
        date={date}
        maxSize={{ width: size.width - 2 * SPACING.screen, height: size.height * heightRatio }}
        isTinted={mode === "tinted"}
        showsRectangular={showsRectangular}
        onSelectSlot={onSelectSlot}
      >
        {!isTyping && renderStageControls()}
      </PreviewStage>
      <BuilderPanels
        config={config}
        affirmation={affirmation}
        fitReport={fitReport}
        screenWidth={size.width}
        isStatusPinned={isStatusPinned}
        onChange={changeConfig}
      />
    </>
  );
}
