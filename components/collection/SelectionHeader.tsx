import type { ReactElement } from "react";

import TabHeader from "@/components/layout/TabHeader";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import type { Affirmation } from "@/domain/collection/affirmation";
import type { AffirmationSelection } from "@/hooks/useAffirmationSelection";
import { formatNumber } from "@/utils/text";

type Props = { selection: AffirmationSelection; visibleAffirmations: readonly Affirmation[] };

export default function SelectionHeader({ selection, visibleAffirmations }: Props): ReactElement {
  const selectedCount = selection.selectedAffirmations.length;
  const isAllSelected = selectedCount > 0 && selectedCount === visibleAffirmations.length;
  return (
    <TabHeader
      title="Select"
      subtitle={`${formatNumber(selectedCount)} selected`}
      actions={
        <>
          <Button
            label={isAllSelected ? "Deselect all" : "Select all"}
            variant="tinted"
            isCompact
            onPress={() =>
              selection.selectIds(isAllSelected ? [] : visibleAffirmations.map(({ id }) => id))
            }
          />
          <IconButton
            icon="close"
            label="Done selecting"
            variant="filled"
            onPress={selection.endSelection}
          />
        </>
      }
    />
  );
}
