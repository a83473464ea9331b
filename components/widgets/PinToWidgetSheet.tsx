import type { ReactElement } from "react";

import SectionGate from "@/components/layout/SectionGate";
import Sheet from "@/components/ui/Sheet";
import { WIDGET_SECTION_NAMES } from "@/state/widgetSlice";

import PinTargetList from "./PinTargetList";

type Props = { affirmationId: string; onClose: () => void };

export default function PinToWidgetSheet({ affirmationId, onClose }: Props): ReactElement {
  return (
    <Sheet title="Pin to a widget" closeLabel="Close" onClose={onClose}>
      <SectionGate sectionNames={WIDGET_SECTION_NAMES} subject="your widgets">
        <PinTargetList affirmationId={affirmationId} onDone={onClose} />
      </SectionGate>
    </Sheet>
  );
}
