import type { ReactElement } from "react";

import { LAYOUT_LABELS } from "@/constants/widgetLabels";
import { WIDGET_LAYOUTS } from "@/domain/widgets/widgetDesign";

import type { PanelProps } from "./builderOptions";
import DesignChoices from "./DesignChoices";

const LAYOUT_CHOICES = WIDGET_LAYOUTS.map((layout) => ({
  id: layout,
  name: LAYOUT_LABELS[layout],
  design: { layout },
}));

export default function LayoutPanel(props: PanelProps): ReactElement {
  return <DesignChoices label="Layout" choices={LAYOUT_CHOICES} {...props} />;
}
