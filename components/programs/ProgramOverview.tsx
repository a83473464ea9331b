import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import GlyphIcon from "@/components/icons/GlyphIcon";
import AppText from "@/components/ui/AppText";
import ProgressBar from "@/components/ui/ProgressBar";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/contexts/ThemeContext";
import { formatProgramLength, type Program } from "@/domain/programs/program";
import { formatProgramPosition, type ProgramStatus } from "@/domain/programs/programProgress";
import { useProgramTint } from "@/hooks/useProgramTint";

type Props = { program: Program; status: ProgramStatus };

export default function ProgramOverview({ program, status }: Props): ReactElement {
  const { colors } = useTheme();
  const tintColor = useProgramTint(program);
  return (
    <View style={[styles.card, { backgroundColor: tintColor }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {program.tagline}
          </AppText>
          <AppText variant="detailMedium" color="primaryColor">
            {formatProgramLength(program)}
          </AppText>
        </View>
        <GlyphIcon glyphId={program.glyphId} size={48} />
      </View>
      {status.isStarted ? (
        <View style={[styles.progress, { backgroundColor: colors.raisedBackground }]}>
          <AppText variant="detailStrong" color="primaryColor">
            {formatProgramPosition(status)}
          </AppText>
          <View style={styles.bar}>
            <ProgressBar label={`${program.title} progress`} progress={status.completedFraction} />
          </View>
        </View>
      ) : (
        <AppText variant="detail">{program.description}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.screen, borderRadius: RADII.sheet },
  titleRow: { flexDirection: "row", gap: SPACING.md },
  titles: { flex: 1, gap: 6 },
  progress: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  bar: { flex: 1 },
});
