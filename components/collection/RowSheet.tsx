import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import ActionSheet, { type SheetAction } from "@/components/ui/ActionSheet";
import PinToWidgetSheet from "@/components/widgets/PinToWidgetSheet";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { RowAction, RowActions } from "@/hooks/useRowActions";

import AffirmationSummary from "./AffirmationSummary";
import MoveToCategorySheet from "./MoveToCategorySheet";

const MENU_ITEMS: readonly (Omit<SheetAction, "onPress"> & { action: RowAction })[] = [
  { action: "edit", label: "Edit", icon: "create-outline" },
  { action: "move", label: "Move to category", icon: "pricetag-outline" },
  { action: "showOnCard", label: "Show on card", icon: "sunny-outline" },
  { action: "pin", label: "Pin to widget", icon: "grid-outline" },
  { action: "copy", label: "Copy", icon: "copy-outline" },
  { action: "delete", label: "Delete", icon: "trash-outline", isDestructive: true },
];

type Props = { rowActions: RowActions };

/** The menu of a row, or the sheet that one of its actions opened. */
export default function RowSheet({ rowActions }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { openSheet, runAction, closeSheet } = rowActions;
  if (!openSheet) return null;
  const { affirmation } = openSheet;
  if (openSheet.action === "move") {
    return <MoveToCategorySheet affirmations={[affirmation]} onClose={closeSheet} />;
  }
  if (openSheet.action === "pin") {
    return <PinToWidgetSheet affirmationId={affirmation.id} onClose={closeSheet} />;
  }
  return (
    <ActionSheet
      title="Affirmation"
      onClose={closeSheet}
      actions={MENU_ITEMS.map(({ action, ...item }) => ({
        ...item,
        onPress: () => runAction(action, affirmation),
      }))}
    >
      <View style={[styles.subject, { backgroundColor: colors.controlBackground }]}>
        <AffirmationSummary affirmation={affirmation} numberOfLines={3} />
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  subject: { padding: SPACING.lg, marginBottom: -SPACING.sm, borderRadius: RADII.control },
});
