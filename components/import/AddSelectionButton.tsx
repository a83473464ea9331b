import type { ReactElement } from "react";

import Button from "@/components/ui/Button";
import { formatCount } from "@/utils/text";

type Props = { selectedCount: number; onPress: () => void };

export default function AddSelectionButton({ selectedCount, onPress }: Props): ReactElement {
  const isEmpty = selectedCount === 0;
  return (
    <Button
      label={isEmpty ? "Select some to add" : `Add ${formatCount(selectedCount, "affirmation")}`}
      isDisabled={isEmpty}
      onPress={onPress}
    />
  );
}
