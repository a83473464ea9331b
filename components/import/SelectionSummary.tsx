import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import { SPACING } from "@/constants/spacing";
import { MAX_CHROME_FONT_SCALE } from "@/constants/typography";

type Props = { selectedCount: number; totalCount: number; onToggleAll: () => void };

/** The heading of a list of `CheckboxRow`s. */
export default function SelectionSummary({
  selectedCount,
  totalCount,
  onToggleAll,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="overline"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {`${selectedCount} of ${totalCount} selected`}
      </AppText>
      <Button
        label={selectedCount === totalCount ? "Select none" : "Select all"}
        variant="plain"
        isCompact
        onPress={onToggleAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  label: { flex: 1 },
});
