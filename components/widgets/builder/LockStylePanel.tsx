import type { ReactElement } from "react";

import AppText from "@/components/ui/AppText";
import { LOCK_STYLE_LABELS, SLOT_LABELS } from "@/constants/widgetLabels";
import { getLockStyles } from "@/domain/widgets/lockLayouts";

import type { PanelProps } from "./builderOptions";
import DesignThumbnail from "./DesignThumbnail";
import ThumbnailGrid from "./ThumbnailGrid";

export default function LockStylePanel({
  config,
  affirmation,
  width,
  onChange,
}: PanelProps): ReactElement {
  return (
    <>
      <ThumbnailGrid label={`${SLOT_LABELS[config.id]} style`}>
        {getLockStyles(config.kind).map((lockStyle) => (
          <DesignThumbnail
            key={lockStyle}
            label={LOCK_STYLE_LABELS[lockStyle]}
            design={{ ...config, lockStyle }}
            kind={config.kind}
            affirmation={affirmation}
            gridWidth={width}
            isSelected={lockStyle === config.lockStyle}
            onPress={() => onChange({ lockStyle })}
          />
        ))}
      </ThumbnailGrid>
      {config.kind === "lock-inline" && (
        <AppText variant="detail" color="secondaryText">
          Your iPhone draws this line in its own font, beside the date.
        </AppText>
      )}
    </>
  );
}
