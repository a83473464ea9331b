import type { ReactElement } from "react";

import { LAYOUT_LABELS } from "@/constants/widgetLabels";
import { WIDGET_LAYOUTS } from "@/domain/widgets/widgetDesign";

import type { PanelProps } from "./builderOptions";
import DesignThumbnail from "./DesignThumbnail";
import ThumbnailGrid from "./ThumbnailGrid";

export default function LayoutPanel({
  config,
  affirmation,
  width,
  onChange,
}: PanelProps): ReactElement {
  return (
    <ThumbnailGrid label="Layout">
      {WIDGET_LAYOUTS.map((layout) => (
        <DesignThumbnail
          key={layout}
          label={LAYOUT_LABELS[layout]}
          design={{ ...config, layout }}
          kind={config.kind}
          affirmation={affirmation}
          gridWidth={width}
          isSelected={layout === config.layout}
          onPress={() => onChange({ layout })}
        />
      ))}
    </ThumbnailGrid>
  );
}
