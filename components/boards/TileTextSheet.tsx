import { type ReactElement, useState } from "react";

import Sheet from "@/components/ui/Sheet";
import { useAppStore } from "@/contexts/StoreContext";

import TileTextForm from "./TileTextForm";

type Props = {
  /** Omit for a new tile. */
  initialText?: string;
  /** Returns false if the text is refused, which keeps the sheet open. */
  onSubmit: (text: string) => boolean;
  onClose: () => void;
};

export default function TileTextSheet({ initialText, onSubmit, onClose }: Props): ReactElement {
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const [hasChanges, setHasChanges] = useState(false);
  const isNewTile = initialText === undefined;

  async function requestClose(): Promise<void> {
    const isConfirmed =
      !hasChanges ||
      (await requestConfirmation({
        title: "Discard these words?",
        message: "They aren’t on your board yet.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  return (
    <Sheet title={isNewTile ? "Add text" : "Edit text"} closeLabel="Cancel" onClose={requestClose}>
      <TileTextForm
        initialText={initialText ?? ""}
        submitLabel={isNewTile ? "Add to board" : "Save"}
        onChange={(text) => setHasChanges(text !== (initialText ?? ""))}
        onSubmit={(text) => {
          if (text === initialText || onSubmit(text)) onClose();
        }}
      />
    </Sheet>
  );
}
