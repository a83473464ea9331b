import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import type { JournalRecord } from "@/domain/journal/journalEntry";
import { findStepLocation, formatProgramDay } from "@/domain/programs/program";

type Props = { record: JournalRecord };

/** Shows the program step, prompt or affirmation that `record` was written about, if any. */
export default function EntrySource({ record }: Props): ReactElement | null {
  const { colors } = useTheme();
  const location = findStepLocation(record);
  const prompt = record.prompt ?? location?.step.prompt;
  const text = prompt ?? record.affirmationText;
  if (!text) return null;
  const sourceKind = prompt ? "Prompt" : "Affirmation";
  return (
    <View style={[styles.card, { backgroundColor: colors.accentBackground }]}>
      <AppText variant="overline" color="primaryColor" maxFontSizeMultiplier={1.5}>
        {location ? formatProgramDay(location) : sourceKind}
      </AppText>
      <AppText variant="userText" color="primaryColor">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.lg, borderRadius: RADII.group },
});
