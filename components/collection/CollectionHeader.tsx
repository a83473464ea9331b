import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import TabHeader from "@/components/layout/TabHeader";
import ActionSheet, { type SheetAction } from "@/components/ui/ActionSheet";
import IconButton from "@/components/ui/IconButton";
import { useAppStore } from "@/contexts/StoreContext";
import { formatCount } from "@/utils/text";

type Props = {
  /** Omit when there is nothing to select. */
  onStartSelection?: () => void;
};

export default function CollectionHeader({ onStartSelection }: Props): ReactElement {
  const navigation = useNavigation();
  const affirmationCount = useAppStore((state) => state.affirmations.length);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectionActions: SheetAction[] = onStartSelection
    ? [
        {
          label: "Select affirmations",
          icon: "checkmark-circle-outline",
          onPress: onStartSelection,
        },
      ]
    : [];
  return (
    <>
      <TabHeader
        title="Collection"
        subtitle={
          affirmationCount === 0 ? "Nothing here yet" : formatCount(affirmationCount, "affirmation")
        }
        actions={
          <>
            <IconButton
              icon="pricetags-outline"
              label="Categories"
              variant="filled"
              onPress={() => navigation.navigate("Categories")}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label="Collection menu"
              variant="filled"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title="Collection"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            ...selectionActions,
            {
              label: "Starter packs",
              icon: "sparkles-outline",
              onPress: () => navigation.navigate("StarterPacks"),
            },
            {
              label: "Import a list",
              icon: "document-text-outline",
              onPress: () => navigation.navigate("Import"),
            },
            {
              label: "Backup & Import",
              icon: "archive-outline",
              onPress: () => navigation.navigate("Backup"),
            },
          ]}
        />
      )}
    </>
  );
}
