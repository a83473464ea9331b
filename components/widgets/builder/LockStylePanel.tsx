import type { ReactElement } from "react";

import AppText from "@/components/ui/AppText";
import { LOCK_STYLE_LABELS, SLOT_LABELS } from "@/constants/widgetLabels";
import { getLockStyles } from "@/domain/widgets/lockLayouts";

import type { PanelProps } from "./builderOptions";
import DesignChoices from "./DesignChoices";

export default function LockStylePanel(props: PanelProps): ReactElement {
  const { id, kind } = props.config;
  const choices = getLockStyles(kind).map((lockStyle) => ({
    id: lockStyle,
    name: LOCK_STYLE_LABELS[lockStyle],
    design: { lockStyle },
  }));
  return (
    <>
      <DesignChoices label={`${SLOT_LABELS[id]} style`} choices={choices} {...props} />
      {kind === "lock-inline" && (
        <AppText variant="detail" color="secondaryText">
          Your iPhone draws this line in its own font, beside the date.
        </AppText>
      )}
    </>
  );
}
