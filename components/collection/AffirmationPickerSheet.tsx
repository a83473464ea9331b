import type { ReactElement } from "react";

import Sheet from "@/components/ui/Sheet";
import type { Affirmation } from "@/domain/collection/affirmation";

import AffirmationPickerList from "./AffirmationPickerList";

type Props = {
  title: string;
  selectedId?: string | null;
  /** Called after `onClose`. */
  onPick: (affirmation: Affirmation) => void;
  onClose: () => void;
};

export default function AffirmationPickerSheet({
  title,
  selectedId,
  onPick,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title={title} size="full" closeLabel="Cancel" onClose={onClose}>
      <AffirmationPickerList
        selectedId={selectedId}
        onPick={(affirmation) => {
          onClose();
          onPick(affirmation);
        }}
      />
    </Sheet>
  );
}
